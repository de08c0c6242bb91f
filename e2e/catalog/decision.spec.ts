import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { readFile } from "node:fs/promises";
import { expect, findApartments, test, updateUnit } from "./catalogDriver.ts";

test("Saved shows a price change and drops a sold unit with a notice", async ({
  page,
  database,
  catalog,
}) => {
  const [reducedUnit, soldUnit] = await findApartments(database);
  await catalog.openUnitList();
  await catalog.getSaveCheckbox(reducedUnit).click();
  await catalog.getSaveCheckbox(soldUnit).click();
  await updateUnit(database, reducedUnit.id, {
    price: reducedUnit.price - 150_000,
  });
  await updateUnit(database, soldUnit.id, { status: "sold" });

  await catalog.openTab("saved");

  await expect(
    catalog.getText("Down 150,000 ₽ since you saved it"),
  ).toBeVisible();
  await expect(page.getByRole("alert")).toContainText(
    `removed from Saved: Apartment ${soldUnit.unitNumber} (Brickworks Quarter)`,
  );
});

test("a cell of the filtered floor grid previews its unit and leads to it", async ({
  page,
  catalog,
}) => {
  await catalog.openComplex();
  await catalog.getButton(/^2 rooms/).click();
  await catalog.showFloorGrid();
  await catalog.getButton("Section: Section 1").click();
  await page.getByRole("radio", { name: "Section 2" }).click();
  const cells = page.getByTestId("floor-grid").getByRole("button");
  await expect(cells.filter({ hasNotText: "2 rooms" })).toHaveCount(0);

  await cells.filter({ hasText: "9.85M" }).first().click();
  await catalog.getButton("Open Apartment 93, 9,850,000").click();

  await expect(
    page.getByRole("heading", { name: "Apartment 93" }),
  ).toBeVisible();
});

test("a room count's row opens the filtered list, and its chip removes the filter", async ({
  database,
  catalog,
}) => {
  const apartments = await findApartments(database);
  const studios = apartments.filter(({ rooms }) => rooms === 0);
  await catalog.openComplex();

  await catalog
    .getButton(/^Studio/)
    .filter({ hasText: `from ${studios[0].price.toLocaleString("en")}` })
    .click();
  await expect(catalog.getText(`${studios.length} units`)).toBeVisible();

  await catalog.getButton("Remove filter: Studio").click();
  await expect(
    catalog.getText(new RegExp(`^${apartments.length} units$`)),
  ).toBeVisible();
});

test("Compare highlights tied best prices and can show only differences", async ({
  page,
  database,
  catalog,
}) => {
  const [firstUnit, secondUnit] = await findApartments(database);
  await updateUnit(database, firstUnit.id, { price: 2_000_000, areaM2: 20 });
  await updateUnit(database, secondUnit.id, { price: 3_000_000, areaM2: 30 });
  await catalog.openUnitList();
  await catalog.getCompareCheckbox(firstUnit).click();
  await catalog.getCompareCheckbox(secondUnit).click();

  await catalog.openTab("compare");
  await expect(catalog.getText("Best per m²")).toHaveCount(2);

  await page.getByRole("switch", { name: "Differences only" }).click();
  await expect(catalog.getText("District")).toBeHidden();
  await expect(catalog.getText("Total area")).toBeVisible();
});

test("the mortgage estimate remembers its inputs after an offline relaunch", async ({
  page,
  app,
  database,
  catalog,
}) => {
  const unitLink = `units/${DEMO_IDS.units.available}`;
  await updateUnit(database, DEMO_IDS.units.available, { price: 10_000_000 });
  await app.launch(unitLink);
  await page.getByLabel("Rate, % a year").fill("12");
  await expect(catalog.getText("88,087 ₽")).toBeVisible();

  await catalog.waitUntilCached(unitLink);
  await app.setAirplaneMode(true);
  await app.launch(unitLink);

  await expect(catalog.getText("88,087 ₽")).toBeVisible();
});

test("Call sales dials the complex's number", async ({
  page,
  app,
  catalog,
}) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Page.enable");
  await app.launch(`units/${DEMO_IDS.units.available}`);
  const requestedUrl = new Promise((resolve) =>
    devTools.once("Page.frameRequestedNavigation", ({ url }) => resolve(url)),
  );

  await catalog.getButton("Call sales").click();

  expect(await requestedUrl).toBe("tel:+74950002001");
});

test("a shared link opens its unit from a cold start, with the catalog behind it", async ({
  page,
  app,
  catalog,
}) => {
  await app.launch(`units/${DEMO_IDS.units.available}`);
  const download = page.waitForEvent("download");
  await catalog.getButton("Share this unit").click();
  const sharedText = await readFile(await (await download).path(), "utf8");

  await app.launch(sharedText.split("novosel://")[1]);
  await expect(
    page.getByRole("heading", { name: "Apartment 93" }),
  ).toBeVisible();

  await catalog.getButton("Back").click();
  await expect(catalog.getButton("Brickworks Quarter")).toBeVisible();
});

test("a link to a reserved unit says that it is unavailable", async ({
  app,
  catalog,
}) => {
  await app.launch(`units/${DEMO_IDS.units.reserved}`);

  await expect(catalog.getText("No longer available")).toBeVisible();
});
