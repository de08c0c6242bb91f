import type { Unit } from "@novosel/domain";
import type { TFunction } from "i18next";

/** Feeds give either a bare code ("2", "1А") or a full name ("Корпус 2"), which needs no prefix. */
const CONTAINS_WORD = /[a-zа-яё]{4}/i;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

export function createUnitFormatters(t: TFunction) {
  /** "Apartment 142" */
  function formatUnitTitle({
    type,
    unitNumber,
  }: Pick<Unit, "type" | "unitNumber">): string {
    const typeName = t(`format.unitType.${type}`);
    return unitNumber === null ? typeName : `${typeName} ${unitNumber}`;
  }

  /** "2-room apartment", "Studio" or "Parking space" */
  function formatUnitKind({
    type,
    rooms,
  }: Pick<Unit, "type" | "rooms">): string {
    if (type !== "apartment" || rooms === null)
      return t(`format.unitType.${type}`);
    return rooms === 0
      ? t("format.studio")
      : t("format.apartmentWithRooms", { rooms });
  }

  /** "Building 1"; empty when name is. */
  function formatBuilding(name: string): string {
    return name === "" || CONTAINS_WORD.test(name)
      ? name
      : t("format.building", { name });
  }

  /** "Section 3"; empty when name is. */
  function formatSection(name: string): string {
    return name === "" || CONTAINS_WORD.test(name)
      ? name
      : t("format.section", { name });
  }

  /** "Floor 7 of 12", or "Floor 7" without floorCount or below ground; empty when floor is null. */
  function formatFloor(
    floor: number | null,
    floorCount: number | null = null,
  ): string {
    if (floor === null) return "";
    if (floorCount === null || floor < 1) return t("format.floor", { floor });
    return t("format.floorOfCount", { floor, floorCount });
  }

  /** "Building 1 · Section 3 · Floor 11" */
  function formatUnitLocation(
    unit: Pick<Unit, "building" | "section" | "floor">,
  ): string {
    return joinDetails(
      formatBuilding(unit.building),
      formatSection(unit.section),
      formatFloor(unit.floor),
    );
  }

  return {
    formatUnitTitle,
    formatUnitKind,
    formatBuilding,
    formatSection,
    formatFloor,
    formatUnitLocation,
  };
}
