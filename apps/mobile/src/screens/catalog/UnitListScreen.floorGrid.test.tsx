import { screen } from "@testing-library/react-native";
import {
  buildUnits,
  listUnitNumbers,
  openUnit,
  openUnitList,
  pullToRefresh,
  renderUnitList,
  typeText,
} from "../../testing/catalog/catalogActions";
import { relaunchApp } from "../../testing/renderApp";
import { pressButton, pressControl } from "../../testing/userActions";

const UNITS = buildUnits(
  { floor: 2 },
  { floor: 4, rooms: 0 },
  { floor: 2, section: "2" },
  { floor: 2, building: "2" },
);

async function renderFloorGrid(units = UNITS) {
  const testBed = await renderUnitList(units);
  await pressControl("radio", "Floor grid");
  return testBed;
}

async function applyMinPrice(text: string) {
  await pressButton("Filters");
  await typeText("Price, ₽: Min", text);
  await pressButton(/^Apply/);
}

it("shows the first section from its top floor down", async () => {
  await renderFloorGrid();

  expect(listUnitNumbers("floor-grid")).toEqual([2, 1]);
});

it("gives a cell its rooms and short price", async () => {
  await renderFloorGrid(buildUnits({ price: 9_850_000 }));

  expect(
    screen.getByRole("button", { name: /^Apartment 1/ }),
  ).toHaveTextContent("2 rooms9.85M ₽");
});

it("marks a floor that has no available unit", async () => {
  await renderFloorGrid();

  expect(screen.getByText("Nothing available on this floor")).toBeVisible();
});

it.each([
  ["Section", [3]],
  ["Building", [4]],
])("switches to another %s", async (field, expectedNumbers) => {
  await renderFloorGrid();
  await pressButton(`${field}: ${field} 1`);

  await pressControl("radio", `${field} 2 · 1 unit`);

  expect(listUnitNumbers("floor-grid")).toEqual(expectedNumbers);
});

it("moves to a building that has a match for the filters", async () => {
  await renderFloorGrid();

  await applyMinPrice("4000000");

  expect(listUnitNumbers("floor-grid")).toEqual([4]);
});

it("says when no unit matches the filters", async () => {
  await renderFloorGrid();

  await applyMinPrice("5000000");

  expect(screen.getByText("No units match")).toBeVisible();
});

it("leads from a cell through its preview to the unit", async () => {
  await renderFloorGrid();
  await openUnit(1);

  await pressButton(/^Open Apartment 1, 1,000,000/);

  expect(
    await screen.findByRole("heading", { name: "Apartment 1" }),
  ).toBeVisible();
});

it("opens the unit on a second tap of its cell", async () => {
  await renderFloorGrid();
  await openUnit(1);

  await openUnit(1);

  expect(
    await screen.findByRole("heading", { name: "Apartment 1" }),
  ).toBeVisible();
});

it("mounts only the floors near the viewport of a 40-floor building", async () => {
  const floors = Array.from({ length: 40 }, (_, index) => ({
    floor: index + 1,
  }));

  await renderFloorGrid(buildUnits(...floors));

  expect(listUnitNumbers("floor-grid")[0]).toBe(40);
  expect(listUnitNumbers("floor-grid")).not.toContain(1);
});

it("works offline", async () => {
  const { http, device } = await renderUnitList(UNITS);
  http.isOffline = true;
  await relaunchApp(device);
  await openUnitList();

  await pressControl("radio", "Floor grid");

  expect(listUnitNumbers("floor-grid")).toEqual([2, 1]);
});

it("keeps its cells when a refresh meets a server error", async () => {
  const { http, unitListPath } = await renderFloorGrid();
  http.setError(unitListPath, 500, "internal_error");

  await pullToRefresh();

  await screen.findByText(/^Offline, data as of /);
  expect(listUnitNumbers("floor-grid")).toEqual([2, 1]);
});
