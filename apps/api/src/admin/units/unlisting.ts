import { CommandError } from "../errors.ts";
import type { StoredUnit } from "./storedUnits.ts";
import type { UnitRow } from "./unitColumns.ts";
import {
  buildIdSourceKey,
  matchesPosition,
  normalizePosition,
  type UnitPosition,
} from "./unitIdentity.ts";
import type { UnitRecord } from "./unitRecords.ts";

/** A unit that an invalid row may describe is not dropped. */
export function findDroppedUnits(
  listedUnits: StoredUnit[],
  rows: UnitRow[],
  records: UnitRecord[],
): StoredUnit[] {
  const keysInFile = new Set(records.map(({ sourceKey }) => sourceKey));
  const invalidPositions: Partial<UnitPosition>[] = [];
  for (const { isValid, parsedValues } of rows) {
    if (isValid) continue;
    if (parsedValues.id) keysInFile.add(buildIdSourceKey(parsedValues.id));
    else invalidPositions.push(normalizePosition(parsedValues));
  }

  return listedUnits.filter((unit) => {
    if (keysInFile.has(unit.sourceKey)) return false;
    const position = normalizePosition(unit);
    return !invalidPositions.some((pattern) =>
      matchesPosition(position, pattern),
    );
  });
}

export function assertNoBulkUnlist(
  listedUnits: StoredUnit[],
  unitsToUnlist: StoredUnit[],
): void {
  const listedCounts = countByComplex(listedUnits);
  for (const [complex, unlistedCount] of countByComplex(unitsToUnlist)) {
    const listedCount = listedCounts.get(complex) ?? 0;
    if (unlistedCount > listedCount / 2) {
      throw new CommandError(
        `The file would unlist ${unlistedCount} of the ${listedCount} units of "${complex}". If that is intended, add --allow-bulk-unlist; if the file adds to another one, give it its own --source-name`,
      );
    }
  }
}

function countByComplex(unitList: StoredUnit[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { complex } of unitList) {
    counts.set(complex, (counts.get(complex) ?? 0) + 1);
  }
  return counts;
}
