import { describe, expect, it } from "vitest";
import { parseArea, parseRoubles } from "./numbers.ts";

describe("parseRoubles", () => {
  it.each([
    "6790000",
    "6 790 000",
    "6\u00a0790\u202f000,00",
    "6,790,000.00",
    "6.790.000",
    "6 790 000 ₽",
    "6790000р.",
    "6 790 000 руб.",
    "RUB 6,790,000",
    "6789999,50",
    6790000.2,
  ])("reads %j", (cell) => {
    expect(parseRoubles(cell)).toBe(6_790_000);
  });

  it("reads a single separator before three digits as thousands", () => {
    expect(parseRoubles("520,000")).toBe(520_000);
  });

  it.each([
    "on request",
    "$90,000",
    "90000 USD",
    "6,79 млн",
    "-5",
    "67 90",
    "₽",
  ])("rejects %j", (cell) => {
    expect(() => parseRoubles(cell)).toThrow("expected an amount in roubles");
  });

  it("rejects exponent notation, which may have lost digits", () => {
    expect(() => parseRoubles("1,34E+07")).toThrow("exponent notation");
  });
});

describe("parseArea", () => {
  it.each([
    "58.35",
    "58,35",
    "58,35 м²",
    "58.35 кв. м",
    "58.35 sq. m",
    "5.835E+01",
    58.349,
  ])("reads %j", (cell) => {
    expect(parseArea(cell)).toBe(58.35);
  });

  it.each(["1,234", "1.234"])("rejects the ambiguous %j", (cell) => {
    expect(() => parseArea(cell)).toThrow("thousands or decimals");
  });

  it("names the cause when the spreadsheet turned the value into a date", () => {
    expect(() => parseArea(new Date("2027-07-24"))).toThrow("stored a date");
  });
});
