import {
  complexes,
  type Database,
  inspections,
  remarkPhotos,
  remarks,
  staffMembers,
  units,
} from "@novosel/database";
import { isUUID } from "class-validator";
import { and, eq, inArray, isNull, ne } from "drizzle-orm";
import { runExclusiveTransaction } from "../database.ts";
import { CommandError } from "../errors.ts";
import { getStaffMember } from "../staff/staffAccounts.ts";
import { UNIT_POSITION_SELECTION } from "../units/unitOperations.ts";

export async function listOpenInspections(database: Database, email?: string) {
  const inspector =
    email === undefined ? undefined : await getStaffMember(database, email);
  return database
    .select({
      id: inspections.id,
      ...UNIT_POSITION_SELECTION,
      status: inspections.status,
      inspector: staffMembers.email,
    })
    .from(inspections)
    .innerJoin(units, eq(units.id, inspections.unitId))
    .innerJoin(complexes, eq(complexes.id, units.complexId))
    .innerJoin(staffMembers, eq(staffMembers.id, inspections.inspectorId))
    .where(
      and(
        ne(inspections.status, "completed"),
        inspector && eq(inspections.inspectorId, inspector.id),
      ),
    )
    .orderBy(inspections.createdAt, inspections.id);
}

/**
 * Also detaches the photos that the server never received, even when the inspector stays the
 * same, so that a lost phone cannot block completion.
 */
export function reassignInspection(
  database: Database,
  inspectionId: string,
  email: string,
): Promise<{ detachedPhotoCount: number }> {
  return runExclusiveTransaction(database, async (transaction) => {
    const inspector = await getStaffMember(transaction, email);
    if (!inspector.active) throw new CommandError(`${email} is deactivated`);

    const hasId = eq(inspections.id, inspectionId);
    const [inspection] = isUUID(inspectionId, "loose")
      ? await transaction.select().from(inspections).where(hasId).for("update")
      : [];
    if (!inspection) {
      throw new CommandError(
        `No inspection has the id "${inspectionId}": see list-inspections`,
      );
    }
    if (inspection.status === "completed") {
      throw new CommandError(
        `Inspection ${inspectionId} is completed and cannot be reassigned`,
      );
    }

    await transaction
      .update(inspections)
      .set({
        inspectorId: inspector.id,
        revision: inspection.revision + 1,
        updatedAt: new Date(),
      })
      .where(hasId);
    const remarkIds = transaction
      .select({ id: remarks.id })
      .from(remarks)
      .where(eq(remarks.inspectionId, inspectionId));
    const detachedPhotos = await transaction
      .delete(remarkPhotos)
      .where(
        and(
          inArray(remarkPhotos.remarkId, remarkIds),
          isNull(remarkPhotos.remoteKey),
        ),
      )
      .returning();
    return { detachedPhotoCount: detachedPhotos.length };
  });
}
