import { configureStore } from "@reduxjs/toolkit";
import type { Services } from "../services";
import { shortlistMiddleware } from "./catalog/shortlistMiddleware";
import { catalogReducers } from "./catalog/slices";
import { connectivitySlice } from "./connectivitySlice";
import { resourceApi } from "./resourceApi";
import { settingsSlice } from "./settingsSlice";
import { workspaceReducers } from "./workspace/slices";

export function createStore(services: Services) {
  return configureStore({
    reducer: {
      ...catalogReducers,
      ...workspaceReducers,
      connectivity: connectivitySlice.reducer,
      settings: settingsSlice.reducer,
      [resourceApi.reducerPath]: resourceApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks would walk thousands of units on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(resourceApi.middleware, shortlistMiddleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore["getState"]>;
export type AppDispatch = AppStore["dispatch"];
