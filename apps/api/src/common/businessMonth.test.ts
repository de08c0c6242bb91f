import { expect, it } from "vitest";
import { getBusinessMonth, getMonthRange } from "./businessMonth.ts";

it("takes the month from the business time zone, not from UTC", () => {
  const date = new Date("2026-12-31T21:30:00Z");

  expect(getBusinessMonth(date, "Europe/Moscow")).toBe("2027-01");
});

it("follows a daylight saving change within the month", () => {
  expect(getMonthRange("2026-03", "Europe/Berlin")).toEqual({
    start: new Date("2026-02-28T23:00:00Z"),
    end: new Date("2026-03-31T22:00:00Z"),
  });
});
