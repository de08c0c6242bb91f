import {
  complexes,
  type Database,
  type QueryExecutor,
  units,
} from "@novosel/database";
import type { UnitStatus } from "@novosel/domain";
import { isUUID } from "class-validator";
import { eq, type SQL } from "drizzle-orm";
import { getComplex } from "../complexes/complexDirectory.ts";
import { runExclusiveTransaction } from "../database.ts";
import { CommandError } from "../errors.ts";
import { buildIdSourceKey } from "./unitIdentity.ts";

/** The columns by which an administrator recognises a unit. */
export const UNIT_POSITION_SELECTION = {
  complex: complexes.name,
  building: units.building,
  section: units.section,
  number: units.unitNumber,
  type: units.type,
};

export async function listUnits(database: Database, complexName?: string) {
  const complex =
    complexName === undefined
      ? undefined
      : await getComplex(database, complexName);
  return database
    .select({
      id: units.id,
      ...UNIT_POSITION_SELECTION,
      floor: units.floor,
      area: units.areaM2,
      price: units.price,
      status: units.status,
      listed: units.isListed,
      source: units.sourceName,
    })
    .from(units)
    .innerJoin(complexes, eq(complexes.id, units.complexId))
    .where(complex && eq(units.complexId, complex.id))
    .orderBy(
      complexes.name,
      units.building,
      units.section,
      units.floor,
      units.unitNumber,
      units.id,
    );
}

/** Returns whether the unit is listed by its source. */
export function setUnitStatus(
  database: Database,
  id: string,
  status: UnitStatus,
): Promise<{ isListed: boolean }> {
  return runExclusiveTransaction(database, async (transaction) => {
    const unit = await getUnit(transaction, id);
    if (status === "available" && unit.price === 0) {
      throw new CommandError(`Unit ${id} has no price: import one first`);
    }
    if (unit.status !== status) {
      await transaction
        .update(units)
        .set({ status, updatedAt: new Date() })
        .where(eq(units.id, unit.id));
    }
    return { isListed: unit.isListed };
  });
}

/** id is the unit's own id or its id in an import source. */
async function getUnit(database: QueryExecutor, id: string) {
  const findUnits = (condition: SQL) =>
    database.select().from(units).where(condition);
  const [unitWithId] = isUUID(id, "loose")
    ? await findUnits(eq(units.id, id))
    : [];
  if (unitWithId) return unitWithId;

  const [unit, ...otherUnits] = await findUnits(
    eq(units.sourceKey, buildIdSourceKey(id)),
  );
  if (!unit) {
    throw new CommandError(`No unit has the id "${id}": see list-units`);
  }
  if (otherUnits.length > 0) {
    throw new CommandError(
      `Several sources have a unit "${id}": use the id from list-units`,
    );
  }
  return unit;
}
