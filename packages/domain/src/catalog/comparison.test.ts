import { describe, expect, it } from "vitest";
import {
  buildCharacteristicRows,
  findBestPricePerM2Indexes,
  hasDifferentValues,
} from "./comparison.ts";
import { buildUnit } from "./testing/builders.ts";

function buildUnitWithCharacteristics(...pairs) {
  return buildUnit({
    characteristics: pairs.map(([label, value]) => ({ label, value })),
  });
}

describe("buildCharacteristicRows", () => {
  it("returns the union, with null where a unit lacks a value", () => {
    const units = [
      buildUnitWithCharacteristics(["View", "Park"]),
      buildUnitWithCharacteristics(["Balcony", "Loggia"], ["View", "Street"]),
    ];

    expect(buildCharacteristicRows(units)).toEqual([
      { label: "View", values: ["Park", "Street"] },
      { label: "Balcony", values: [null, "Loggia"] },
    ]);
  });

  it("joins the values of a repeated label", () => {
    const unit = buildUnitWithCharacteristics(
      ["View", "Park"],
      ["View", "River"],
    );

    expect(buildCharacteristicRows([unit])[0].values).toEqual(["Park, River"]);
  });
});

it.each([
  [["a", "a"], false],
  [["a", "b"], true],
  [["a", null], true],
])("reports for the values %j a difference of %s", (values, isDifferent) => {
  expect(hasDifferentValues({ label: "View", values })).toBe(isDifferent);
});

describe("findBestPricePerM2Indexes", () => {
  it("returns every unit that ties after rounding", () => {
    const units = [5_000_000, 6_000_000, 5_000_010].map((price) =>
      buildUnit({ price, areaM2: 50 }),
    );

    expect(findBestPricePerM2Indexes(units)).toEqual([0, 2]);
  });

  it("never returns a unit with an area of 0", () => {
    const units = [buildUnit({ areaM2: 0 }), buildUnit()];

    expect(findBestPricePerM2Indexes(units)).toEqual([1]);
  });

  it("returns nothing for a single unit", () => {
    expect(findBestPricePerM2Indexes([buildUnit()])).toEqual([]);
  });
});
