import { MAX_REMARK_LENGTH, type RemarkUpsert } from "@novosel/domain";
import { EditRefusedError } from "../errors";
import {
  enqueueOperations,
  isRemarkUpsert,
  listUnsettledEntries,
} from "../records/outboxRules";
import { dropPhotos } from "../records/photoRules";
import type { InspectionRecord, RemarkFields } from "../records/record";
import type { InspectionView, RemarkView } from "../view/types";
import {
  assertEditable,
  createOperationHeader,
  type EditContext,
} from "./edit";

type RemarkChange = Omit<RemarkUpsert["payload"], "inspectionId">;

export function pickRemarkFields(source: RemarkFields): RemarkFields {
  const { itemId, text, severity, planX, planY } = source;
  return { itemId, text, severity, planX, planY };
}

export function getEditableRemark(
  view: InspectionView,
  remarkId: string,
): RemarkView {
  assertEditable(view);
  const remark = view.remarksById[remarkId];
  if (!remark) throw new EditRefusedError("remark_not_found");
  if (!remark.isEditable) throw new EditRefusedError("not_remark_author");
  return remark;
}

export function dropDraft(
  record: InspectionRecord,
  remarkId: string,
): InspectionRecord {
  const drafts = record.drafts.filter((draft) => draft.remarkId !== remarkId);
  return drafts.length < record.drafts.length ? { ...record, drafts } : record;
}

/**
 * Moves a draft to the outbox. It does so even if the inspection became read-only while the
 * editor was open: the server then rejects the remark, and the sync queue keeps its content.
 */
export function saveRemark(
  context: EditContext,
  remarkId: string,
): InspectionRecord {
  const { record, view, timestamp } = context;
  const draft = record.drafts.find(
    (candidate) => candidate.remarkId === remarkId,
  );
  if (!draft) {
    const isRepeatedSave = remarkId in view.remarksById;
    if (isRepeatedSave) return record;
    throw new EditRefusedError("remark_not_found");
  }

  const text = draft.text.trim();
  if (text === "" || [...text].length > MAX_REMARK_LENGTH)
    throw new EditRefusedError("invalid_operation");
  const recordWithoutDraft = dropDraft(record, remarkId);
  if (!draft.hasChanges) return recordWithoutDraft;

  const photos = [...record.photos, ...draft.addedPhotos];
  return enqueueRemarkChange(
    { ...context, record: { ...recordWithoutDraft, photos } },
    remarkId,
    {
      ...pickRemarkFields(draft),
      text,
      addedPhotoIds: draft.addedPhotos.map((photo) => photo.id),
      removedPhotoIds: draft.removedPhotoIds,
      updatedAt: timestamp,
      baseRevision: draft.baseRevision,
    },
    draft.isNewRemark,
  );
}

/**
 * The operation repeats the photo changes of the remark's unsettled operations, so it replaces
 * them completely if they are rejected. The server ignores a photo change that it already has.
 */
export function enqueueRemarkChange(
  context: EditContext,
  remarkId: string,
  change: RemarkChange,
  isNewRemark = false,
): InspectionRecord {
  const { record } = context;
  const earlierEntries = listUnsettledEntries(record.outbox).filter(
    ({ operation }) => operation.entityId === remarkId,
  );
  const changes = earlierEntries
    .map((entry) => entry.operation)
    .filter(isRemarkUpsert)
    .map((operation): RemarkChange => operation.payload)
    .concat(change);
  const removedIds = [
    ...new Set(changes.flatMap((remarkChange) => remarkChange.removedPhotoIds)),
  ];
  const nextRecord = dropPhotos(record, removedIds);
  const addedIds = [
    ...new Set(changes.flatMap((remarkChange) => remarkChange.addedPhotoIds)),
  ];

  const operation: RemarkUpsert = {
    ...createOperationHeader(context, remarkId),
    entity: "remark",
    op: "upsert",
    payload: {
      ...change,
      inspectionId: record.snapshot.id,
      addedPhotoIds: addedIds.filter((id) => hasLocalPhoto(nextRecord, id)),
      removedPhotoIds: removedIds,
    },
  };
  return enqueueOperations(nextRecord, [operation], {
    isNewRemark:
      isNewRemark || earlierEntries.some((entry) => entry.isNewRemark),
  });
}

function hasLocalPhoto(record: InspectionRecord, photoId: string): boolean {
  return record.photos.some(({ id }) => id === photoId);
}

export function deleteRemark(
  context: EditContext,
  remarkId: string,
): InspectionRecord {
  const { photos } = getEditableRemark(context.view, remarkId);
  const photoIds = photos.map((photo) => photo.id);
  const record = dropPhotos(dropDraft(context.record, remarkId), photoIds);
  return enqueueOperations(record, [
    {
      ...createOperationHeader(context, remarkId),
      entity: "remark",
      op: "delete",
      payload: { inspectionId: record.snapshot.id },
    },
  ]);
}
