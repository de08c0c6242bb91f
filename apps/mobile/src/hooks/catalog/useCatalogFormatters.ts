import { LARGEST_ROOM_GROUP, type RoomGroup, type Unit } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { getFormatters, joinDetails } from "../../i18n/formatters";

/** The app's formatters, and the phrases that only the catalog uses. */
export function useCatalogFormatters() {
  const { t, i18n } = useTranslation();
  const formatters = getFormatters(i18n);

  /** "Studio" or "2 rooms" */
  function formatRooms(rooms: number): string {
    return rooms === 0
      ? t("format.studio")
      : t("catalog.unit.roomCount", { count: rooms });
  }

  /** Like formatRooms, but the largest group gives "4+ rooms". */
  function formatRoomGroup(roomGroup: RoomGroup): string {
    return roomGroup === LARGEST_ROOM_GROUP
      ? t("catalog.unit.largestRoomGroup")
      : formatRooms(roomGroup);
  }

  /** "Studio", "2" or "4+" */
  function formatShortRoomGroup(roomGroup: RoomGroup): string {
    if (roomGroup === 0) return t("format.studio");
    return roomGroup === LARGEST_ROOM_GROUP
      ? `${roomGroup}+`
      : String(roomGroup);
  }

  /** "7 of 12", for use under the label "Floor". */
  function formatFloorValue({
    floor,
    buildingFloorCount,
  }: Unit): string | null {
    if (floor === null) return null;
    return buildingFloorCount === null || floor < 1
      ? String(floor)
      : t("catalog.unit.floorOfCount", {
          floor,
          floorCount: buildingFloorCount,
        });
  }

  /** "2-room apartment · 61.0 m²", or without rooms "Parking space P-12 · 14.0 m²" */
  function formatUnitSummary(unit: Unit): string {
    return joinDetails(
      unit.rooms === null
        ? formatters.formatUnitTitle(unit)
        : formatters.formatUnitKind(unit),
      unit.type !== "apartment" &&
        unit.rooms !== null &&
        formatRooms(unit.rooms),
      unit.areaM2 > 0 && formatters.formatArea(unit.areaM2),
    );
  }

  /** "Apartment 93, 9,850,000 ₽". The price tells apart units that have no number. */
  function formatUnitName(unit: Unit): string {
    return `${formatters.formatUnitTitle(unit)}, ${formatters.formatPrice(unit.price)}`;
  }

  /** "−150,000 ₽" */
  function formatPriceChange(difference: number): string {
    return `${difference < 0 ? "−" : "+"}${formatters.formatPrice(Math.abs(difference))}`;
  }

  /** "from 5,150,000 ₽" */
  function formatFromPrice(price: number): string {
    return `${t("catalog.from")} ${formatters.formatPrice(price)}`;
  }

  return {
    ...formatters,
    formatPriceChange,
    formatFromPrice,
    formatRooms,
    formatRoomGroup,
    formatShortRoomGroup,
    formatFloorValue,
    formatUnitSummary,
    formatUnitName,
  };
}
