import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ShortlistName } from "./shortlist";

export type RecordName = ShortlistName | "mortgage";

export interface RecordStatus {
  /** The stored text was invalid: a backup key holds it, and the record started again. */
  wasReset: boolean;
  /** After a failed read the record is not written until the next launch, which reads it again. */
  failure: "read" | "write" | null;
}

const INITIAL_STATUS: RecordStatus = { wasReset: false, failure: null };

export const storageStatusSlice = createSlice({
  name: "catalogStorage",
  initialState: {
    compared: INITIAL_STATUS,
    saved: INITIAL_STATUS,
    mortgage: INITIAL_STATUS,
  },
  reducers: {
    recordStatusChanged(
      state,
      {
        payload,
      }: PayloadAction<{
        recordName: RecordName;
        changes: Partial<RecordStatus>;
      }>,
    ) {
      Object.assign(state[payload.recordName], payload.changes);
    },
  },
});

export const { recordStatusChanged } = storageStatusSlice.actions;
