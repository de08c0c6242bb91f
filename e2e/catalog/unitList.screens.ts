import { UNIT_TYPES } from "@novosel/domain";
import { expect, findApartments, test } from "./catalogDriver.ts";

test("each unit type", async ({ catalog, t, captureScreen }) => {
  await catalog.openComplex("riverline");
  for (const unitType of UNIT_TYPES) {
    await catalog.showUnits(unitType);
    await captureScreen(`units-${unitType}`);
    await catalog.getButton(t("common.back")).click();
  }
});

test("filters and sorting", async ({ page, catalog, t, captureScreen }) => {
  await catalog.openUnitList();
  await catalog.openSortMenu();
  await captureScreen("units-sort-menu");
  await catalog.getButton(t("common.close")).click();

  await catalog.openFilters();
  await catalog.toggleRoomFilter(2);
  await catalog.toggleRoomFilter(3);
  await catalog.getRangeInput("price", "max").fill("14000000");
  await catalog.getRangeInput("floor", "min").fill("5");
  await captureScreen("filters");

  await catalog.getRangeInput("floor", "max").fill("2");
  await page.getByRole("alert").scrollIntoViewIfNeeded();
  await captureScreen("filters-invalid-range");

  await catalog.getRangeInput("floor", "max").fill("10");
  await catalog.applyFilters();
  await captureScreen("units-filtered");

  await catalog.openFilters();
  await catalog.getRangeInput("price", "max").fill("1000000");
  await catalog.applyFilters();
  await captureScreen("units-no-match");
});

test("compare limit", async ({ database, catalog, captureScreen }) => {
  const apartments = await findApartments(database);
  await catalog.openUnitList();
  for (const unit of apartments.slice(0, 5))
    await catalog.getCompareCheckbox(unit).click();
  await captureScreen("units-compare-limit");
});

test("floor grid", async ({ page, catalog, captureScreen }) => {
  await catalog.openUnitList();
  await catalog.showFloorGrid();
  await page.getByTestId("floor-grid").getByRole("button").nth(1).click();
  await captureScreen("floor-grid");

  await catalog.openUnitList("brickworks", "parking");
  await catalog.showFloorGrid();
  await captureScreen("floor-grid-parking");
});

test("unit list without the API", async ({
  page,
  app,
  api,
  catalog,
  t,
  captureScreen,
}) => {
  await catalog.openUnitList("pinewood");
  await captureScreen("units-ready");
  await app.setAirplaneMode(true);
  await catalog.openUnitList("pinewood");
  await expect(
    catalog.getText(t("catalog.list.pricesMayHaveChanged")),
  ).toBeVisible();
  await captureScreen("units-offline");

  await catalog.openComplex("meadow");
  await catalog.getShowUnitsButton().click();
  await expect(catalog.getText(t("common.noConnection"))).toBeVisible();
  await captureScreen("units-no-connection");

  api.setFaults({ latencyMs: 60_000 });
  await app.setAirplaneMode(false);
  await catalog.openComplex("meadow");
  await catalog.getShowUnitsButton().click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("units-loading");
});
