import { complexes } from "@novosel/database";
import { expect, it } from "vitest";
import { buildFeed } from "../testing/inventory.ts";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const TWO_IDS_WITH_ONE_NAME = buildFeed(
  { "yandex-building-id": 11 },
  { "yandex-building-id": 22 },
);

const admin = setUpTestAdmin();

function importFeed(xml, ...options) {
  return admin.importFile("import-units", "feed.xml", xml, ...options);
}

it("puts offers with one yandex-building-id into one complex", async () => {
  const names = [undefined, "Речной квартал", "Речной кв-л"];

  const report = await importFeed(
    buildFeed(
      ...names.map((name) => ({
        "building-name": name,
        "yandex-building-id": 55,
      })),
    ),
  );

  expect(report.created).toBe(3);
  expect(await admin.database.$count(complexes)).toBe(1);
});

it("refuses two yandex-building-id values with one name", async () => {
  const report = await importFeed(TWO_IDS_WITH_ONE_NAME);

  expect(report.error).toMatch(/"11", and "22" on line 3.*--complex-name/);
});

it.each([
  ["keeps them apart", "22=Речной квартал, Казань", 2],
  ["merges them", "22=Речной квартал", 1],
])("%s with --complex-name %s", async (_description, option, expectedCount) => {
  const report = await importFeed(
    TWO_IDS_WITH_ONE_NAME,
    "--complex-name",
    option,
  );

  expect(report.created).toBe(2);
  expect(await admin.database.$count(complexes)).toBe(expectedCount);
});

it("ignores the yandex-building-id of a skipped offer", async () => {
  const report = await importFeed(
    buildFeed(
      { "yandex-building-id": 11 },
      { "yandex-building-id": 22, type: "аренда" },
    ),
  );

  expect(report).toMatchObject({ created: 1, skipped: 1 });
});
