import type { Unit } from "../contract/index.ts";
import { sortUnits } from "./sorting.ts";

/** A larger gap comes from a mistyped floor, and gets no rows. */
const MAX_EMPTY_FLOOR_COUNT = 100;

const MAX_SINGLE_ROW_UNIT_COUNT = 12;
/** Keeps the cells of a sparse section from stretching across the screen. */
const MIN_COLUMN_COUNT = 4;

export interface UnitGroup {
  name: string;
  units: Unit[];
}

export interface FloorGridRow {
  /** Null for the units whose floor is unknown. */
  floor: number | null;
  /** 0 for a floor's first row. A floor with more units than columns continues in further rows. */
  lineIndex: number;
  /** Empty for a floor without units. */
  units: Unit[];
}

/** Groups units by their building or section, in natural order: "2" comes before "10". */
export function groupUnitsByLocation(
  units: readonly Unit[],
  field: "building" | "section",
): UnitGroup[] {
  return [...groupUnits(units, (unit) => unit[field])]
    .map(([name, groupedUnits]) => ({ name, units: groupedUnits }))
    .sort((left, right) =>
      left.name.localeCompare(right.name, "ru", { numeric: true }),
    );
}

/**
 * Returns enough columns for every floor to be one row. Where a floor has too many units for
 * that, as a car park does, rows wrap at visibleColumnCount instead.
 */
export function countGridColumns(
  units: readonly Unit[],
  visibleColumnCount: number,
): number {
  const floorGroups = [...groupUnits(units, (unit) => unit.floor).values()];
  const columnCount = Math.max(
    Math.min(visibleColumnCount, MIN_COLUMN_COUNT),
    ...floorGroups.map((group) => group.length),
  );
  return columnCount > MAX_SINGLE_ROW_UNIT_COUNT
    ? visibleColumnCount
    : columnCount;
}

/** Lays out one section from its highest floor that has a unit down to its lowest, smallest unit first. */
export function buildFloorGrid(
  units: readonly Unit[],
  columnCount: number,
): FloorGridRow[] {
  const unitsByFloor = groupUnits(
    sortUnits(units, { field: "area", direction: "ascending" }),
    (unit) => unit.floor,
  );
  return listFloors([...unitsByFloor.keys()]).flatMap((floor) => {
    const floorUnits = unitsByFloor.get(floor) ?? [];
    const lineCount = Math.max(1, Math.ceil(floorUnits.length / columnCount));
    return Array.from({ length: lineCount }, (_, lineIndex) => ({
      floor,
      lineIndex,
      units: floorUnits.slice(
        lineIndex * columnCount,
        (lineIndex + 1) * columnCount,
      ),
    }));
  });
}

function listFloors(occupiedFloors: (number | null)[]): (number | null)[] {
  const floors = occupiedFloors
    .filter((floor) => floor !== null)
    .sort((left, right) => right - left)
    .flatMap((floor, index, sortedFloors) => [
      floor,
      ...listFloorsBetween(floor, sortedFloors[index + 1] ?? floor),
    ]);
  return occupiedFloors.includes(null) ? [...floors, null] : floors;
}

/** Omits floor 0: Russian buildings number their floors -1, 1, 2. */
function listFloorsBetween(upperFloor: number, lowerFloor: number): number[] {
  const floorCount = upperFloor - lowerFloor - 1;
  if (floorCount > MAX_EMPTY_FLOOR_COUNT) return [];
  return Array.from(
    { length: floorCount },
    (_, index) => upperFloor - 1 - index,
  ).filter((floor) => floor !== 0);
}

function groupUnits<Key>(
  units: readonly Unit[],
  getKey: (unit: Unit) => Key,
): Map<Key, Unit[]> {
  const unitsByKey = new Map<Key, Unit[]>();
  for (const unit of units) {
    const key = getKey(unit);
    const group = unitsByKey.get(key);
    if (group) group.push(unit);
    else unitsByKey.set(key, [unit]);
  }
  return unitsByKey;
}
