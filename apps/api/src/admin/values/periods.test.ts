import { describe, expect, it } from "vitest";
import { parseCompletionQuarter, parseMonth } from "./periods.ts";

describe("parseCompletionQuarter", () => {
  it.each([
    "2027-Q3",
    "2027q3",
    "Q3 2027",
    "Q3'27",
    "3Q2027",
    "3 кв. 2027",
    "3кв.27",
    "III квартал 2027 г.",
    "3-й квартал 2027 года",
    "2027, 3 кв.",
    "3rd quarter of 2027",
    "30.09.2027",
    "2027-07-01",
    "Сентябрь 2027",
    new Date("2027-09-30"),
  ])("reads %j", (cell) => {
    expect(parseCompletionQuarter(cell)).toBe("2027-Q3");
  });

  it("gives no quarter for a building that is described as ready", () => {
    expect(parseCompletionQuarter("Сдан")).toBeNull();
  });

  it.each([
    "2027-Q5",
    "2027",
    "3/2027",
    "01/07/2027",
    "Q3",
    "3-4 кв. 2027",
    "I-II кв. 2027",
  ])("rejects %j", (cell) => {
    expect(() => parseCompletionQuarter(cell)).toThrow("expected a quarter");
  });
});

describe("parseMonth", () => {
  it.each([
    "2027-02",
    "02.2027",
    "2/2027",
    "01.02.2027",
    "Февраль 2027",
    "February 2027",
    "Feb-27",
    "фев.27",
    new Date("2027-02-01"),
  ])("reads %j", (cell) => {
    expect(parseMonth(cell)).toBe("2027-02");
  });

  it.each(["2027-13", "February", "01/02/2027"])("rejects %j", (cell) => {
    expect(() => parseMonth(cell)).toThrow("expected a month");
  });
});
