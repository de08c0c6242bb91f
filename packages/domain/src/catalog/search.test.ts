import { expect, it } from "vitest";
import { searchComplexes } from "./search.ts";

const NAMES = [
  "ЖК «Зелёный берег»",
  "Семеновский парк",
  "Riverline Towers",
  "АвиаDом",
];

function searchNames(query: string) {
  const complexes = NAMES.map((name) => ({ name }));
  return searchComplexes(complexes, query).map(({ name }) => name);
}

it.each([
  ["letter case", "RIVERline", "Riverline Towers"],
  ["ё in the name", "зеленый", "ЖК «Зелёный берег»"],
  ["Ё in the query", "СЕМЁНОВСКИЙ", "Семеновский парк"],
  ["a decomposed ё", "зеле\u0308ный", "ЖК «Зелёный берег»"],
  ["the kind of quotation marks", 'жк "зелёный', "ЖК «Зелёный берег»"],
  ["a Latin letter in a Cyrillic name", "авиадом", "АвиаDом"],
  ["word order and extra spaces", "  towers   river ", "Riverline Towers"],
])("ignores %s", (_, query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it("returns every complex for a blank query", () => {
  expect(searchNames(" ")).toEqual(NAMES);
});

it("requires every word to match", () => {
  expect(searchNames("riverline парк")).toEqual([]);
});
