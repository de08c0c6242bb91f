import type { Unit } from "../contract/index.ts";
import { getRoomGroup, type RoomGroup } from "./roomGroups.ts";

/** Inclusive. A null bound is open. */
export interface FilterRange<Value> {
  min: Value | null;
  max: Value | null;
}

export interface UnitFilters {
  roomGroups: readonly RoomGroup[];
  price: FilterRange<number>;
  area: FilterRange<number>;
  floor: FilterRange<number>;
  /** "YYYY-Qn" values. */
  completion: FilterRange<string>;
}

export type FilterName = keyof UnitFilters;

const OPEN_RANGE = { min: null, max: null };

export const EMPTY_FILTERS: UnitFilters = {
  roomGroups: [],
  price: OPEN_RANGE,
  area: OPEN_RANGE,
  floor: OPEN_RANGE,
  completion: OPEN_RANGE,
};

const FILTER_NAMES = Object.keys(EMPTY_FILTERS) as FilterName[];

/** Keeps the order of units. A unit without a value never matches a filter on that value. */
export function filterUnits(
  units: readonly Unit[],
  filters: UnitFilters,
): Unit[] {
  return units.filter(
    (unit) =>
      isInRoomGroups(unit.rooms, filters.roomGroups) &&
      isInRange(unit.price, filters.price) &&
      isInRange(unit.areaM2, filters.area) &&
      isInRange(unit.floor, filters.floor) &&
      isInRange(unit.completionQuarter, filters.completion),
  );
}

export function listActiveFilters(filters: UnitFilters): FilterName[] {
  return FILTER_NAMES.filter((name) =>
    name === "roomGroups"
      ? filters.roomGroups.length > 0
      : !isOpenRange(filters[name]),
  );
}

export function clearFilter(
  filters: UnitFilters,
  name: FilterName,
): UnitFilters {
  return { ...filters, [name]: EMPTY_FILTERS[name] };
}

/** Returns the distinct completion quarters of units, earliest first. */
export function listCompletionQuarters(units: readonly Unit[]): string[] {
  const quarters = new Set(units.map((unit) => unit.completionQuarter));
  return [...quarters].filter((quarter) => quarter !== null).sort();
}

function isOpenRange({ min, max }: FilterRange<unknown>): boolean {
  return min === null && max === null;
}

function isInRoomGroups(
  rooms: number | null,
  roomGroups: readonly RoomGroup[],
): boolean {
  if (roomGroups.length === 0) return true;
  const roomGroup = getRoomGroup(rooms);
  return roomGroup !== null && roomGroups.includes(roomGroup);
}

function isInRange<Value extends number | string>(
  value: Value | null,
  range: FilterRange<Value>,
): boolean {
  if (value === null) return isOpenRange(range);
  return (
    (range.min === null || value >= range.min) &&
    (range.max === null || value <= range.max)
  );
}
