import type { Locator } from "@playwright/test";
import { expect, findApartments, test } from "./catalogDriver.ts";

function parseNumber(text: string | undefined): number {
  return Number(text?.replaceAll(",", ""));
}

/** Scrolls through the whole list and returns what each row shows, from top to bottom. */
async function readRows(list: Locator) {
  const labels = await list.evaluate(async (scrollView) => {
    const labelByOffset = new Map<number, string>();
    for (
      let top = 0;
      top < scrollView.scrollHeight;
      top += scrollView.clientHeight / 2
    ) {
      scrollView.scrollTop = top;
      await new Promise((resolve) =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      );
      const frame = scrollView.getBoundingClientRect();
      for (const row of scrollView.querySelectorAll("[role=button]")) {
        const box = row.getBoundingClientRect();
        if (box.bottom > frame.top && box.top < frame.bottom)
          labelByOffset.set(
            Math.round(box.top + scrollView.scrollTop),
            row.ariaLabel ?? "",
          );
      }
    }
    const rows = [...labelByOffset].sort(([left], [right]) => left - right);
    return [...new Set(rows.map(([, label]) => label))];
  });

  return labels.map((label) => ({
    unitNumber: /^Apartment (\S+)/.exec(label)?.[1],
    price: parseNumber(/([\d,]+)\s₽ /.exec(label)?.[1]),
    pricePerM2: parseNumber(/([\d,]+)\s₽\/m²/.exec(label)?.[1]),
    areaM2: parseNumber(/([\d.]+)\sm²/.exec(label)?.[1]),
  }));
}

test("filtering by rooms and price lists exactly the matching available units", async ({
  app,
  database,
  catalog,
}) => {
  const apartments = await findApartments(database);
  const matches = apartments.filter(
    ({ rooms, price }) => rooms === 2 && price <= 10_000_000,
  );
  await app.launch();
  await catalog.getButton("Brickworks Quarter").click();
  await catalog.showUnits();

  await catalog.openFilters();
  await catalog.toggleRoomFilter(2);
  await catalog.getRangeInput("price", "max").fill("10 000 000");
  await catalog.applyFilters();

  await expect(catalog.getText(`${matches.length} units`)).toBeVisible();
  expect(await readRows(catalog.unitList)).toMatchObject(
    matches.map(({ unitNumber, price }) => ({ unitNumber, price })),
  );
});

test("a catalog viewed once shows the same complexes and units offline, with the banner", async ({
  page,
  app,
  catalog,
}) => {
  const banner = catalog.getText(/^Offline, data as of /);
  const complexCards = catalog.getButton(/units available/);
  await app.launch();
  await expect(complexCards.first()).toBeVisible();
  const onlineCards = await complexCards.allInnerTexts();
  await catalog.getButton("Brickworks Quarter").click();
  await catalog.showUnits("commercial");
  const onlineRows = await catalog.unitRows.allInnerTexts();
  await catalog.waitUntilCached("/units?");

  await app.setAirplaneMode(true);
  await app.launch();

  await expect(banner).toBeVisible();
  await expect(complexCards).toHaveText(onlineCards, { useInnerText: true });
  await catalog.getButton("Brickworks Quarter").click();
  await catalog.showUnits("commercial");
  await expect(page.getByRole("alert")).toContainText("Offline, data as of");
  await expect(catalog.unitRows).toHaveText(onlineRows, { useInnerText: true });
});

test("a first launch without a connection shows the empty state with Retry", async ({
  app,
  catalog,
}) => {
  await app.setAirplaneMode(true);

  await app.launch();

  await expect(catalog.getText("No connection")).toBeVisible();
  await expect(catalog.getButton("Retry")).toBeVisible();
});

test("sorting by area descending orders the rows, each with its rounded price per m²", async ({
  database,
  catalog,
}) => {
  const apartments = await findApartments(database);
  await catalog.openUnitList();

  await catalog.selectSort("Area: largest first");

  const rows = await readRows(catalog.unitList);
  expect(rows.map(({ areaM2 }) => areaM2)).toEqual(
    apartments.map(({ areaM2 }) => areaM2).sort((left, right) => right - left),
  );
  expect(rows.map(({ pricePerM2 }) => pricePerM2)).toEqual(
    rows.map(({ price, areaM2 }) => Math.round(price / areaM2)),
  );
});

test("ticking a fifth unit shows the limit and leaves the compare set unchanged", async ({
  database,
  catalog,
}) => {
  const apartments = await findApartments(database);
  const comparedUnits = apartments.slice(0, 4);
  await catalog.openUnitList();
  for (const unit of comparedUnits)
    await catalog.getCompareCheckbox(unit).click();

  await catalog.getCompareCheckbox(apartments[4]).click();

  await expect(catalog.getText("Maximum 4 units")).toBeVisible();
  await catalog.openTab("compare");
  await expect(catalog.getText(/^Apartment \d+$/)).toHaveText(
    comparedUnits.map(({ unitNumber }) => `Apartment ${unitNumber}`),
  );
});

test("filters and scroll position survive going back from a unit", async ({
  database,
  catalog,
}) => {
  const unit = (await findApartments(database)).filter(
    ({ rooms }) => rooms === 2,
  )[40];
  const row = catalog.unitRows.and(
    catalog.getButton(
      `Apartment ${unit.unitNumber} · ${unit.price.toLocaleString("en")}`,
    ),
  );
  await catalog.openComplex();
  await catalog.getButton(/^2 rooms/).click();
  await expect(catalog.unitRows.first()).toBeVisible();
  await catalog.scrollUnitList(5900);
  await expect(row).toBeInViewport();
  const rowBox = await row.boundingBox();
  await row.click();
  await expect(catalog.getButton("Add to compare")).toBeVisible();

  await catalog.getButton("Back").click();

  await expect(catalog.getButton("Remove filter: 2 rooms")).toBeVisible();
  await expect.poll(() => row.boundingBox()).toEqual(rowBox);
});

test("a new sort order starts at the top of the list", async ({
  database,
  catalog,
}) => {
  const mostExpensiveUnit = (await findApartments(database)).at(-1)!;
  await catalog.openUnitList();
  await catalog.scrollUnitList(3000);

  await catalog.selectSort("Price: highest first");

  await expect(catalog.getCompareCheckbox(mostExpensiveUnit)).toBeInViewport();
});
