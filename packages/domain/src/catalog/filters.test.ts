import { describe, expect, it } from "vitest";
import {
  clearFilter,
  EMPTY_FILTERS,
  filterUnits,
  listActiveFilters,
  listCompletionQuarters,
} from "./filters.ts";
import { buildUnit } from "./testing/builders.ts";

/** Builds a unit per value of field, and returns the values of those that match. */
function filterValues(field, values, filters) {
  const units = values.map((value) => buildUnit({ [field]: value }));
  return filterUnits(units, { ...EMPTY_FILTERS, ...filters }).map(
    (unit) => unit[field],
  );
}

describe("filterUnits", () => {
  it("keeps units with missing values while no filter is set", () => {
    const unit = buildUnit({
      rooms: null,
      floor: null,
      completionQuarter: null,
    });

    expect(filterUnits([unit], EMPTY_FILTERS)).toEqual([unit]);
  });

  it("matches any of the selected room groups", () => {
    const rooms = filterValues("rooms", [0, 1, 4, 6], { roomGroups: [0, 4] });

    expect(rooms).toEqual([0, 4, 6]);
  });

  it("does not count a unit without rooms as a studio", () => {
    expect(filterValues("rooms", [null, 0], { roomGroups: [0] })).toEqual([0]);
  });

  it("includes both bounds of a price range", () => {
    const price = { min: 2, max: 3 };

    expect(filterValues("price", [1, 2, 3, 4], { price })).toEqual([2, 3]);
  });

  it("compares fractional areas", () => {
    const area = { min: 61.5, max: null };

    expect(filterValues("areaM2", [61.49, 61.5], { area })).toEqual([61.5]);
  });

  it("treats a bound of 0 as set", () => {
    const floor = { min: null, max: 0 };

    expect(filterValues("floor", [-1, 1, null], { floor })).toEqual([-1]);
  });

  it("compares quarters across years", () => {
    const quarters = ["2027-Q3", "2027-Q4", "2028-Q1", "2028-Q2", null];
    const completion = { min: "2027-Q4", max: "2028-Q1" };

    expect(filterValues("completionQuarter", quarters, { completion })).toEqual(
      ["2027-Q4", "2028-Q1"],
    );
  });

  it("requires every filter to match", () => {
    const filters = { roomGroups: [3], price: { min: null, max: 5 } };

    expect(filterValues("price", [1], filters)).toEqual([]);
  });
});

describe("active filters", () => {
  const filters = {
    ...EMPTY_FILTERS,
    roomGroups: [2],
    floor: { min: 0, max: null },
  };

  it("lists the filters that are set", () => {
    expect(listActiveFilters(filters)).toEqual(["roomGroups", "floor"]);
  });

  it("clears one filter and keeps the others", () => {
    expect(listActiveFilters(clearFilter(filters, "floor"))).toEqual([
      "roomGroups",
    ]);
  });
});

it("lists distinct completion quarters, earliest first", () => {
  const units = ["2028-Q1", null, "2027-Q4", "2028-Q1"].map(
    (completionQuarter) => buildUnit({ completionQuarter }),
  );

  expect(listCompletionQuarters(units)).toEqual(["2027-Q4", "2028-Q1"]);
});
