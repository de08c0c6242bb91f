import { describe, expect, it } from "vitest";
import {
  buildFloorGrid,
  countGridColumns,
  groupUnitsByLocation,
} from "./floorGrid.ts";
import { buildUnit } from "./testing/builders.ts";

function listGridFloors(floors) {
  const units = floors.map((floor) => buildUnit({ floor }));
  return buildFloorGrid(units, 4).map((row) => row.floor);
}

describe("buildFloorGrid", () => {
  it("lists floors from the top, including empty ones in between", () => {
    expect(listGridFloors([2, 5])).toEqual([5, 4, 3, 2]);
  });

  it("has no floor 0 between a basement and the first floor", () => {
    expect(listGridFloors([-1, 1])).toEqual([1, -1]);
  });

  it("has a floor 0 when a unit is on it", () => {
    expect(listGridFloors([0, 1])).toEqual([1, 0]);
  });

  it("lists units without a floor last", () => {
    expect(listGridFloors([null, 3])).toEqual([3, null]);
  });

  it("adds no empty floors below a mistyped floor", () => {
    expect(listGridFloors([2, 2_000_000_000])).toEqual([2_000_000_000, 2]);
  });

  it("has no rows without units", () => {
    expect(listGridFloors([])).toEqual([]);
  });

  it("wraps a floor's units into rows, smallest first", () => {
    const units = [30, 10, 20].map((areaM2) => buildUnit({ areaM2 }));

    expect(buildFloorGrid(units, 2)).toMatchObject([
      { lineIndex: 0, units: [{ areaM2: 10 }, { areaM2: 20 }] },
      { lineIndex: 1, units: [{ areaM2: 30 }] },
    ]);
  });
});

it.each([
  [2, 4],
  [5, 5],
  [12, 12],
  [13, 9],
])(
  "gives a floor of %d units %d columns where 9 are visible",
  (unitCount, expectedColumnCount) => {
    const units = Array.from({ length: unitCount }, () => buildUnit());

    expect(countGridColumns(units, 9)).toBe(expectedColumnCount);
  },
);

it("groups units by building in natural order", () => {
  const units = ["10", "2", "10"].map((building) => buildUnit({ building }));

  expect(groupUnitsByLocation(units, "building")).toEqual([
    { name: "2", units: [units[1]] },
    { name: "10", units: [units[0], units[2]] },
  ]);
});
