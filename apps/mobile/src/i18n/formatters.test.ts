import { createI18n } from "./createI18n";
import { getFormatters } from "./formatters";

const english = getFormatters(createI18n("en"));
const russian = getFormatters(createI18n("ru"));

function replaceNoBreakSpaces(text: string) {
  return text.replaceAll("\u00a0", " ");
}

it.each([
  [english.formatPrice(9_850_000), "9,850,000 ₽"],
  [russian.formatPrice(9_850_000), "9 850 000 ₽"],
  [english.formatShortPrice(10_354_000), "10.35M ₽"],
  [russian.formatShortPrice(520_000), "520 тыс. ₽"],
  [english.formatArea(61), "61.0 m²"],
  [russian.formatArea(58.35), "58,35 м²"],
  [english.formatMonth("2027-01"), "January 2027"],
  [russian.formatMonth("2027-01"), "Январь 2027"],
])("formats %s for its language", (formatted, expected) => {
  expect(replaceNoBreakSpaces(formatted)).toBe(expected);
});

it("shows a dash as the price per m² of a unit without area", () => {
  expect(english.formatPricePerM2({ price: 100, areaM2: 0 })).toBe("—");
});

it("marks a past completion quarter as ready", () => {
  expect(replaceNoBreakSpaces(english.formatCompletion("2021-Q3"))).toBe(
    "Ready · Q3 2021",
  );
});

it("adds no prefix to a building name that contains a word", () => {
  expect(russian.formatBuilding("Корпус 2")).toBe("Корпус 2");
});

it("omits the missing parts of a unit's location", () => {
  expect(
    english.formatUnitLocation({ building: "1", section: "", floor: -1 }),
  ).toBe("Building 1 · Floor -1");
});

it("explains an error code that this version does not know", () => {
  expect(english.formatErrorCode("added_later")).toContain("update the app");
});
