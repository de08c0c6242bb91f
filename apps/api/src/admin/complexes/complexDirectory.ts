import { complexes, type QueryExecutor } from "@novosel/database";
import { CommandError, InvalidValueError } from "../errors.ts";
import { type Cell, foldText, parseText } from "../values/text.ts";

export type StoredComplex = typeof complexes.$inferSelect;

/** Returns the same key for `ЖК «Сосновый берег»` and `сосновый берег`. */
export function buildComplexKey(name: string): string {
  return foldText(name)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim()
    .replace(/^(жк|жилой комплекс) /, "");
}

export function parseComplexName(cell: Cell): string {
  const name = parseText(cell);
  if (buildComplexKey(name) === "") {
    throw new InvalidValueError("expected a name with a letter or a digit");
  }
  return name;
}

export async function loadComplexesByKey(
  database: QueryExecutor,
): Promise<Map<string, StoredComplex>> {
  const rows = await database.select().from(complexes);
  return new Map(rows.map((row) => [buildComplexKey(row.name), row]));
}

export async function getComplex(
  database: QueryExecutor,
  name: string,
): Promise<StoredComplex> {
  const complexesByKey = await loadComplexesByKey(database);
  const complex = complexesByKey.get(buildComplexKey(name));
  if (!complex) throw new CommandError(`No complex is named "${name}"`);
  return complex;
}
