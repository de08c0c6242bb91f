import type { QueryExecutor } from "@novosel/database";
import type { ColumnValues } from "../input/columns.ts";
import { loadStoredUnits, type StoredUnit } from "../units/storedUnits.ts";
import type { UNIT_IDENTITY_COLUMNS } from "../units/unitColumns.ts";
import {
  buildIdSourceKey,
  matchesPosition,
  normalizePosition,
} from "../units/unitIdentity.ts";

type UnitIdentity = ColumnValues<typeof UNIT_IDENTITY_COLUMNS>;

export type UnitFinder = (identity: UnitIdentity) => StoredUnit[];

/** The finder searches all units: those that are handed over are usually sold or unlisted. */
export async function createUnitFinder(
  database: QueryExecutor,
): Promise<UnitFinder> {
  const unitsByKey = new Map<string, StoredUnit[]>();
  for (const unit of await loadStoredUnits(database)) {
    const { complexKey, unitNumber } = normalizePosition(unit);
    const keys = [buildIdSourceKey(unit.id), unit.sourceKey];
    if (unitNumber) keys.push(buildNumberKey(complexKey, unitNumber));
    for (const key of keys) {
      unitsByKey.set(key, [...(unitsByKey.get(key) ?? []), unit]);
    }
  }

  return (identity) => {
    const pattern = normalizePosition(identity);
    const key = identity.id
      ? buildIdSourceKey(identity.id)
      : buildNumberKey(pattern.complexKey, pattern.unitNumber);
    return (unitsByKey.get(key) ?? []).filter((unit) =>
      matchesPosition(normalizePosition(unit), pattern),
    );
  };
}

function buildNumberKey(complexKey?: string, unitNumber?: string): string {
  return JSON.stringify([complexKey, unitNumber]);
}
