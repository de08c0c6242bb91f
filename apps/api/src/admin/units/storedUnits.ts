import { complexes, type QueryExecutor, units } from "@novosel/database";
import { eq, getTableColumns, type SQL } from "drizzle-orm";

export type StoredUnit = typeof units.$inferSelect & {
  /** The complex's name. */
  complex: string;
};

export function loadStoredUnits(
  database: QueryExecutor,
  condition?: SQL,
): Promise<StoredUnit[]> {
  return database
    .select({ ...getTableColumns(units), complex: complexes.name })
    .from(units)
    .innerJoin(complexes, eq(complexes.id, units.complexId))
    .where(condition);
}
