import type { InspectionDetail, ItemState } from "@novosel/domain";
import {
  buildInspectionDetail,
  buildInspectionUnit,
} from "../workspace/builders";

type StatesByItemId = Partial<
  Record<"walls" | "ceiling" | "windows", ItemState>
>;

export const ALL_ITEMS_OK = {
  walls: "ok",
  ceiling: "ok",
  windows: "ok",
} as const;

export function buildStartedInspection(
  states: StatesByItemId,
  overrides: Partial<InspectionDetail> = {},
) {
  return buildInspectionDetail({
    status: "in_progress",
    startedAt: "2027-01-11T08:00:00.000Z",
    itemResults: Object.entries(states).map(([itemId, state]) => ({
      itemId,
      state,
    })),
    ...overrides,
  });
}

export function buildCompletedInspection(
  overrides: Partial<InspectionDetail> = {},
) {
  return buildStartedInspection(ALL_ITEMS_OK, {
    status: "completed",
    completedAt: "2027-01-11T12:00:00.000Z",
    responsibleId: "head-1",
    responsibleName: "Mikhail Gromov",
    ...overrides,
  });
}

/** The id and unit of one more inspection, to use as overrides. */
export function identifyUnit(unitNumber: number) {
  return {
    id: `inspection-${unitNumber}`,
    unit: buildInspectionUnit({ unitNumber: String(unitNumber) }),
  };
}
