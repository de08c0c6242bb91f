import type { FilterRange, UnitFilters } from "./filters.ts";
import { parseNumberInput, parsePriceInput } from "./numberInput.ts";

export const RANGE_BOUNDS = ["min", "max"] as const;
export type RangeBound = (typeof RANGE_BOUNDS)[number];

export const NUMBER_FILTER_NAMES = ["price", "area", "floor"] as const;
export type NumberFilterName = (typeof NUMBER_FILTER_NAMES)[number];

export type RangeInput = Record<RangeBound, string>;

/** The filters while they are edited: numbers are still the text that the buyer typed. */
export type FilterForm = Pick<UnitFilters, "roomGroups" | "completion"> &
  Record<NumberFilterName, RangeInput>;

export interface RangeInputError {
  bound: RangeBound;
  reason: "notNumber" | "negative" | "notInteger" | "minAboveMax";
}

export interface ParsedFilterForm {
  /** Null while any range has an error. */
  filters: UnitFilters | null;
  errors: Record<NumberFilterName | "completion", RangeInputError | null>;
}

export function createFilterForm(
  filters: UnitFilters,
  formatPrice: (price: number) => string,
): FilterForm {
  return {
    ...filters,
    price: formatRange(filters.price, formatPrice),
    area: formatRange(filters.area, String),
    floor: formatRange(filters.floor, String),
  };
}

export function parseFilterForm(form: FilterForm): ParsedFilterForm {
  const filters = {
    ...form,
    price: parseRange(form.price, parsePriceInput),
    area: parseRange(form.area, parseNumberInput),
    floor: parseRange(form.floor, parseNumberInput),
  };
  const errors = {
    price: findNumberRangeError("price", filters.price),
    area: findNumberRangeError("area", filters.area),
    floor: findNumberRangeError("floor", filters.floor),
    completion: findOrderError(filters.completion),
  };
  const isValid = Object.values(errors).every((error) => error === null);
  return { filters: isValid ? filters : null, errors };
}

function formatRange(
  { min, max }: FilterRange<number>,
  formatValue: (value: number) => string,
): RangeInput {
  return {
    min: min === null ? "" : formatValue(min),
    max: max === null ? "" : formatValue(max),
  };
}

function parseRange(
  { min, max }: RangeInput,
  parseText: (text: string) => number | null,
): FilterRange<number> {
  return { min: parseText(min), max: parseText(max) };
}

function findNumberRangeError(
  name: NumberFilterName,
  range: FilterRange<number>,
): RangeInputError | null {
  for (const bound of RANGE_BOUNDS) {
    const value = range[bound];
    if (value === null) continue;
    if (!Number.isFinite(value)) return { bound, reason: "notNumber" };
    if (name !== "floor" && value < 0) return { bound, reason: "negative" };
    if (name === "floor" && !Number.isInteger(value))
      return { bound, reason: "notInteger" };
  }
  return findOrderError(range);
}

function findOrderError<Value extends number | string>({
  min,
  max,
}: FilterRange<Value>): RangeInputError | null {
  return min !== null && max !== null && min > max
    ? { bound: "min", reason: "minAboveMax" }
    : null;
}
