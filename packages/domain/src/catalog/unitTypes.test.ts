import { expect, it } from "vitest";
import { buildComplex, buildUnit } from "./testing/builders.ts";
import { countUnitsByType } from "./unitTypes.ts";

it("takes the complex's counts until its units are loaded", () => {
  expect(countUnitsByType(buildComplex(), undefined)).toEqual([
    { type: "apartment", count: 1 },
  ]);
});

it("counts the loaded units and omits types that have none", () => {
  const units = ["hotel", "parking", "hotel"].map((type) =>
    buildUnit({ type }),
  );

  expect(countUnitsByType(buildComplex(), units)).toEqual([
    { type: "parking", count: 1 },
    { type: "hotel", count: 2 },
  ]);
});
