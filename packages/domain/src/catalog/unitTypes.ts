import {
  type Complex,
  type Unit,
  UNIT_TYPES,
  type UnitType,
} from "../contract/index.ts";

/** Returns the types that have available units. Counts come from units once they are loaded. */
export function countUnitsByType(
  complex: Complex,
  units: readonly Unit[] | undefined,
): { type: UnitType; count: number }[] {
  return UNIT_TYPES.map((type) => ({
    type,
    count:
      units?.filter((unit) => unit.type === type).length ??
      complex.availableUnitCountByType[type],
  })).filter(({ count }) => count > 0);
}
