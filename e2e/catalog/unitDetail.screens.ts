import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { expect, test } from "./catalogDriver.ts";

const { available, withoutPlan, withoutPhotos, zeroArea, sold } =
  DEMO_IDS.units;

test("unit detail", async ({ page, app, catalog, t, captureScreen }) => {
  await app.launch(`units/${available}`);
  await expect(catalog.getButton(t("catalog.unit.callSales"))).toBeVisible();
  await captureScreen("unit");

  await catalog.getButton(t("catalog.images.plan")).click();
  await captureScreen("unit-viewer");
  await catalog.getButton(t("common.close")).click();

  await catalog.getButton(t("catalog.compared.add")).click();
  await page
    .getByLabel(t("catalog.mortgage.fields.annualRatePercent"))
    .fill("12");
  await catalog
    .getText(t("catalog.mortgage.disclaimer"))
    .scrollIntoViewIfNeeded();
  await captureScreen("unit-mortgage");

  await page.getByLabel(t("catalog.mortgage.fields.termYears")).fill("0");
  await captureScreen("unit-mortgage-invalid");
});

test("units with missing data", async ({ app, catalog, t, captureScreen }) => {
  const unitIdByName = {
    "no-plan": withoutPlan,
    "no-photos": withoutPhotos,
    "zero-area": zeroArea,
  };
  for (const [name, unitId] of Object.entries(unitIdByName)) {
    await app.launch(`units/${unitId}`);
    await expect(catalog.getButton(t("catalog.unit.callSales"))).toBeVisible();
    await captureScreen(`unit-${name}`);
  }
});

test("an unavailable unit", async ({ app, catalog, t, captureScreen }) => {
  await app.launch(`units/${sold}`);
  await expect(catalog.getText(t("catalog.unit.unavailable"))).toBeVisible();
  await captureScreen("unit-unavailable");
});

test("unit detail without the API", async ({
  page,
  app,
  api,
  catalog,
  t,
  captureScreen,
}) => {
  await app.setAirplaneMode(true);
  await app.launch(`units/${available}`);
  await expect(
    page.getByRole("heading", { name: t("common.noConnection") }),
  ).toBeVisible();
  await captureScreen("unit-no-connection");

  api.setFaults({ latencyMs: 60_000 });
  await app.setAirplaneMode(false);
  await app.launch(`units/${available}`);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("unit-loading");

  api.setFaults({ latencyMs: 0 });
  await catalog.openUnitList();
  await catalog.waitUntilCached("/units?");
  await app.setAirplaneMode(true);
  await app.launch(`units/${available}`);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("unit-offline");
});
