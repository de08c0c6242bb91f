import { createSlice } from "@reduxjs/toolkit";
import { resourceApi } from "./resourceApi";

export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { reconnectCount: 0 },
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(resourceApi.internalActions.onOnline, (state) => {
      state.reconnectCount += 1;
    });
  },
});
