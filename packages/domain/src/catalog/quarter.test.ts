import { expect, it } from "vitest";
import { getQuarterOfDate, isPastQuarter, parseQuarter } from "./quarter.ts";

it("splits a quarter into its year and number", () => {
  expect(parseQuarter("2027-Q3")).toEqual({ year: 2027, quarter: 3 });
});

it.each([
  ["2027-01-01T00:00", "2027-Q1"],
  ["2027-03-31T23:59", "2027-Q1"],
  ["2027-04-01T00:00", "2027-Q2"],
  ["2027-12-31T23:59", "2027-Q4"],
])("places the local time %s in %s", (localTime, expectedQuarter) => {
  expect(getQuarterOfDate(new Date(localTime))).toBe(expectedQuarter);
});

it.each([
  ["2026-Q4", true],
  ["2027-Q1", false],
])("reports %s in March 2027 as past: %s", (quarter, isPast) => {
  expect(isPastQuarter(quarter, new Date("2027-03-31T12:00"))).toBe(isPast);
});
