import { type QueryExecutor, units } from "@novosel/database";
import { eq } from "drizzle-orm";
import {
  loadComplexesByKey,
  type StoredComplex,
} from "../complexes/complexDirectory.ts";
import { CommandError } from "../errors.ts";
import type { ImportJob } from "../import/importJob.ts";
import type { UnitRow } from "./unitColumns.ts";
import {
  buildIdSourceKey,
  matchesPosition,
  normalizePosition,
  type UnitPosition,
} from "./unitIdentity.ts";
import type { UnitRecord } from "./unitRecords.ts";

export type StoredUnit = typeof units.$inferSelect;

export interface UnitPlanOptions {
  sourceName: string;
  allowBulkUnlist?: boolean;
}

export interface UnitPlan {
  complexesByKey: Map<string, StoredComplex>;
  /** The valid records, each with the unit that it updates. */
  matches: { record: UnitRecord; stored: StoredUnit | undefined }[];
  unitIdsToUnlist: string[];
}

type UnitWithComplex = StoredUnit & { complex: string };

/** Matches a file against the stored units of its source. Throws when the import must not proceed. */
export async function planUnitImport(
  database: QueryExecutor,
  { options, report }: ImportJob<UnitPlanOptions>,
  rows: UnitRow[],
  records: UnitRecord[],
): Promise<UnitPlan> {
  const complexesByKey = await loadComplexesByKey(database);
  const storedUnits = await loadSourceUnits(
    database,
    options.sourceName,
    complexesByKey,
  );
  const unitsByKey = new Map(storedUnits.map((unit) => [unit.sourceKey, unit]));

  for (const record of records) {
    const stored = unitsByKey.get(record.sourceKey);
    const complexId = complexesByKey.get(record.complexKey)?.id;
    if (stored && stored.complexId !== complexId) validateMove(record, stored);
  }
  if (!options.skipInvalid) {
    report.assertNoProblems("correct the file, or add --skip-invalid");
  }

  const validRecords = records.filter(({ row }) => row.isValid);
  const isEmpty = validRecords.length === 0;
  const coveredComplexIds = new Set(
    validRecords.map(({ complexKey }) => complexesByKey.get(complexKey)?.id),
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
    matches: validRecords.map((record) => ({
      record,
      stored: unitsByKey.get(record.sourceKey),
    })),
    unitIdsToUnlist: unitsToUnlist.map(({ id }) => id),
  };
}

async function loadSourceUnits(
  database: QueryExecutor,
  sourceName: string,
  complexesByKey: Map<string, StoredComplex>,
): Promise<UnitWithComplex[]> {
  const namesById = new Map(
    [...complexesByKey.values()].map(({ id, name }) => [id, name]),
  );
  const rows = await database
    .select()
    .from(units)
    .where(eq(units.sourceName, sourceName));
  return rows.map((unit) => ({
    ...unit,
    complex: namesById.get(unit.complexId) ?? "",
  }));
}

/** An id under another complex is the same unit after a renaming, or else a second source's id. */
function validateMove(
  { row, values, type }: UnitRecord,
  stored: UnitWithComplex,
): void {
  const isSameUnit =
    stored.type === type &&
    stored.areaM2 === values.areaM2 &&
    stored.floor === (values.floor?.floor ?? null);
  if (!isSameUnit) {
    row.reject(
      "id",
      `the id belongs to a different unit, in "${stored.complex}": give each source its own --source-name`,
    );
  }
}

/** A unit that an invalid row may describe is not dropped. */
function findDroppedUnits(
  listedUnits: UnitWithComplex[],
  rows: UnitRow[],
  records: UnitRecord[],
): UnitWithComplex[] {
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

function assertNoBulkUnlist(
  listedUnits: UnitWithComplex[],
  unitsToUnlist: UnitWithComplex[],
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

function countByComplex(unitList: UnitWithComplex[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { complex } of unitList) {
    counts.set(complex, (counts.get(complex) ?? 0) + 1);
  }
  return counts;
}
