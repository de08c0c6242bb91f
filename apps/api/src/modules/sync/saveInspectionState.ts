import {
  inspections,
  itemResults,
  remarkPhotos,
  remarks,
  type Transaction,
} from "@novosel/database";
import { eq, sql } from "drizzle-orm";
import { isAnyId } from "../../infra/database/isAnyId.ts";
import type { InspectionState } from "./inspectionState.ts";

export async function saveInspectionState(
  transaction: Transaction,
  state: InspectionState,
  savedAt: Date,
): Promise<void> {
  const { id, status, startedAt, completedAt, responsibleId, teamId } =
    state.inspection;
  await saveItemResults(transaction, state);
  await saveRemarks(transaction, state);
  await savePhotos(transaction, state);
  await transaction
    .update(inspections)
    .set({
      status,
      startedAt,
      completedAt,
      responsibleId,
      teamId,
      revision: state.nextRevision,
      updatedAt: savedAt,
    })
    .where(eq(inspections.id, id));
}

async function saveItemResults(
  transaction: Transaction,
  state: InspectionState,
) {
  const { inserted, updated } = state.itemResults.listChanges();
  const rows = [...inserted, ...updated].map((result) => ({
    ...result,
    inspectionId: state.inspection.id,
  }));
  if (rows.length === 0) return;

  await transaction
    .insert(itemResults)
    .values(rows)
    .onConflictDoUpdate({
      target: [itemResults.inspectionId, itemResults.itemId],
      set: {
        state: sql`excluded.state`,
        defectFlags: sql`excluded.defect_flags`,
      },
    });
}

async function saveRemarks(transaction: Transaction, state: InspectionState) {
  const { inserted, updated } = state.remarks.listChanges();
  // Not an upsert: it must never overwrite a remark that another inspection has just received.
  if (inserted.length > 0) await transaction.insert(remarks).values(inserted);
  if (updated.length === 0) return;

  await transaction
    .insert(remarks)
    .values(updated)
    .onConflictDoUpdate({
      target: remarks.id,
      set: {
        itemId: sql`excluded.item_id`,
        text: sql`excluded.text`,
        severity: sql`excluded.severity`,
        planX: sql`excluded.plan_x`,
        planY: sql`excluded.plan_y`,
        revision: sql`excluded.revision`,
        deviceId: sql`excluded.device_id`,
        deleted: sql`excluded.deleted`,
        updatedAt: sql`excluded.updated_at`,
      },
    });
}

/** An updated photo is one that a request detached before its upload and then attached again. */
async function savePhotos(transaction: Transaction, state: InspectionState) {
  const { inserted, updated, deleted } = state.photos.listChanges();
  const detachedIds = [...deleted, ...updated].map((photo) => photo.id);
  const attachedPhotos = [...updated, ...inserted];
  if (detachedIds.length > 0) {
    await transaction
      .delete(remarkPhotos)
      .where(isAnyId(remarkPhotos.id, detachedIds));
  }
  if (attachedPhotos.length > 0)
    await transaction.insert(remarkPhotos).values(attachedPhotos);
}
