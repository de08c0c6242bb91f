import { expect, it } from "vitest";
import { addMonths } from "./month.ts";

it.each([
  ["2027-03", -1, "2027-02"],
  ["2027-01", -1, "2026-12"],
  ["2026-12", 1, "2027-01"],
])("moves %s by %i month to %s", (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});
