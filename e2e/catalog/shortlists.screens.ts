import { expect, findApartments, test, updateUnit } from "./catalogDriver.ts";

const LISTS = [
  { listName: "compared", tab: "compare" },
  { listName: "saved", tab: "saved" },
] as const;

for (const { listName, tab } of LISTS) {
  test(tab, async ({ page, app, database, catalog, captureScreen }) => {
    const apartments = await findApartments(database);
    const units = [2, 1, 3, 0].flatMap(
      (rooms) => apartments.find((unit) => unit.rooms === rooms) ?? [],
    );
    await app.launch();
    await catalog.openTab(tab);
    await captureScreen(`${tab}-0-units`);

    for (const [index, unit] of units.entries()) {
      await catalog.addUnit(listName, unit.id);
      await catalog.openTab(tab);
      await captureScreen(`${tab}-${index + 1}-units`);
    }

    for (const [index, unit] of units.entries()) {
      const priceChange = index === 1 ? 120_000 : -150_000;
      await updateUnit(
        database,
        unit.id,
        index === 0 ? { status: "sold" } : { price: unit.price + priceChange },
      );
    }
    await app.launch();
    await catalog.openTab(tab);
    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreen(`${tab}-changed`);

    await page.getByRole("alert").getByRole("button").click();
    await app.setAirplaneMode(true);
    await app.launch();
    await catalog.openTab(tab);
    await expect(page.getByRole("alert").last()).toBeVisible();
    await captureScreen(`${tab}-offline`);
  });
}
