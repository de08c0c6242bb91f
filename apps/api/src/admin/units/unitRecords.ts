import type { UnitType } from "@novosel/domain";
import { buildComplexKey } from "../complexes/complexDirectory.ts";
import type { ColumnValues } from "../input/columns.ts";
import { DuplicateDetector } from "../input/duplicateDetector.ts";
import { iterateValidRows } from "../input/inputRow.ts";
import type { UNIT_COLUMNS, UnitRow } from "./unitColumns.ts";
import { buildIdSourceKey, buildPositionSourceKey } from "./unitIdentity.ts";

/** A lower price is a placeholder, or is given in thousands or millions. */
const MIN_PRICE = 10_000;
/** Catches "12 900" in thousands, which passes MIN_PRICE, and most prices per square metre. */
const MIN_PRICE_PER_M2 = 5000;

type UnitValues = ColumnValues<typeof UNIT_COLUMNS>;

/** A row that passed the checks across its columns. */
export interface UnitRecord {
  row: UnitRow;
  values: UnitValues;
  type: UnitType;
  complexKey: string;
  sourceKey: string;
}

export function buildUnitRecords(rows: UnitRow[]): UnitRecord[] {
  const records: UnitRecord[] = [];
  const duplicates = new DuplicateDetector();
  for (const [row, values] of iterateValidRows(rows)) {
    const type = resolveType(row, values);
    validateValues(row, values);
    if (!type || !row.isValid) continue;

    const sourceKey = values.id
      ? buildIdSourceKey(values.id)
      : buildPositionSourceKey({ ...values, type });
    const keyColumn = values.id ? "id" : "unitNumber";
    if (duplicates.rejectDuplicate(row, keyColumn, sourceKey)) continue;

    const complexKey = buildComplexKey(values.complex);
    records.push({ row, values, type, complexKey, sourceKey });
  }
  return records;
}

/** A price list without a type column lists apartments, as its room counts show. */
function resolveType(row: UnitRow, values: UnitValues): UnitType | null {
  if (values.type) return values.type;
  if (values.type === undefined && typeof values.rooms === "number") {
    return "apartment";
  }
  row.reject("type", "a value is required");
  return null;
}

function validateValues(row: UnitRow, values: UnitValues): void {
  if (values.id === null) row.reject("id", "a value is required");
  if (values.id === undefined && !values.unitNumber) {
    row.reject("unitNumber", "a value is required when there is no id column");
  }
  if (values.status === null) row.reject("status", "a value is required");

  const isForSale = (values.status ?? "available") === "available";
  const minPrice = Math.max(
    MIN_PRICE,
    Math.round(MIN_PRICE_PER_M2 * values.areaM2),
  );
  if (!values.price && isForSale) {
    row.reject("price", "an available unit needs a price");
  } else if (values.price && values.price < minPrice) {
    row.reject(
      "price",
      `expected the total price, at least ${minPrice} roubles for this area, and not thousands, millions or the price per square metre`,
    );
  }
}
