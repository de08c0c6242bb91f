import { expect, it } from "vitest";
import { summarizeRoomGroups } from "./roomGroups.ts";
import { buildUnit } from "./testing/builders.ts";

it("gives a room group its unit count, lowest price and area range", () => {
  const units = [
    buildUnit({ rooms: 2, areaM2: 74, price: 9_000_000 }),
    buildUnit({ rooms: 2, areaM2: 61, price: 9_500_000 }),
  ];

  expect(summarizeRoomGroups(units)).toEqual([
    {
      roomGroup: 2,
      unitCount: 2,
      minPrice: 9_000_000,
      areaRange: { min: 61, max: 74 },
    },
  ]);
});

it("lists studios first and joins four rooms and more", () => {
  const units = [6, 4, 0].map((rooms) => buildUnit({ rooms }));

  expect(summarizeRoomGroups(units)).toMatchObject([
    { roomGroup: 0, unitCount: 1 },
    { roomGroup: 4, unitCount: 2 },
  ]);
});

it("summarizes units without rooms as one group", () => {
  const units = [buildUnit({ rooms: null }), buildUnit({ rooms: null })];

  expect(summarizeRoomGroups(units)).toMatchObject([
    { roomGroup: null, unitCount: 2 },
  ]);
});

it("leaves an area of 0 out of the range", () => {
  const units = [buildUnit({ areaM2: 0 }), buildUnit({ areaM2: 4 })];

  expect(summarizeRoomGroups(units)[0].areaRange).toEqual({ min: 4, max: 4 });
});

it("returns no summary without units", () => {
  expect(summarizeRoomGroups([])).toEqual([]);
});
