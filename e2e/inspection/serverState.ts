import {
  type Database,
  inspections,
  itemResults,
  remarks,
} from "@novosel/database";
import { and, eq, sql } from "drizzle-orm";

export async function getItemState(
  database: Database,
  inspectionId: string,
  itemId: string,
) {
  const [result] = await database
    .select()
    .from(itemResults)
    .where(matchItem(inspectionId, itemId));
  return result?.state ?? "unchecked";
}

export async function uncheckItem(
  database: Database,
  inspectionId: string,
  itemId: string,
): Promise<void> {
  await database.delete(itemResults).where(matchItem(inspectionId, itemId));
  await raiseRevision(database, inspectionId);
}

export async function deleteRemarks(
  database: Database,
  inspectionId: string,
): Promise<void> {
  await database
    .update(remarks)
    .set({ deleted: true })
    .where(eq(remarks.inspectionId, inspectionId));
  await raiseRevision(database, inspectionId);
}

/** Stores what a Defect tap by staffId on another phone leaves on the server. */
export async function markDefectFromOtherDevice(
  database: Database,
  inspectionId: string,
  itemId: string,
  staffId: string,
): Promise<void> {
  const revision = await raiseRevision(database, inspectionId);
  await database.delete(itemResults).where(matchItem(inspectionId, itemId));
  await database.insert(itemResults).values({
    inspectionId,
    itemId,
    state: "defect",
    defectFlags: [{ staffId, deviceId: "other-device", revision }],
  });
}

function matchItem(inspectionId: string, itemId: string) {
  return and(
    eq(itemResults.inspectionId, inspectionId),
    eq(itemResults.itemId, itemId),
  );
}

async function raiseRevision(
  database: Database,
  inspectionId: string,
): Promise<number> {
  const [inspection] = await database
    .update(inspections)
    .set({ revision: sql`${inspections.revision} + 1` })
    .where(eq(inspections.id, inspectionId))
    .returning();
  if (!inspection)
    throw new Error(`No inspection has the id "${inspectionId}"`);
  return inspection.revision;
}
