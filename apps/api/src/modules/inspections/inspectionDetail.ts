import {
  inspections,
  itemResults,
  remarkPhotos,
  remarks,
  staffMembers,
  type Transaction,
} from "@novosel/database";
import type {
  InspectionDetail,
  Remark,
  RemarkPhoto,
  StaffSummary,
} from "@novosel/domain";
import { and, eq, max, sql } from "drizzle-orm";
import assert from "node:assert";
import { compareByName } from "../../common/compareByName.ts";
import type { AccessibleInspection } from "./inspectionAccess.ts";
import { findInspectionSummaries } from "./inspectionSummaries.ts";

/**
 * transaction must hold the inspection's lock or be "repeatable read": the app relies on the
 * content being exactly that of the returned revision.
 */
export async function readInspectionDetail(
  transaction: Transaction,
  { id, currentTeamId }: AccessibleInspection,
): Promise<InspectionDetail> {
  const [summary] = await findInspectionSummaries(transaction, {
    where: eq(inspections.id, id),
  });
  assert(summary, `Inspection ${id} is missing from its own transaction`);
  const { itemCount, checkedItemCount, remarkCount, ...fields } = summary;

  return {
    ...fields,
    itemResults: await transaction
      .select({ itemId: itemResults.itemId, state: itemResults.state })
      .from(itemResults)
      .where(eq(itemResults.inspectionId, id))
      .orderBy(itemResults.itemId),
    remarks: await listRemarks(transaction, id),
    nextRemarkNumber: await getNextRemarkNumber(transaction, id),
    responsibleCandidates: await listResponsibleCandidates(
      transaction,
      currentTeamId,
    ),
  };
}

/** Deleted remarks keep their rows, so a number is never reused. */
export async function getNextRemarkNumber(
  transaction: Transaction,
  inspectionId: string,
): Promise<number> {
  const [row] = await transaction
    .select({ lastNumber: max(remarks.sequenceNumber) })
    .from(remarks)
    .where(eq(remarks.inspectionId, inspectionId));
  return (row?.lastNumber ?? 0) + 1;
}

export async function listResponsibleCandidates(
  transaction: Transaction,
  teamId: string,
): Promise<StaffSummary[]> {
  const { id, name, role } = staffMembers;
  const candidates = await transaction
    .select({ id, name, role })
    .from(staffMembers)
    .where(and(eq(staffMembers.teamId, teamId), eq(staffMembers.active, true)));
  return candidates.sort(compareByName);
}

async function listRemarks(
  transaction: Transaction,
  inspectionId: string,
): Promise<Remark[]> {
  const rows = await transaction
    .select({
      id: remarks.id,
      itemId: remarks.itemId,
      sequenceNumber: remarks.sequenceNumber,
      text: remarks.text,
      severity: remarks.severity,
      planX: remarks.planX,
      planY: remarks.planY,
      authorId: remarks.authorId,
      authorName: staffMembers.name,
      photos: sql<RemarkPhoto[]>`to_json(array(
        select json_build_object('id', ${remarkPhotos.id}, 'remoteKey', ${remarkPhotos.remoteKey})
        from ${remarkPhotos}
        where ${remarkPhotos.remarkId} = ${remarks.id}
        order by ${remarkPhotos.sortOrder}))`,
      createdAt: remarks.createdAt,
      updatedAt: remarks.updatedAt,
    })
    .from(remarks)
    .innerJoin(staffMembers, eq(staffMembers.id, remarks.authorId))
    .where(
      and(eq(remarks.inspectionId, inspectionId), eq(remarks.deleted, false)),
    )
    .orderBy(remarks.sequenceNumber);

  return rows.map((row) => ({
    ...row,
    inspectionId,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}
