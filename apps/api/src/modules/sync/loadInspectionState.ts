import {
  deletedPhotos,
  itemResults,
  remarkPhotos,
  remarks,
  type Transaction,
} from "@novosel/database";
import type { SyncOperation } from "@novosel/domain";
import { and, eq, or } from "drizzle-orm";
import assert from "node:assert";
import { isAnyId } from "../../infra/database/isAnyId.ts";
import { findTemplate } from "../inspections/findTemplate.ts";
import type { AccessibleInspection } from "../inspections/inspectionAccess.ts";
import {
  getNextRemarkNumber,
  listResponsibleCandidates,
} from "../inspections/inspectionDetail.ts";
import type { InspectionState, PhotoRow } from "./inspectionState.ts";
import { TrackedMap } from "./trackedMap.ts";

export async function loadInspectionState(
  transaction: Transaction,
  inspection: AccessibleInspection,
  operations: SyncOperation[],
): Promise<InspectionState> {
  const { id, templateId, templateVersion, currentTeamId } = inspection;
  const template = await findTemplate(transaction, templateId, templateVersion);
  assert(template, `Template "${templateId}" of inspection ${id} is missing`);
  const items = template.sections.flatMap((section) => section.items);
  const candidates = await listResponsibleCandidates(
    transaction,
    currentTeamId,
  );
  const results = await transaction
    .select()
    .from(itemResults)
    .where(eq(itemResults.inspectionId, id));

  return {
    inspection: { ...inspection },
    nextRevision: inspection.revision + 1,
    nextRemarkNumber: await getNextRemarkNumber(transaction, id),
    sections: template.sections,
    itemIds: new Set(items.map((item) => item.id)),
    responsibleCandidateIds: new Set(candidates.map((staff) => staff.id)),
    itemResults: new TrackedMap(results.map((row) => [row.itemId, row])),
    ...(await loadRemarksAndPhotos(transaction, id, operations)),
  };
}

async function loadRemarksAndPhotos(
  transaction: Transaction,
  inspectionId: string,
  operations: SyncOperation[],
) {
  const remarkOperations = operations.filter(
    (operation) => operation.entity === "remark",
  );
  const namedRemarkIds = remarkOperations.map(({ entityId }) => entityId);
  const addedPhotoIds = remarkOperations.flatMap((operation) =>
    operation.op === "upsert" ? operation.payload.addedPhotoIds : [],
  );

  const remarkRows = await transaction
    .select()
    .from(remarks)
    .where(
      or(
        and(eq(remarks.inspectionId, inspectionId), eq(remarks.deleted, false)),
        isAnyId(remarks.id, namedRemarkIds),
      ),
    );
  const ownRemarks = remarkRows.filter(
    (row) => row.inspectionId === inspectionId,
  );
  const ownRemarkIds = new Set(ownRemarks.map((row) => row.id));

  const photoRows = await transaction
    .select()
    .from(remarkPhotos)
    .where(
      or(
        isAnyId(remarkPhotos.remarkId, [...ownRemarkIds]),
        isAnyId(remarkPhotos.id, addedPhotoIds),
      ),
    );
  const ownPhotos = photoRows.filter((row) => ownRemarkIds.has(row.remarkId));

  const deletedPhotoRows = await transaction
    .select({ id: deletedPhotos.id })
    .from(deletedPhotos)
    .where(isAnyId(deletedPhotos.id, addedPhotoIds));

  const foreignRows = [
    ...remarkRows.filter((row) => !ownRemarkIds.has(row.id)),
    ...photoRows.filter((row) => !ownRemarkIds.has(row.remarkId)),
  ];
  return {
    remarks: new TrackedMap(ownRemarks.map((row) => [row.id, row])),
    photos: new TrackedMap<PhotoRow>(ownPhotos.map((row) => [row.id, row])),
    deletedPhotoIds: new Set(deletedPhotoRows.map((row) => row.id)),
    foreignIds: new Set(foreignRows.map((row) => row.id)),
  };
}
