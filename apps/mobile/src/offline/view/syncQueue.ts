import type { WorkspaceState } from "../workspaceState";
import type { QueueEntry } from "./types";

type QueueSources = Pick<WorkspaceState, "viewsById" | "unreadableEntries">;

export function listQueueEntries(state: QueueSources): QueueEntry[] {
  return [
    ...state.unreadableEntries,
    ...Object.values(state.viewsById).flatMap((view) => view.queueEntries),
  ];
}

export function countUnsyncedChanges(state: QueueSources): number {
  return listQueueEntries(state).length;
}
