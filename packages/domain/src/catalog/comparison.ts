import type { Unit } from "../contract/index.ts";
import { calculatePricePerM2 } from "./price.ts";

export interface ComparisonRow {
  label: string;
  /** One per compared unit; null where the unit has no such value. */
  values: (string | null)[];
}

/** Returns the union of the units' characteristics, in order of first appearance. */
export function buildCharacteristicRows(
  units: readonly Unit[],
): ComparisonRow[] {
  const labels = new Set(
    units.flatMap((unit) => unit.characteristics.map(({ label }) => label)),
  );
  return [...labels].map((label) => ({
    label,
    values: units.map((unit) => getCharacteristicValue(unit, label)),
  }));
}

export function hasDifferentValues({ values }: ComparisonRow): boolean {
  return new Set(values).size > 1;
}

/** Returns the index of every unit that ties for the lowest price per m². Empty for a single unit. */
export function findBestPricePerM2Indexes(units: readonly Unit[]): number[] {
  if (units.length < 2) return [];
  const prices = units.map((unit) =>
    calculatePricePerM2(unit.price, unit.areaM2),
  );
  const lowestPrice = Math.min(...prices.filter((price) => price !== null));
  return prices.flatMap((price, index) =>
    price === lowestPrice ? [index] : [],
  );
}

function getCharacteristicValue(unit: Unit, label: string): string | null {
  const values = unit.characteristics
    .filter((characteristic) => characteristic.label === label)
    .map(({ value }) => value);
  return values.length === 0 ? null : values.join(", ");
}
