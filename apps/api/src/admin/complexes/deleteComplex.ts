import {
  complexes,
  type Database,
  inspections,
  units,
} from "@novosel/database";
import { eq, inArray } from "drizzle-orm";
import { runExclusiveTransaction } from "../database.ts";
import { CommandError } from "../errors.ts";
import { getComplex } from "./complexDirectory.ts";

/** Removes a complex that a misspelt or former name has left behind, with its units. */
export function deleteComplex(
  database: Database,
  name: string,
): Promise<{ deletedUnitCount: number }> {
  return runExclusiveTransaction(database, async (transaction) => {
    const { id } = await getComplex(transaction, name);
    const isInComplex = eq(units.complexId, id);
    const unitIds = transaction
      .select({ id: units.id })
      .from(units)
      .where(isInComplex);
    const inspectionCount = await transaction.$count(
      inspections,
      inArray(inspections.unitId, unitIds),
    );
    if (inspectionCount > 0) {
      throw new CommandError(
        `"${name}" cannot be deleted, because its units have inspections: ${inspectionCount}`,
      );
    }

    const deletedUnits = await transaction
      .delete(units)
      .where(isInComplex)
      .returning({ id: units.id });
    await transaction.delete(complexes).where(eq(complexes.id, id));
    return { deletedUnitCount: deletedUnits.length };
  });
}
