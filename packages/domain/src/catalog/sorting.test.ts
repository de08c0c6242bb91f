import { describe, expect, it } from "vitest";
import { sortUnits } from "./sorting.ts";
import { buildUnit } from "./testing/builders.ts";

function sortIds(units, field, direction) {
  return sortUnits(units, { field, direction }).map((unit) => unit.id);
}

it.each([
  ["price", "ascending", ["a", "c", "b"]],
  ["price", "descending", ["b", "c", "a"]],
  ["area", "ascending", ["a", "b", "c"]],
  ["area", "descending", ["c", "b", "a"]],
  ["pricePerM2", "ascending", ["c", "a", "b"]],
  ["pricePerM2", "descending", ["b", "a", "c"]],
])("sorts by %s, %s", (field, direction, expectedIds) => {
  const units = [
    buildUnit({ id: "b", price: 9000, areaM2: 30 }),
    buildUnit({ id: "a", price: 4000, areaM2: 20 }),
    buildUnit({ id: "c", price: 5000, areaM2: 100 }),
  ];

  expect(sortIds(units, field, direction)).toEqual(expectedIds);
});

describe.each(["ascending", "descending"])("%s", (direction) => {
  it("breaks ties by ascending price, then id", () => {
    const units = [
      buildUnit({ id: "a", price: 2 }),
      buildUnit({ id: "c", price: 1 }),
      buildUnit({ id: "b", price: 1 }),
    ];

    expect(sortIds(units, "area", direction)).toEqual(["b", "c", "a"]);
  });

  it("puts units without a price per m² last", () => {
    const units = [
      buildUnit({ id: "a", areaM2: 0, price: 2 }),
      buildUnit({ id: "b", areaM2: 0, price: 1 }),
      buildUnit({ id: "c" }),
    ];

    expect(sortIds(units, "pricePerM2", direction)).toEqual(["c", "b", "a"]);
  });
});
