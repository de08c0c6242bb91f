import { expect, it } from "vitest";
import { createFilterForm, parseFilterForm } from "./filterForm.ts";
import { EMPTY_FILTERS } from "./filters.ts";

function parseFields(fields) {
  return parseFilterForm({
    ...createFilterForm(EMPTY_FILTERS, String),
    ...fields,
  });
}

it("parses a blank form as no filters", () => {
  expect(parseFields({}).filters).toEqual(EMPTY_FILTERS);
});

it.each(["en-GB", "ru-RU"])("reads back filters formatted for %s", (locale) => {
  const filters = {
    roomGroups: [2],
    price: { min: 500_000, max: 14_000_000 },
    area: { min: 61.5, max: 1200 },
    floor: { min: -2, max: 0 },
    completion: { min: "2027-Q1", max: null },
  };

  const form = createFilterForm(filters, (price) =>
    price.toLocaleString(locale),
  );

  expect(parseFilterForm(form).filters).toEqual(filters);
});

it("accepts a minimum that equals the maximum", () => {
  const { filters } = parseFields({ floor: { min: "5", max: "5" } });

  expect(filters.floor).toEqual({ min: 5, max: 5 });
});

it.each([
  ["area", "80", "60", "min", "minAboveMax"],
  ["floor", "-1", "-2", "min", "minAboveMax"],
  ["completion", "2028-Q1", "2027-Q4", "min", "minAboveMax"],
  ["price", "", "ten", "max", "notNumber"],
  ["area", "-5", "", "min", "negative"],
  ["floor", "", "2,5", "max", "notInteger"],
])("rejects %s from %j to %j", (name, min, max, bound, reason) => {
  expect(parseFields({ [name]: { min, max } })).toMatchObject({
    filters: null,
    errors: { [name]: { bound, reason } },
  });
});
