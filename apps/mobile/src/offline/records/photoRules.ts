import type { ErrorCode } from "@novosel/domain";
import { listQueuedPhotoIds } from "./outboxRules";
import type { InspectionRecord, LocalPhoto } from "./record";

/** Derives each local photo's state from the snapshot, and drops copies that are no longer needed. */
export function reconcilePhotos(record: InspectionRecord): InspectionRecord {
  const { snapshot } = record;
  const queuedIds = new Set(listQueuedPhotoIds(record.outbox));
  const remoteKeysById = new Map(
    snapshot.remarks.flatMap((remark) =>
      remark.photos.map((photo) => [photo.id, photo.remoteKey]),
    ),
  );

  function reconcilePhoto(photo: LocalPhoto): LocalPhoto | [] {
    const remoteKey = remoteKeysById.get(photo.id);
    const isDone = photo.uploadState === "done";
    if (remoteKey) {
      if (snapshot.status === "completed") return [];
      return { ...photo, uploadState: "done", errorCode: null };
    }
    if (queuedIds.has(photo.id)) return isDone ? resetPhoto(photo) : photo;

    const isAttached = remoteKey === null;
    // The server had the file and removed it at the author's request.
    if (isDone && !isAttached) return [];
    if (!isAttached || !record.isAccessible)
      return failPhoto(photo, getDetachmentCode(record, photo));
    return isDone ? resetPhoto(photo) : photo;
  }

  return { ...record, photos: record.photos.flatMap(reconcilePhoto) };
}

function getDetachmentCode(
  { isAccessible, snapshot }: InspectionRecord,
  photo: LocalPhoto,
): ErrorCode {
  if (!isAccessible) return "inspection_not_assigned";
  if (snapshot.status === "completed") return "inspection_completed";
  const hasRemark = snapshot.remarks.some(({ id }) => id === photo.remarkId);
  return hasRemark ? "photo_not_attached" : "remark_deleted";
}

export function resetPhoto(photo: LocalPhoto): LocalPhoto {
  return { ...photo, uploadState: "pending", attempts: 0, errorCode: null };
}

export function failPhoto(photo: LocalPhoto, errorCode: string): LocalPhoto {
  return { ...photo, uploadState: "failed", errorCode };
}

export function updatePhoto(
  record: InspectionRecord,
  photoId: string,
  updater: (photo: LocalPhoto) => LocalPhoto,
): InspectionRecord {
  const photos = record.photos.map((photo) =>
    photo.id === photoId ? updater(photo) : photo,
  );
  return { ...record, photos };
}

export function dropPhotos(
  record: InspectionRecord,
  photoIds: string[],
): InspectionRecord {
  const photos = record.photos.filter(({ id }) => !photoIds.includes(id));
  return { ...record, photos };
}

/** Returns the pending photos that the server expects: their operation has left the outbox. */
export function listUploadablePhotos(record: InspectionRecord): LocalPhoto[] {
  const queuedIds = new Set(listQueuedPhotoIds(record.outbox));
  return record.photos.filter(
    (photo) => photo.uploadState === "pending" && !queuedIds.has(photo.id),
  );
}

/** Writes an upload's result into the snapshot, which saves a request per photo. */
export function confirmUpload(
  record: InspectionRecord,
  { id, remarkId }: LocalPhoto,
  remoteKey: string,
): InspectionRecord {
  const remarks = record.snapshot.remarks.map((remark) => {
    if (remark.id !== remarkId) return remark;
    const photos = remark.photos.map((photo) =>
      photo.id === id ? { id, remoteKey } : photo,
    );
    return { ...remark, photos };
  });
  return { ...record, snapshot: { ...record.snapshot, remarks } };
}
