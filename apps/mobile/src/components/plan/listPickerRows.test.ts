import { buildTemplate } from "../../testing/workspace/builders";
import { listPickerRows } from "./listPickerRows";

function listRowIds(query: string) {
  return listPickerRows(buildTemplate().sections, query).map(({ id }) => id);
}

it("lists every item under its section for an empty query", () => {
  expect(listRowIds("")).toEqual([
    "surfaces",
    "walls",
    "ceiling",
    "openings",
    "windows",
  ]);
});

it("omits a section without a matching item", () => {
  expect(listRowIds("DRY")).toEqual(["surfaces", "ceiling"]);
});

it("matches the section's title", () => {
  expect(listRowIds("doors")).toEqual(["openings", "windows"]);
});
