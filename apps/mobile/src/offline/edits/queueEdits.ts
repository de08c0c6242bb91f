import {
  enqueueOperations,
  isRemarkUpsert,
  listQueuedPhotoIds,
} from "../records/outboxRules";
import { dropPhotos, resetPhoto, updatePhoto } from "../records/photoRules";
import type { InspectionRecord, OutboxEntry } from "../records/record";
import type { RemarkView } from "../view/types";
import { getRemarkBaseRevision } from "./baseRevision";
import type { EditContext } from "./edit";
import { enqueueRemarkChange, pickRemarkFields } from "./remarkEdits";

/** Each retry gets a new id, because the server would replay the old id's stored rejection. */
export function retryOperations(
  context: EditContext,
  operationIds: string[],
): InspectionRecord {
  const ids = new Set(operationIds);
  return context.record.outbox
    .filter(
      (entry) => entry.status === "rejected" && ids.has(entry.operation.id),
    )
    .reduce(
      (record, entry) => retryEntry({ ...context, record }, entry),
      context.record,
    );
}

function retryEntry(context: EditContext, { operation }: OutboxEntry) {
  if (isRemarkUpsert(operation)) {
    const { entityId, payload } = operation;
    return enqueueRemarkChange(context, entityId, payload);
  }
  const id = context.generateId();
  return enqueueOperations(context.record, [{ ...operation, id }]);
}

/** A pending operation cannot be discarded: the server may already have applied it. */
export function discardOperations(
  { record }: EditContext,
  operationIds: string[],
): InspectionRecord {
  const ids = new Set(operationIds);
  const outbox = record.outbox.filter(
    (entry) => entry.status === "pending" || !ids.has(entry.operation.id),
  );
  const neededPhotoIds = new Set([
    ...listQueuedPhotoIds(outbox),
    ...record.snapshot.remarks.flatMap((remark) =>
      remark.photos.map(({ id }) => id),
    ),
  ]);
  const discardedPhotoIds = listQueuedPhotoIds(record.outbox).filter(
    (id) => !neededPhotoIds.has(id),
  );
  return dropPhotos({ ...record, outbox }, discardedPhotoIds);
}

export function retryPhoto(
  context: EditContext,
  photoId: string,
): InspectionRecord {
  const { view } = context;
  const photo = view.photosById[photoId];
  if (!photo?.isLocal || photo.uploadState === "done") return context.record;
  const record = updatePhoto(context.record, photoId, resetPhoto);

  const rejectedEntry = record.outbox.find(
    (entry) =>
      entry.status === "rejected" &&
      listQueuedPhotoIds([entry]).includes(photoId),
  );
  if (rejectedEntry) return retryEntry({ ...context, record }, rejectedEntry);

  const remark = view.remarksById[photo.remarkId];
  const isDetached =
    photo.errorCode === "photo_not_attached" ||
    photo.errorCode === "inspection_not_assigned";
  if (!remark || !isDetached) return record;
  return enqueuePhotoChange({ ...context, record }, remark, [photoId], []);
}

/** Resets the photos that used up their attempts. */
export function retryFailedUploads({ record }: EditContext): InspectionRecord {
  return record.photos
    .filter((photo) => photo.errorCode === "upload_failed")
    .reduce((next, photo) => updatePhoto(next, photo.id, resetPhoto), record);
}

export function removePhoto(
  context: EditContext,
  photoId: string,
): InspectionRecord {
  const { record, view } = context;
  const photo = view.photosById[photoId];
  if (!photo) return record;
  const remark = view.remarksById[photo.remarkId];
  const isKnownToServer =
    listQueuedPhotoIds(record.outbox).includes(photoId) ||
    record.snapshot.remarks.some(({ photos }) =>
      photos.some(({ id }) => id === photoId),
    );
  return remark?.isEditable && isKnownToServer
    ? enqueuePhotoChange(context, remark, [], [photoId])
    : dropPhotos(record, [photoId]);
}

/** Keeps the remark's updatedAt, so that the unchanged text loses to any edit made elsewhere. */
function enqueuePhotoChange(
  context: EditContext,
  remark: RemarkView,
  addedPhotoIds: string[],
  removedPhotoIds: string[],
): InspectionRecord {
  return enqueueRemarkChange(context, remark.id, {
    ...pickRemarkFields(remark),
    addedPhotoIds,
    removedPhotoIds,
    updatedAt: remark.updatedAt,
    baseRevision: getRemarkBaseRevision(context.record, remark.id),
  });
}
