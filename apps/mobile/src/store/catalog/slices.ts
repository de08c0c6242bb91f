import { mortgageSlice } from "./mortgageSlice";
import { shortlistsSlice } from "./shortlistsSlice";
import { storageStatusSlice } from "./storageStatusSlice";

export const catalogReducers = {
  shortlists: shortlistsSlice.reducer,
  mortgage: mortgageSlice.reducer,
  catalogStorage: storageStatusSlice.reducer,
};
