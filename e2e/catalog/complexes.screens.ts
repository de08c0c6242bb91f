import { complexes, units } from "@novosel/database";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { eq } from "drizzle-orm";
import { expect, test } from "./catalogDriver.ts";

test("complexes and search", async ({
  page,
  app,
  catalog,
  t,
  captureScreen,
}) => {
  await app.launch();
  await expect(catalog.getButton("Brickworks Quarter")).toBeVisible();
  await captureScreen("complexes");

  await page.getByRole("radiogroup").scrollIntoViewIfNeeded();
  await captureScreen("complexes-footer");

  await page.getByRole("searchbox").fill("Seaside");
  await expect(catalog.getText(t("catalog.complexes.noMatch"))).toBeVisible();
  await captureScreen("complexes-no-result");
});

test("complexes without data", async ({
  page,
  app,
  api,
  catalog,
  t,
  captureScreen,
}) => {
  await app.setAirplaneMode(true);
  await app.launch();
  await expect(catalog.getText(t("common.noConnection"))).toBeVisible();
  await captureScreen("complexes-no-connection");

  api.setFaults({ refusalStatus: 500 });
  await app.setAirplaneMode(false);
  await expect(catalog.getText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("complexes-error");

  api.setFaults({ refusalStatus: null, latencyMs: 60_000 });
  await app.launch();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("complexes-loading");

  await catalog.openComplex();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("complex-loading");
});

test("complexes offline", async ({ page, app, catalog, t, captureScreen }) => {
  await app.launch();
  await expect(catalog.getButton("Brickworks Quarter")).toBeVisible();
  await catalog.waitUntilCached("/complexes");
  await app.setAirplaneMode(true);
  await app.launch();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("complexes-offline");

  await catalog.getButton("Brickworks Quarter").click();
  await expect(
    catalog.getText(t("catalog.complex.unitsOffline")),
  ).toBeVisible();
  await captureScreen("complex-offline");
});

test("complex detail", async ({ page, app, catalog, t, captureScreen }) => {
  await catalog.openComplex();
  await expect(catalog.getButton(t("format.studio"))).toBeAttached();
  await captureScreen("complex");

  await catalog
    .getButton(t("catalog.complex.readMore"))
    .or(page.getByRole("tab").first())
    .first()
    .click();
  await catalog
    .getButton(t("catalog.unit.largestRoomGroup"))
    .scrollIntoViewIfNeeded();
  await captureScreen("complex-scrolled");

  await app.launch(`complexes/${DEMO_IDS.units.sold}`);
  await expect(catalog.getText(t("errors.complex_not_found"))).toBeVisible();
  await captureScreen("complex-not-found");
});

test("a complex with no photo and no available unit", async ({
  app,
  database,
  catalog,
  t,
  captureScreen,
}) => {
  const { brickworks } = DEMO_IDS.complexes;
  await database
    .update(complexes)
    .set({ photoMediaIds: [] })
    .where(eq(complexes.id, brickworks));
  await database
    .update(units)
    .set({ status: "sold" })
    .where(eq(units.complexId, brickworks));

  await app.launch();
  await expect(catalog.getButton("Brickworks Quarter")).toBeVisible();
  await captureScreen("complexes-sold-out");

  await catalog.getButton("Brickworks Quarter").click();
  await expect(catalog.getText(t("catalog.complex.noUnitsHelp"))).toBeVisible();
  await captureScreen("complex-sold-out");
});
