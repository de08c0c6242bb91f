import type { UnitType } from "@novosel/domain";
import { buildComplexKey } from "../complexes/complexDirectory.ts";
import { foldText } from "../values/text.ts";

/** A unit's position, in the normalised form in which positions are compared. */
export interface UnitPosition {
  complexKey: string;
  building: string;
  section: string;
  type: UnitType;
  unitNumber: string;
}

export interface PositionValues {
  complex?: string;
  building?: string | null;
  section?: string | null;
  type?: UnitType | null;
  unitNumber?: string | null;
}

/** A missing value is undefined in the result, and matches every unit in `matchesPosition`. */
export function normalizePosition(
  values: PositionValues,
): Partial<UnitPosition> {
  return {
    complexKey: values.complex && buildComplexKey(values.complex),
    building: normalizeIdentifier(values.building),
    section: normalizeIdentifier(values.section),
    type: values.type ?? undefined,
    unitNumber: normalizeIdentifier(values.unitNumber),
  };
}

export function matchesPosition(
  position: Partial<UnitPosition>,
  pattern: Partial<UnitPosition>,
): boolean {
  return (Object.keys(pattern) as (keyof UnitPosition)[]).every(
    (key) => pattern[key] === undefined || pattern[key] === position[key],
  );
}

/** Stored in units.sourceKey, so a change of either format needs a migration. */
export function buildIdSourceKey(id: string): string {
  return `id:${id}`;
}

export function buildPositionSourceKey(values: PositionValues): string {
  const { complexKey, building, section, type, unitNumber } =
    normalizePosition(values);
  const parts = [complexKey, building, section, type, unitNumber];
  return `position:${JSON.stringify(parts)}`;
}

/** Spreadsheets drop leading zeros and editors replace hyphens, so neither identifies a unit. */
function normalizeIdentifier(identifier?: string | null): string | undefined {
  if (!identifier) return undefined;
  return foldText(identifier)
    .replace(/\p{Pd}/gu, "-")
    .replace(/^0+(?=\d)/, "");
}
