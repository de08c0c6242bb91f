import type { InspectionSummary } from "@novosel/domain";
import type { InspectionView, UnreadableQueueEntry } from "./view/types";

/** "unavailable": the API answered that the user may not see the resource, or that it is gone. */
export type LoadState =
  "loading" | "loaded" | "offline" | "error" | "unavailable";

export interface AssignedList {
  inspections: InspectionSummary[];
  fetchedAt: string;
}

export interface ActiveUpload {
  photoId: string;
  /** Null until the first progress event. */
  sentBytes: number | null;
  totalBytes: number | null;
}

/** Immutable. A part keeps its reference for as long as its content is unchanged. */
export interface WorkspaceState {
  assignedList: AssignedList | null;
  assignedListLoad: LoadState;
  viewsById: Record<string, InspectionView>;
  loadsById: Record<string, LoadState>;
  planUrisById: Record<string, string | null>;
  unreadableEntries: UnreadableQueueEntry[];
  activeUpload: ActiveUpload | null;
  /** Epoch milliseconds, for photos that are waiting after a failed attempt. */
  nextAttemptTimesByPhotoId: Record<string, number>;
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
  confirmedCompletionCount: number;
}

export const EMPTY_WORKSPACE_STATE: WorkspaceState = {
  assignedList: null,
  assignedListLoad: "loading",
  viewsById: {},
  loadsById: {},
  planUrisById: {},
  unreadableEntries: [],
  activeUpload: null,
  nextAttemptTimesByPhotoId: {},
  isOnline: true,
  isSyncing: false,
  lastSyncedAt: null,
  confirmedCompletionCount: 0,
};
