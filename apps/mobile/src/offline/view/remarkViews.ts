import type { InspectionRecord } from "../records/record";
import type { Projection } from "./projection";
import type { DraftView, PhotoView, RemarkView } from "./types";

/** Joins the photos that remarks list with the local ones, which include those the server detached. */
export function buildPhotoViews(
  record: InspectionRecord,
  { remarksById }: Projection,
) {
  const photosById: Record<string, PhotoView> = {};
  for (const remark of remarksById.values()) {
    for (const { id, remoteKey } of remark.photos) {
      photosById[id] = {
        id,
        remarkId: remark.id,
        remoteKey,
        uploadState: remoteKey ? "done" : "pending",
        errorCode: null,
        isLocal: false,
      };
    }
  }
  for (const { id, remarkId, uploadState, errorCode } of record.photos) {
    const remoteKey = photosById[id]?.remoteKey ?? null;
    photosById[id] = {
      id,
      remarkId,
      remoteKey,
      uploadState,
      errorCode,
      isLocal: true,
    };
  }

  const isCompleted = record.snapshot.status === "completed";
  const photosByRemarkId = new Map<string, PhotoView[]>();
  for (const photo of Object.values(photosById)) {
    if (isCompleted && photo.uploadState !== "done") continue;
    const photos = photosByRemarkId.get(photo.remarkId) ?? [];
    photosByRemarkId.set(photo.remarkId, [...photos, photo]);
  }
  return { photosById, photosByRemarkId };
}

export function buildDraftViews(
  record: InspectionRecord,
  remarksById: Record<string, RemarkView>,
  nextRemarkNumber: number,
): DraftView[] {
  return record.drafts.map((draft) => {
    const { addedPhotos, removedPhotoIds, baseRevision, ...fields } = draft;
    const remark = remarksById[draft.remarkId];
    return {
      ...fields,
      inspectionId: record.snapshot.id,
      sequenceNumber: remark?.sequenceNumber ?? nextRemarkNumber,
      photoIds: [...(remark?.photos ?? []), ...addedPhotos]
        .map((photo) => photo.id)
        .filter((id) => !removedPhotoIds.includes(id)),
    };
  });
}
