import {
  type ChecklistTemplate,
  checklistTemplateSchema,
  type InspectionDetail,
  inspectionDetailSchema,
  type InspectionSummary,
  inspectionSummarySchema,
} from "@novosel/domain";
import type { AxiosInstance } from "axios";

export async function fetchAssignedInspections(
  client: AxiosInstance,
): Promise<InspectionSummary[]> {
  const response = await client.get("/me/inspections");
  return inspectionSummarySchema.array().parse(response.data);
}

export async function fetchInspection(
  client: AxiosInstance,
  inspectionId: string,
): Promise<InspectionDetail> {
  const response = await client.get(`/inspections/${inspectionId}`);
  return inspectionDetailSchema.parse(response.data);
}

export async function fetchTemplate(
  client: AxiosInstance,
  templateId: string,
  version: number,
): Promise<ChecklistTemplate> {
  const path = `/templates/${encodeURIComponent(templateId)}`;
  const response = await client.get(path, { params: { version } });
  return checklistTemplateSchema.parse(response.data);
}
