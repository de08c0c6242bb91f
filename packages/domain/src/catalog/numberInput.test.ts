import { describe, expect, it } from "vitest";
import { parseNumberInput, parsePriceInput } from "./numberInput.ts";

describe("parseNumberInput", () => {
  it.each([
    ["10 000 000", 10_000_000],
    ["10\u00a0000\u202f000", 10_000_000],
    ["61,5", 61.5],
    ["61,500", 61.5],
    ["61.5", 61.5],
    ["61,", 61],
    [",5", 0.5],
    ["-2", -2],
    ["−2", -2],
  ])("reads %j as %d", (text, expectedValue) => {
    expect(parseNumberInput(text)).toBe(expectedValue);
  });

  it("returns null for blank text", () => {
    expect(parseNumberInput("  ")).toBeNull();
  });

  it.each(["abc", "-", "1,2,3", "1e6", "0x10", "Infinity", "5-"])(
    "returns NaN for %j",
    (text) => {
      expect(parseNumberInput(text)).toBeNaN();
    },
  );
});

describe("parsePriceInput", () => {
  it.each([
    ["14,000,000", 14_000_000],
    ["500,000", 500_000],
    ["14,000,00", 1_400_000],
    ["9 850 000,50", 9_850_000.5],
  ])("reads %j as %d", (text, expectedValue) => {
    expect(parsePriceInput(text)).toBe(expectedValue);
  });
});
