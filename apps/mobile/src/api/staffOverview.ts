import {
  type InspectionSummary,
  inspectionSummarySchema,
  type StaffStats,
  staffStatsSchema,
} from "@novosel/domain";
import { z } from "zod";
import type { Resource } from "../offline/cache/resource";

export interface PageRange {
  limit: number;
  offset: number;
}

export const inspectionSummariesSchema = z.array(inspectionSummarySchema);

export function getStatsResource(staffId: string): Resource<StaffStats> {
  return { path: "/me/stats", schema: staffStatsSchema, staffId };
}

export function getHistoryResource(
  staffId: string,
  { limit, offset }: PageRange,
): Resource<InspectionSummary[]> {
  return {
    path: `/me/inspections?status=completed&limit=${limit}&offset=${offset}`,
    schema: inspectionSummariesSchema,
    staffId,
  };
}
