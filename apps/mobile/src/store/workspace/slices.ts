import { createAction, createReducer } from "@reduxjs/toolkit";
import { INITIAL_STAFF_STATE, type StaffState } from "../../auth/sessionState";
import type { StaffServices } from "../../offline/staffServices";

/** One action for both slices, so that no render sees a session with another user's workspace. */
export const staffStateChanged = createAction<StaffState>("staff/stateChanged");

/** The slices mirror the staff services, which own the state and its persistence. */
export const workspaceReducers = {
  session: createReducer(INITIAL_STAFF_STATE.session, (builder) =>
    builder.addCase(staffStateChanged, (_, { payload }) => payload.session),
  ),
  workspace: createReducer(INITIAL_STAFF_STATE.workspace, (builder) =>
    builder.addCase(staffStateChanged, (_, { payload }) => payload.workspace),
  ),
};

/** Returns a function that disconnects the store. */
export function connectWorkspaceToStore(
  staffServices: StaffServices,
  dispatch: (action: ReturnType<typeof staffStateChanged>) => unknown,
): () => void {
  const publishState = () =>
    dispatch(staffStateChanged(staffServices.getState()));
  publishState();
  return staffServices.subscribe(publishState);
}
