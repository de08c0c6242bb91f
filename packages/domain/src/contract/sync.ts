import { z } from "zod";
import {
  inspectionDetailSchema,
  ITEM_STATES,
  SEVERITIES,
} from "./inspection.ts";

const operationSchema = z.object({
  id: z.string(),
  entityId: z.string(),
  createdAt: z.string(),
});

export const itemResultUpsertSchema = operationSchema.extend({
  entity: z.literal("itemResult"),
  op: z.literal("upsert"),
  payload: z.object({
    inspectionId: z.string(),
    state: z.enum(ITEM_STATES),
    /** The inspection revision whose state of this item the user saw. */
    baseRevision: z.number(),
  }),
});
export type ItemResultUpsert = z.infer<typeof itemResultUpsertSchema>;

export const remarkUpsertSchema = operationSchema.extend({
  entity: z.literal("remark"),
  op: z.literal("upsert"),
  payload: z.object({
    inspectionId: z.string(),
    itemId: z.string(),
    text: z.string(),
    severity: z.enum(SEVERITIES),
    planX: z.number().nullable(),
    planY: z.number().nullable(),
    addedPhotoIds: z.array(z.string()),
    removedPhotoIds: z.array(z.string()),
    updatedAt: z.string(),
    /** The inspection revision whose version of this remark the user edited. */
    baseRevision: z.number(),
  }),
});
export type RemarkUpsert = z.infer<typeof remarkUpsertSchema>;

export const remarkDeleteSchema = operationSchema.extend({
  entity: z.literal("remark"),
  op: z.literal("delete"),
  payload: z.object({ inspectionId: z.string() }),
});
export type RemarkDelete = z.infer<typeof remarkDeleteSchema>;

export const inspectionCompletionSchema = operationSchema.extend({
  entity: z.literal("inspection"),
  op: z.literal("upsert"),
  payload: z.object({
    status: z.literal("completed"),
    responsibleId: z.string(),
  }),
});
export type InspectionCompletion = z.infer<typeof inspectionCompletionSchema>;

export const syncOperationSchema = z.union([
  itemResultUpsertSchema,
  remarkUpsertSchema,
  remarkDeleteSchema,
  inspectionCompletionSchema,
]);
export type SyncOperation = z.infer<typeof syncOperationSchema>;

export interface SyncRequest {
  staffId: string;
  deviceId: string;
  operations: SyncOperation[];
}

export const SYNC_RESULT_STATUSES = [
  "applied",
  "superseded",
  "rejected",
] as const;

export const syncResultSchema = z.object({
  id: z.string(),
  status: z.enum(SYNC_RESULT_STATUSES),
  /** An ErrorCode. Typed as a string so that an installed app accepts codes added later. */
  code: z.string().optional(),
  /** For developers: names the field of an operation that failed validation. */
  message: z.string().optional(),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

export const syncResponseSchema = z.object({
  results: z.array(syncResultSchema),
  inspections: z.array(inspectionDetailSchema),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
