import { z } from "zod";
import { UNIT_TYPES, unitSchema } from "./catalog.ts";
import { staffSummarySchema } from "./staff.ts";

export const INSPECTION_STATUSES = [
  "assigned",
  "in_progress",
  "completed",
] as const;
export type InspectionStatus = (typeof INSPECTION_STATUSES)[number];

export const ITEM_STATES = ["unchecked", "ok", "defect"] as const;
export type ItemState = (typeof ITEM_STATES)[number];

export const SEVERITIES = ["minor", "major", "critical"] as const;
export type Severity = (typeof SEVERITIES)[number];

export const templateItemSchema = z.object({
  id: z.string(),
  text: z.string(),
  suggestedRemarks: z.array(z.string()).optional(),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;

export const templateSectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  items: z.array(templateItemSchema),
});
export type TemplateSection = z.infer<typeof templateSectionSchema>;

export const checklistTemplateSchema = z.object({
  id: z.string(),
  unitType: z.enum(UNIT_TYPES),
  version: z.number(),
  sections: z.array(templateSectionSchema),
});
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;

/** An item without a result is unchecked. */
export const itemResultSchema = z.object({
  itemId: z.string(),
  state: z.enum(ITEM_STATES),
});
export type ItemResult = z.infer<typeof itemResultSchema>;

export const remarkPhotoSchema = z.object({
  id: z.string(),
  /** Null until the server has received the file. */
  remoteKey: z.string().nullable(),
});
export type RemarkPhoto = z.infer<typeof remarkPhotoSchema>;

export const remarkSchema = z.object({
  id: z.string(),
  inspectionId: z.string(),
  itemId: z.string(),
  sequenceNumber: z.number(),
  text: z.string(),
  severity: z.enum(SEVERITIES),
  /** 0 to 1, relative to the plan image. */
  planX: z.number().nullable(),
  planY: z.number().nullable(),
  authorId: z.string(),
  authorName: z.string(),
  photos: z.array(remarkPhotoSchema),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Remark = z.infer<typeof remarkSchema>;

/** planUrl is the plan that the inspection was assigned with, not the unit's current one. */
export const inspectionUnitSchema = unitSchema.extend({
  complexName: z.string(),
  complexAddress: z.string(),
});
export type InspectionUnit = z.infer<typeof inspectionUnitSchema>;

const inspectionSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  inspectorId: z.string(),
  inspectorName: z.string(),
  templateId: z.string(),
  templateVersion: z.number(),
  status: z.enum(INSPECTION_STATUSES),
  startedAt: z.string().nullable(),
  completedAt: z.string().nullable(),
  responsibleId: z.string().nullable(),
  responsibleName: z.string().nullable(),
  /** Rises with every change. */
  revision: z.number(),
  updatedAt: z.string(),
  unit: inspectionUnitSchema,
});

/** One element of GET /me/inspections and GET /team/inspections. */
export const inspectionSummarySchema = inspectionSchema.extend({
  itemCount: z.number(),
  checkedItemCount: z.number(),
  remarkCount: z.number(),
});
export type InspectionSummary = z.infer<typeof inspectionSummarySchema>;

export const inspectionDetailSchema = inspectionSchema.extend({
  itemResults: z.array(itemResultSchema),
  /** Deleted remarks are omitted. */
  remarks: z.array(remarkSchema),
  /** The sequenceNumber that the next new remark receives. */
  nextRemarkNumber: z.number(),
  responsibleCandidates: z.array(staffSummarySchema),
});
export type InspectionDetail = z.infer<typeof inspectionDetailSchema>;
