import {
  inspections,
  type QueryExecutor,
  staffMembers,
  type Transaction,
} from "@novosel/database";
import type { Staff } from "@novosel/domain";
import { eq } from "drizzle-orm";
import { ApiError } from "../../common/apiError.ts";

export type InspectionRow = typeof inspections.$inferSelect;

export interface AccessibleInspection extends InspectionRow {
  /** The team at completion; until then, the inspector's current team. */
  currentTeamId: string;
}

export type AccessResult =
  | { inspection: AccessibleInspection; errorCode?: undefined }
  | {
      inspection?: undefined;
      errorCode: "inspection_not_found" | "inspection_not_assigned";
    };

/** The assignee and the heads of the inspection's team have access. */
export async function checkInspectionAccess(
  executor: QueryExecutor,
  caller: Staff,
  inspectionId: string,
): Promise<AccessResult> {
  const [row] = await executor
    .select({ inspection: inspections, inspectorTeamId: staffMembers.teamId })
    .from(inspections)
    .innerJoin(staffMembers, eq(staffMembers.id, inspections.inspectorId))
    .where(eq(inspections.id, inspectionId));
  if (!row) return { errorCode: "inspection_not_found" };

  const currentTeamId = row.inspection.teamId ?? row.inspectorTeamId;
  const hasAccess =
    row.inspection.inspectorId === caller.id ||
    (caller.role === "head" && caller.teamId === currentTeamId);
  return hasAccess
    ? { inspection: { ...row.inspection, currentTeamId } }
    : { errorCode: "inspection_not_assigned" };
}

export async function requireInspectionAccess(
  executor: QueryExecutor,
  caller: Staff,
  inspectionId: string,
): Promise<AccessibleInspection> {
  const result = await checkInspectionAccess(executor, caller, inspectionId);
  if (result.errorCode) {
    throw new ApiError(
      result.errorCode,
      `Inspection ${inspectionId} is not available to the caller`,
    );
  }
  return result.inspection;
}

/**
 * Every writer of an inspection's data calls this before it reads. It is a statement of its own,
 * because a locking join loses the row when a concurrent reassignment changes the join key.
 */
export async function lockInspection(
  transaction: Transaction,
  inspectionId: string,
): Promise<void> {
  await transaction
    .select({ id: inspections.id })
    .from(inspections)
    .where(eq(inspections.id, inspectionId))
    .for("update");
}
