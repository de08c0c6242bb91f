import { describe, expect, it } from "vitest";
import { calculatePricePerM2 } from "./price.ts";

describe("calculatePricePerM2", () => {
  it("rounds to whole roubles", () => {
    expect(calculatePricePerM2(9_850_000, 61)).toBe(161_475);
  });

  it("rounds up an exact half that float division places below the half", () => {
    expect(calculatePricePerM2(33, 4.4)).toBe(8);
  });

  it("returns null for an area of 0", () => {
    expect(calculatePricePerM2(500_000, 0)).toBeNull();
  });
});
