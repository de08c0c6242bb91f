import {
  capAtReceiptTime,
  type ErrorCode,
  MAX_PHOTOS_PER_REMARK,
  MAX_REMARKS_PER_INSPECTION,
  type RemarkDelete,
  type RemarkUpsert,
  shouldApplyRemarkEdit,
} from "@novosel/domain";
import {
  APPLIED,
  buildRejection,
  type InspectionState,
  type Outcome,
  type Sender,
} from "./inspectionState.ts";
import {
  changeItemState,
  getLaterTime,
  getPlausibleTime,
  listActiveRemarks,
} from "./stateChanges.ts";

export function applyRemarkUpsert(
  state: InspectionState,
  operation: RemarkUpsert,
  sender: Sender,
): Outcome {
  const { entityId: id, payload } = operation;
  const photoIds = mergePhotoIds(state, operation);
  const errorCode =
    findRemarkError(state, operation, sender) ??
    findPhotoError(state, id, photoIds);
  if (errorCode) return buildRejection(errorCode);

  // Also when the text is superseded, so that an edit from a second device never drops a photo.
  setPhotos(state, id, photoIds);

  const { itemId, text, severity, planX, planY, baseRevision } = payload;
  const edit = {
    itemId,
    text,
    severity,
    planX,
    planY,
    revision: state.nextRevision,
    deviceId: sender.deviceId,
    updatedAt: capAtReceiptTime(new Date(payload.updatedAt), sender.receivedAt),
  };

  const stored = state.remarks.get(id);
  if (!stored) {
    state.remarks.set(id, {
      ...edit,
      id,
      inspectionId: state.inspection.id,
      sequenceNumber: state.nextRemarkNumber++,
      authorId: sender.staffId,
      deleted: false,
      createdAt: getPlausibleTime(state, operation.createdAt, sender),
    });
    changeItemState(state, itemId, { state: "defect", baseRevision }, sender);
    return APPLIED;
  }

  if (!shouldApplyRemarkEdit(stored, { ...edit, baseRevision })) {
    return { status: "superseded", code: "newer_edit_exists" };
  }
  // updatedAt never decreases, or a slow clock would let a stale edit win the next conflict.
  const updatedAt = getLaterTime(stored.updatedAt, edit.updatedAt);
  state.remarks.set(id, { ...stored, ...edit, updatedAt });
  return APPLIED;
}

export function applyRemarkDelete(
  state: InspectionState,
  { entityId: id }: RemarkDelete,
  sender: Sender,
): Outcome {
  if (state.foreignIds.has(id)) return buildRejection("invalid_operation");
  const stored = state.remarks.get(id);
  if (stored && stored.authorId !== sender.staffId) {
    return buildRejection("not_remark_author");
  }

  if (stored && !stored.deleted) {
    setPhotos(state, id, []);
    state.remarks.set(id, {
      ...stored,
      deleted: true,
      updatedAt: sender.receivedAt,
    });
  }
  return APPLIED;
}

function findRemarkError(
  state: InspectionState,
  { entityId: id, payload }: RemarkUpsert,
  sender: Sender,
): ErrorCode | null {
  if (state.foreignIds.has(id)) return "invalid_operation";
  if (!state.itemIds.has(payload.itemId)) return "item_not_found";

  const stored = state.remarks.get(id);
  if (!stored) {
    const isFull =
      listActiveRemarks(state).length >= MAX_REMARKS_PER_INSPECTION;
    return isFull ? "too_many_remarks" : null;
  }
  if (stored.authorId !== sender.staffId) return "not_remark_author";
  return stored.deleted ? "remark_deleted" : null;
}

function findPhotoError(
  state: InspectionState,
  remarkId: string,
  photoIds: string[],
): ErrorCode | null {
  const hasOtherRemarksPhoto = photoIds.some(
    (id) =>
      state.foreignIds.has(id) ||
      (state.photos.get(id)?.remarkId ?? remarkId) !== remarkId,
  );
  if (hasOtherRemarksPhoto) return "invalid_operation";
  return photoIds.length > MAX_PHOTOS_PER_REMARK ? "too_many_photos" : null;
}

/** Returns the ids of the photos that the remark has after the operation. */
function mergePhotoIds(
  state: InspectionState,
  { entityId: remarkId, payload }: RemarkUpsert,
): string[] {
  const ids = new Set([
    ...listPhotoIds(state, remarkId),
    ...payload.addedPhotoIds,
  ]);
  return [...ids].filter(
    (id) =>
      !payload.removedPhotoIds.includes(id) && !state.deletedPhotoIds.has(id),
  );
}

function setPhotos(
  state: InspectionState,
  remarkId: string,
  photoIds: string[],
) {
  for (const id of listPhotoIds(state, remarkId)) {
    if (photoIds.includes(id)) continue;
    if (state.photos.get(id)?.remoteKey) state.deletedPhotoIds.add(id);
    state.photos.delete(id);
  }
  for (const id of photoIds) {
    if (!state.photos.get(id))
      state.photos.set(id, { id, remarkId, remoteKey: null });
  }
}

function listPhotoIds(state: InspectionState, remarkId: string): string[] {
  return state.photos
    .listRows()
    .filter((photo) => photo.remarkId === remarkId)
    .map((photo) => photo.id);
}
