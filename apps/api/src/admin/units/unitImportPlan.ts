import { type QueryExecutor, units } from "@novosel/database";
import { eq } from "drizzle-orm";
import {
  loadComplexesByKey,
  type StoredComplex,
} from "../complexes/complexDirectory.ts";
import { CommandError } from "../errors.ts";
import type { ImportJob } from "../import/importJob.ts";
import { rejectUnitsOfOtherSources } from "./otherSources.ts";
import { loadStoredUnits, type StoredUnit } from "./storedUnits.ts";
import type { UnitRow } from "./unitColumns.ts";
import type { UnitRecord } from "./unitRecords.ts";
import { assertNoBulkUnlist, findDroppedUnits } from "./unlisting.ts";

export interface UnitImportOptions {
  sourceName: string;
  allowBulkUnlist?: boolean;
}

export interface UnitImportPlan {
  complexesByKey: Map<string, StoredComplex>;
  /** The valid records, each with the unit that it updates. */
  matches: { record: UnitRecord; stored: StoredUnit | undefined }[];
  unitIdsToUnlist: string[];
}

/** Matches a file against the stored units of its source. Throws when the import must not proceed. */
export async function planUnitImport(
  database: QueryExecutor,
  { options, report }: ImportJob<UnitImportOptions>,
  rows: UnitRow[],
  records: UnitRecord[],
): Promise<UnitImportPlan> {
  const complexesByKey = await loadComplexesByKey(database);
  const storedUnits = await loadStoredUnits(
    database,
    eq(units.sourceName, options.sourceName),
  );
  const unitsByKey = new Map(storedUnits.map((unit) => [unit.sourceKey, unit]));

  for (const record of records) {
    const stored = unitsByKey.get(record.sourceKey);
    const complexId = complexesByKey.get(record.complexKey)?.id;
    if (stored && stored.complexId !== complexId) validateMove(record, stored);
  }
  await rejectUnitsOfOtherSources(
    database,
    options.sourceName,
    records.filter(({ sourceKey }) => !unitsByKey.get(sourceKey)?.isListed),
  );

  const matches = records
    .filter(({ row }) => row.isValid)
    .map((record) => ({ record, stored: unitsByKey.get(record.sourceKey) }));
  const isEmpty = matches.length === 0;
  if (!options.skipInvalid) {
    report.assertNoProblems("correct the file, or add --skip-invalid");
  } else if (isEmpty) {
    // Such a file must not count as an empty one, which covers the whole source.
    report.assertNoProblems("the file has no valid row");
  }

  // After a renaming, the file also covers the complex that its units leave.
  const coveredComplexIds = new Set(
    matches.flatMap(({ record, stored }) => [
      complexesByKey.get(record.complexKey)?.id,
      stored?.complexId,
    ]),
  );
  const listedUnits = storedUnits.filter(
    (unit) =>
      unit.isListed && (isEmpty || coveredComplexIds.has(unit.complexId)),
  );
  const unitsToUnlist = findDroppedUnits(listedUnits, rows, records);

  if (!options.allowBulkUnlist) {
    if (isEmpty) {
      throw new CommandError(
        `The file has no units to import. To unlist all units of source "${options.sourceName}" (${unitsToUnlist.length}), add --allow-bulk-unlist`,
      );
    }
    assertNoBulkUnlist(listedUnits, unitsToUnlist);
  }
  return {
    complexesByKey,
    matches,
    unitIdsToUnlist: unitsToUnlist.map(({ id }) => id),
  };
}

/** An id under another complex is the same unit after a renaming, or else a second source's id. */
function validateMove(
  { row, values, type }: UnitRecord,
  stored: StoredUnit,
): void {
  const isSameUnit =
    stored.type === type &&
    stored.areaM2 === values.areaM2 &&
    (values.floor === undefined ||
      stored.floor === (values.floor?.floor ?? null));
  if (!isSameUnit) {
    row.reject(
      "id",
      `the id belongs to a different unit, in "${stored.complex}": give each source its own --source-name`,
    );
  }
}
