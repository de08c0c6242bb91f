import { type QueryExecutor, units } from "@novosel/database";
import { and, eq, ne } from "drizzle-orm";
import { loadStoredUnits } from "./storedUnits.ts";
import { buildPositionSourceKey, type PositionValues } from "./unitIdentity.ts";
import type { UnitRecord } from "./unitRecords.ts";

/** Without this check, a forgotten --source-name would list every unit of the file a second time. */
export async function rejectUnitsOfOtherSources(
  database: QueryExecutor,
  sourceName: string,
  records: UnitRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const otherUnits = await loadStoredUnits(
    database,
    and(ne(units.sourceName, sourceName), eq(units.isListed, true)),
  );
  const sourceNamesByKey = new Map(
    otherUnits.map((unit) => [buildComparisonKey(unit), unit.sourceName]),
  );

  for (const { row, values, type, sourceKey } of records) {
    const otherSourceName = sourceNamesByKey.get(
      buildComparisonKey({ ...values, type, sourceKey }),
    );
    if (otherSourceName !== undefined) {
      row.reject(
        values.unitNumber ? "unitNumber" : "id",
        `source "${otherSourceName}" already lists this unit: name that source with --source-name`,
      );
    }
  }
}

/** Sources have their own ids, so an id is compared only when the unit has no number. */
function buildComparisonKey(
  unit: PositionValues & { areaM2: number; sourceKey: string },
): string {
  const id = unit.unitNumber ? null : unit.sourceKey;
  return JSON.stringify([buildPositionSourceKey(unit), unit.areaM2, id]);
}
