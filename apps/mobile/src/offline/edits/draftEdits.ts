import {
  MAX_PHOTOS_PER_REMARK,
  MAX_REMARKS_PER_INSPECTION,
} from "@novosel/domain";
import { EditRefusedError } from "../errors";
import type {
  InspectionRecord,
  RemarkDraft,
  RemarkFields,
} from "../records/record";
import {
  createItemBaseRevisionLookup,
  getRemarkBaseRevision,
} from "./baseRevision";
import { assertEditable, type EditContext } from "./edit";
import { getEditableRemark, pickRemarkFields } from "./remarkEdits";

export type DraftTarget =
  | { remarkId: string }
  | { itemId: string; planX?: number | null; planY?: number | null };

export function findDraft(
  { drafts }: InspectionRecord,
  target: DraftTarget,
): RemarkDraft | undefined {
  return "remarkId" in target
    ? drafts.find((draft) => draft.remarkId === target.remarkId)
    : drafts.find(
        (draft) => draft.isNewRemark && draft.itemId === target.itemId,
      );
}

/** Keeps the target's existing draft, and moves its pin if the target names a position. */
export function startDraft(
  context: EditContext,
  target: DraftTarget,
): InspectionRecord {
  const { record, timestamp } = context;
  const pin = getPin(target);
  const existingDraft = findDraft(record, target);
  if (existingDraft)
    return updateDraftFields(context, existingDraft.remarkId, pin);

  const draft: RemarkDraft = {
    ...("remarkId" in target
      ? getExistingRemarkFields(context, target.remarkId)
      : getNewRemarkFields(context, target.itemId)),
    ...pin,
    hasChanges: false,
    addedPhotos: [],
    removedPhotoIds: [],
    updatedAt: timestamp,
  };
  return { ...record, drafts: [...record.drafts, draft] };
}

function getPin(target: DraftTarget): Partial<RemarkFields> {
  if ("remarkId" in target) return {};
  const { planX = null, planY = null } = target;
  return planX === null || planY === null ? {} : { planX, planY };
}

function getExistingRemarkFields(context: EditContext, remarkId: string) {
  return {
    ...pickRemarkFields(getEditableRemark(context.view, remarkId)),
    remarkId,
    isNewRemark: false,
    baseRevision: getRemarkBaseRevision(context.record, remarkId),
  };
}

function getNewRemarkFields(context: EditContext, itemId: string) {
  const { record, view } = context;
  assertEditable(view);
  if (!view.itemsById[itemId]) throw new EditRefusedError("item_not_found");
  if (view.remarks.length >= MAX_REMARKS_PER_INSPECTION)
    throw new EditRefusedError("too_many_remarks");
  return {
    itemId,
    text: "",
    severity: "minor" as const,
    planX: null,
    planY: null,
    remarkId: context.generateId(),
    isNewRemark: true,
    baseRevision: createItemBaseRevisionLookup(record)(itemId),
  };
}

/** Changes nothing when the draft is gone: a debounced update may follow a save or a discard. */
export function updateDraftFields(
  context: EditContext,
  remarkId: string,
  fields: Partial<RemarkFields>,
): InspectionRecord {
  const draft = findDraft(context.record, { remarkId });
  if (!draft) return context.record;
  const changedFields = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined && value !== draft[name as keyof RemarkFields],
  );
  if (changedFields.length === 0) return context.record;
  return changeDraft(context, draft, Object.fromEntries(changedFields));
}

export function addDraftPhoto(
  context: EditContext,
  photo: { id: string; remarkId: string; localPath: string },
): InspectionRecord {
  const { remarkId } = photo;
  const draft = findDraft(context.record, { remarkId });
  const draftView = context.view.drafts.find(
    (draft) => draft.remarkId === remarkId,
  );
  if (!draft || !draftView) throw new EditRefusedError("remark_not_found");
  if (draftView.photoIds.length >= MAX_PHOTOS_PER_REMARK)
    throw new EditRefusedError("too_many_photos");

  return changeDraft(context, draft, {
    addedPhotos: draft.addedPhotos.concat({
      ...photo,
      uploadState: "pending",
      attempts: 0,
      errorCode: null,
      createdAt: context.timestamp,
    }),
  });
}

export function removeDraftPhoto(
  context: EditContext,
  remarkId: string,
  photoId: string,
): InspectionRecord {
  const draft = findDraft(context.record, { remarkId });
  if (!draft) return context.record;
  const addedPhotos = draft.addedPhotos.filter(({ id }) => id !== photoId);
  return addedPhotos.length < draft.addedPhotos.length
    ? changeDraft(context, draft, { addedPhotos })
    : changeDraft(context, draft, {
        removedPhotoIds: [...draft.removedPhotoIds, photoId],
      });
}

function changeDraft(
  { record, timestamp }: EditContext,
  draft: RemarkDraft,
  changes: Partial<RemarkDraft>,
): InspectionRecord {
  const nextDraft = {
    ...draft,
    ...changes,
    hasChanges: true,
    updatedAt: timestamp,
  };
  const drafts = record.drafts.map((candidate) =>
    candidate === draft ? nextDraft : candidate,
  );
  return { ...record, drafts };
}
