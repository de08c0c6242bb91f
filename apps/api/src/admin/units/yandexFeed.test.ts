import { readFile } from "node:fs/promises";
import { complexes } from "@novosel/database";
import { expect, it } from "vitest";
import { buildFeed, getUnits } from "../testing/inventory.ts";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const EXAMPLE_FEED_URL = new URL(
  "../../../../../docs/examples/feed.xml",
  import.meta.url,
);

const admin = setUpTestAdmin();

function importFeed(xml) {
  return admin.importFile("import-units", "feed.xml", xml, "--skip-media");
}

it("stores the unit of the example feed", async () => {
  await importFeed(await readFile(EXAMPLE_FEED_URL));

  expect(await getUnits(admin.database)).toMatchObject([
    {
      type: "apartment",
      rooms: 2,
      areaM2: 56.8,
      floor: 5,
      buildingFloorCount: 22,
      building: "2",
      unitNumber: "31",
      price: 15_400_000,
      completionQuarter: "2028-Q2",
      status: "available",
      characteristics: [{ label: "Площадь кухни", value: "12,5\u00a0м²" }],
    },
  ]);
});

it("stores the complex of the example feed", async () => {
  await importFeed(await readFile(EXAMPLE_FEED_URL));

  expect(await admin.database.select().from(complexes)).toMatchObject([
    {
      name: "Речной квартал",
      district: "Нагатинский Затон",
      address: "Москва, Речная улица, 4",
      salesPhone: "+7 495 000-00-02",
    },
  ]);
});

it.each([
  ["a studio", { rooms: undefined, studio: "+" }, { rooms: 0 }],
  [
    "a parking space",
    { category: "гараж", "garage-type": "машино-место" },
    { type: "parking" },
  ],
  ["commercial premises", { category: "commercial" }, { type: "commercial" }],
  [
    "a price per square metre",
    { price: "<value>200000</value><unit>кв. м</unit>" },
    { price: 11_360_000 },
  ],
  [
    "a price per square metre with kopecks",
    { price: "<value>227112.68</value><unit>кв. м</unit>" },
    { price: 12_900_000 },
  ],
  [
    "a sold unit with a currency and no price",
    { price: "<value/><currency>RUB</currency>", status: "SOLD" },
    { status: "sold" },
  ],
  [
    "a balcony marked with a plus",
    { balcony: "+" },
    { characteristics: [{ value: "Есть" }] },
  ],
  [
    "a discount",
    { discount: "<final-price>14000000</final-price>" },
    { price: 15_400_000, characteristics: [{ label: "Цена со скидкой" }] },
  ],
  [
    "a year without a quarter",
    { "built-year": 2028 },
    { completionQuarter: null },
  ],
  [
    "a building with a section",
    { "building-section": "Корпус 1, секция 3" },
    { building: "1", section: "3" },
  ],
  ["padded text and CDATA", { rooms: "\n <![CDATA[ 3 ]]>\n" }, { rooms: 3 }],
  [
    "character references",
    { "window-view": "&#1087;арк &amp; река" },
    { characteristics: [{ value: "парк & река" }] },
  ],
  ["the status BOOKED", { status: "BOOKED" }, { status: "reserved" }],
  ["the status UNAVAILABLE", { status: "UNAVAILABLE" }, { status: "reserved" }],
  ["the status SOLD", { status: "SOLD" }, { status: "sold" }],
])("reads %s", async (_description, offer, expectedUnit) => {
  await importFeed(buildFeed(offer));

  expect(await getUnits(admin.database)).toMatchObject([expectedUnit]);
});

it("matches elements by their local names", async () => {
  const xml = buildFeed({})
    .replace(/<(\/?)/g, "<$1y:")
    .replace(">", ' xmlns:y="urn:realty">');

  expect(await importFeed(xml)).toMatchObject({ created: 1 });
});

it.each([
  [{ type: "аренда" }, "rental"],
  [{ category: "дом" }, '"дом"'],
  [{ category: "гараж", "garage-type": "бокс" }, '"гараж"'],
  [{ "building-name": undefined }, "no complex"],
])("skips the offer %j with its reason", async (offer, reason) => {
  const report = await importFeed(buildFeed({}, offer));

  expect(report).toMatchObject({
    created: 1,
    skippedRows: [
      { line: 3, offer: "2", reason: expect.stringContaining(reason) },
    ],
  });
});

it.each([
  [{ price: "<value>90000</value><currency>USD</currency>" }, "price"],
  [{ price: "<value>90000</value><unit>сотка</unit>" }, "price/unit"],
  [{ area: "<value>7</value><unit>сотка</unit>" }, "area"],
  [{ "built-year": 2028, "ready-quarter": 5 }, "built-year, ready-quarter"],
  [{ id: "1" }, "internal-id"],
  [{ id: "" }, "internal-id"],
])("rejects the offer %j", async (offer, column) => {
  const report = await importFeed(buildFeed({}, offer));

  expect(report).toMatchObject({
    exitCode: 1,
    problems: [{ line: 3, column }],
  });
});

it("refuses a feed that is cut off after a complete offer", async () => {
  const report = await importFeed(buildFeed({}).replace("</realty-feed>", ""));

  expect(report.error).toContain("Invalid XML");
});

it("names another XML root as an unknown format", async () => {
  const report = await importFeed('<?xml version="1.0"?>\n<Ads><Ad/></Ads>');

  expect(report.error).toMatch(/Unknown format.*<Ads>/);
});

it("does not read a local file through an external entity", async () => {
  const secretPath = await admin.writeFile("secret.txt", "confidential");
  const doctype = `<!DOCTYPE realty-feed [<!ENTITY file SYSTEM "file://${secretPath}">]>`;

  const report = await importFeed(
    doctype + buildFeed({ renovation: "&file;" }),
  );

  expect(
    JSON.stringify([report, await getUnits(admin.database)]),
  ).not.toContain("confidential");
});
