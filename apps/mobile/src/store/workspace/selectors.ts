import type { InspectionSummary, Staff } from "@novosel/domain";
import { createSelector } from "@reduxjs/toolkit";
import type { StaffState } from "../../auth/sessionState";
import { countQueueEntries } from "../../offline/view/queueEntries";
import { listQueueEntries } from "../../offline/view/syncQueue";
import type {
  InspectionView,
  PhotoView,
  QueueEntry,
} from "../../offline/view/types";
import type { LoadState } from "../../offline/workspaceState";

export interface AssignedInspection extends InspectionSummary {
  offlineState: "ready" | "downloading" | "missing";
  isCompletionWaiting: boolean;
  unsyncedCount: number;
  planUri: string | null;
}

export interface PhotoStatus {
  uploadState: PhotoView["uploadState"] | "uploading";
  errorCode: string | null;
  sentBytes: number | null;
  totalBytes: number | null;
  /** Epoch milliseconds; null unless the photo is waiting after a failed attempt. */
  nextAttemptAt: number | null;
}

export const selectSession = (state: StaffState) => state.session;

export function selectCurrentStaff({ session }: StaffState): Staff | null {
  return session.status === "signedIn" ? session.staff : null;
}

const selectViewsById = (state: StaffState) => state.workspace.viewsById;

export function selectInspectionView(
  state: StaffState,
  inspectionId: string,
): InspectionView | undefined {
  return state.workspace.viewsById[inspectionId];
}

export function selectPlanUri(
  state: StaffState,
  inspectionId: string,
): string | null {
  return state.workspace.planUrisById[inspectionId] ?? null;
}

/** Omits inspections that the phone knows to be completed or reassigned since the list loaded. */
export const selectAssignedInspections = createSelector(
  [
    (state: StaffState) => state.workspace.assignedList,
    selectViewsById,
    (state: StaffState) => state.workspace.loadsById,
    (state: StaffState) => state.workspace.planUrisById,
  ],
  (list, viewsById, loadsById, planUrisById) =>
    list?.inspections
      .filter(({ id }) => {
        const reason = viewsById[id]?.readOnlyReason;
        return reason !== "completed" && reason !== "not_assigned";
      })
      .map((summary) =>
        buildAssignedInspection(
          summary,
          viewsById[summary.id],
          loadsById[summary.id],
          planUrisById[summary.id] ?? null,
        ),
      ) ?? null,
);

function buildAssignedInspection(
  summary: InspectionSummary,
  view: InspectionView | undefined,
  load: LoadState | undefined,
  planUri: string | null,
): AssignedInspection {
  const isReady = view && (summary.unit.planUrl === null || planUri !== null);
  const notReadyState = load === "loading" ? "downloading" : "missing";
  return {
    ...summary,
    ...(view && {
      status: view.inspection.status,
      startedAt: view.inspection.startedAt,
      checkedItemCount: view.progress.checkedCount,
      remarkCount: view.progress.remarkCount,
    }),
    offlineState: isReady ? "ready" : notReadyState,
    isCompletionWaiting: view?.completion.status === "waiting",
    unsyncedCount: view?.syncCounts.unsyncedCount ?? 0,
    planUri: view ? planUri : null,
  };
}

export const selectRemarkDrafts = createSelector([selectViewsById], (views) =>
  Object.values(views).flatMap((view) => view.drafts),
);

const selectQueueEntries = createSelector(
  [selectViewsById, (state: StaffState) => state.workspace.unreadableEntries],
  (viewsById, unreadableEntries) =>
    listQueueEntries({ viewsById, unreadableEntries }),
);

export const selectSyncCounts = createSelector(
  [selectQueueEntries],
  countQueueEntries,
);

export const selectSyncQueue = createSelector(
  [
    selectQueueEntries,
    (state: StaffState) => state.workspace.activeUpload?.photoId,
  ],
  (entries, uploadingPhotoId) => {
    const isUploading = (entry: QueueEntry) =>
      entry.kind === "photo" && entry.photoId === uploadingPhotoId;
    const waitingEntries = entries.filter(
      (entry) => entry.status === "waiting",
    );
    return {
      failed: entries.filter((entry) => entry.status !== "waiting"),
      uploading: waitingEntries.filter(isUploading),
      waiting: waitingEntries.filter((entry) => !isUploading(entry)),
    };
  },
);

export function selectSyncStatus({ workspace }: StaffState) {
  const { isOnline, isSyncing, activeUpload, lastSyncedAt } = workspace;
  return {
    isOnline,
    isSyncing: isSyncing || activeUpload !== null,
    lastSyncedAt,
  };
}

/** A photo of a draft is pending. */
export function selectPhotoStatus(
  state: StaffState,
  inspectionId: string,
  photoId: string,
): PhotoStatus {
  const { activeUpload, nextAttemptTimesByPhotoId } = state.workspace;
  const photo = selectInspectionView(state, inspectionId)?.photosById[photoId];
  const storedState = photo?.uploadState ?? "pending";
  const isPending = storedState === "pending";
  const upload =
    isPending && activeUpload?.photoId === photoId ? activeUpload : null;
  return {
    uploadState: upload ? "uploading" : storedState,
    errorCode: photo?.errorCode ?? null,
    sentBytes: upload?.sentBytes ?? null,
    totalBytes: upload?.totalBytes ?? null,
    nextAttemptAt: isPending
      ? (nextAttemptTimesByPhotoId[photoId] ?? null)
      : null,
  };
}
