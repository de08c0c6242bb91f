import type { Staff } from "@novosel/domain";
import {
  EMPTY_WORKSPACE_STATE,
  type WorkspaceState,
} from "../offline/workspaceState";

export type SessionState =
  | { status: "restoring" }
  | { status: "guest" }
  | { status: "signedIn"; staff: Staff }
  /** The API refused the refresh token. The unsynced changes stay on the phone. */
  | { status: "expired"; staff: Staff; unsyncedCount: number };

export interface StaffState {
  session: SessionState;
  workspace: WorkspaceState;
}

export const INITIAL_STAFF_STATE: StaffState = {
  session: { status: "restoring" },
  workspace: EMPTY_WORKSPACE_STATE,
};
