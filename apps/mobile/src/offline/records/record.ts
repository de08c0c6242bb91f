import {
  checklistTemplateSchema,
  inspectionDetailSchema,
  SEVERITIES,
  syncOperationSchema,
} from "@novosel/domain";
import { z } from "zod";

export const RECORD_FORMAT_VERSION = 1;

const outboxEntrySchema = z.object({
  operation: syncOperationSchema,
  status: z.enum(["pending", "rejected", "superseded"]),
  errorCode: z.string().nullable(),
  /** True when the server may not have the remark yet. Only such an upsert adds one to the view. */
  isNewRemark: z.boolean(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** A saved photo whose file is on this phone. "uploading" is never stored, so a launch resets it. */
const localPhotoSchema = z.object({
  id: z.string(),
  remarkId: z.string(),
  /** Relative to the document directory. */
  localPath: z.string(),
  uploadState: z.enum(["pending", "done", "failed"]),
  attempts: z.number(),
  errorCode: z.string().nullable(),
  createdAt: z.string(),
});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

const remarkFieldsSchema = z.object({
  itemId: z.string(),
  text: z.string(),
  severity: z.enum(SEVERITIES),
  planX: z.number().nullable(),
  planY: z.number().nullable(),
});
export type RemarkFields = z.infer<typeof remarkFieldsSchema>;

const remarkDraftSchema = remarkFieldsSchema.extend({
  remarkId: z.string(),
  isNewRemark: z.boolean(),
  /** False until a field or a photo changes. */
  hasChanges: z.boolean(),
  addedPhotos: z.array(localPhotoSchema),
  removedPhotoIds: z.array(z.string()),
  baseRevision: z.number(),
  updatedAt: z.string(),
});
export type RemarkDraft = z.infer<typeof remarkDraftSchema>;

/** Everything that the phone holds for one user and inspection, stored as one value. */
export const inspectionRecordSchema = z.object({
  version: z.literal(RECORD_FORMAT_VERSION),
  snapshot: inspectionDetailSchema,
  template: checklistTemplateSchema,
  /** False once the API no longer shows the inspection to this user. */
  isAccessible: z.boolean(),
  fetchedAt: z.string(),
  outbox: z.array(outboxEntrySchema),
  photos: z.array(localPhotoSchema),
  drafts: z.array(remarkDraftSchema),
  selectedResponsibleId: z.string().nullable(),
});
export type InspectionRecord = z.infer<typeof inspectionRecordSchema>;

export function createRecord(
  content: Pick<InspectionRecord, "snapshot" | "template" | "fetchedAt">,
): InspectionRecord {
  return {
    version: RECORD_FORMAT_VERSION,
    ...content,
    isAccessible: true,
    outbox: [],
    photos: [],
    drafts: [],
    selectedResponsibleId: null,
  };
}

/** True when the record holds anything that the server does not. */
export function hasLocalWork(record: InspectionRecord): boolean {
  return (
    record.outbox.length > 0 ||
    record.drafts.length > 0 ||
    record.photos.some((photo) => photo.uploadState !== "done")
  );
}

/** Returns the saved photos and the photos of drafts. */
export function listPhotoFiles(record: InspectionRecord): LocalPhoto[] {
  return [
    ...record.photos,
    ...record.drafts.flatMap((draft) => draft.addedPhotos),
  ];
}
