import type { Unit } from "../contract/index.ts";
import { calculatePricePerM2 } from "./price.ts";

const SORT_KEY_READERS = {
  price: (unit: Unit) => unit.price,
  area: (unit: Unit) => unit.areaM2,
  pricePerM2: (unit: Unit) => calculatePricePerM2(unit.price, unit.areaM2),
};

export interface UnitSort {
  field: keyof typeof SORT_KEY_READERS;
  direction: "ascending" | "descending";
}

export const DEFAULT_UNIT_SORT: UnitSort = {
  field: "price",
  direction: "ascending",
};

export const UNIT_SORTS: readonly UnitSort[] = [
  DEFAULT_UNIT_SORT,
  { field: "price", direction: "descending" },
  { field: "area", direction: "ascending" },
  { field: "area", direction: "descending" },
  { field: "pricePerM2", direction: "ascending" },
  { field: "pricePerM2", direction: "descending" },
];

/** In both directions, ties sort by ascending price, then id, and units without the value come last. */
export function sortUnits(
  units: readonly Unit[],
  { field, direction }: UnitSort,
): Unit[] {
  const sign = direction === "ascending" ? 1 : -1;
  return units
    .map((unit) => {
      const value = SORT_KEY_READERS[field](unit);
      return { unit, key: value === null ? Number.MAX_VALUE : sign * value };
    })
    .sort(
      (left, right) =>
        left.key - right.key ||
        left.unit.price - right.unit.price ||
        (left.unit.id < right.unit.id ? -1 : 1),
    )
    .map(({ unit }) => unit);
}
