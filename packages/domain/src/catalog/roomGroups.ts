import type { Unit } from "../contract/index.ts";

/** 0 is a studio, and 4 is four rooms or more. */
export const ROOM_GROUPS = [0, 1, 2, 3, 4] as const;
export type RoomGroup = (typeof ROOM_GROUPS)[number];

export const LARGEST_ROOM_GROUP = 4;

export function getRoomGroup(rooms: number | null): RoomGroup | null {
  return rooms === null ? null : (ROOM_GROUPS[rooms] ?? LARGEST_ROOM_GROUP);
}

export interface RoomGroupSummary {
  /** Null when the summary covers units that have no room count. */
  roomGroup: RoomGroup | null;
  unitCount: number;
  minPrice: number;
  /** Null when no unit has a known area. */
  areaRange: { min: number; max: number } | null;
}

/** Returns a summary per room group that has units. If no unit has rooms, one summary covers all. */
export function summarizeRoomGroups(
  units: readonly Unit[],
): RoomGroupSummary[] {
  const hasRooms = units.some((unit) => unit.rooms !== null);
  return (hasRooms ? ROOM_GROUPS : [null]).flatMap((roomGroup) => {
    const groupUnits = units.filter(
      (unit) => getRoomGroup(unit.rooms) === roomGroup,
    );
    return groupUnits.length === 0
      ? []
      : [summarizeUnits(roomGroup, groupUnits)];
  });
}

function summarizeUnits(
  roomGroup: RoomGroup | null,
  units: readonly Unit[],
): RoomGroupSummary {
  const areas = units.map((unit) => unit.areaM2).filter((area) => area > 0);
  return {
    roomGroup,
    unitCount: units.length,
    minPrice: Math.min(...units.map((unit) => unit.price)),
    areaRange:
      areas.length === 0
        ? null
        : { min: Math.min(...areas), max: Math.max(...areas) },
  };
}
