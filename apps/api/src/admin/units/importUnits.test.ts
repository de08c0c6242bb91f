import { catalogVersion, complexes } from "@novosel/database";
import { expect, it } from "vitest";
import { buildPriceList, getUnits } from "../testing/inventory.ts";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const admin = setUpTestAdmin();

function importUnits(rows, ...options) {
  return admin.importCsv("import-units", buildPriceList(...rows), ...options);
}

it("stores the values of a Russian price list", async () => {
  await admin.importCsv("import-units", [
    "ЖК;Корпус;Секция;№;Тип;Комнат;Площадь, м2;Этаж;Цена, руб.;Срок сдачи;Статус;Отделка;Характеристики",
    "Роща;1;2;14;Квартира;Студия;24,70;2/18;6 790 000 ₽;III кв. 2027;Бронь;Чистовая;Окна: во двор",
  ]);

  expect(await getUnits(admin.database)).toMatchObject([
    {
      building: "1",
      section: "2",
      unitNumber: "14",
      type: "apartment",
      rooms: 0,
      areaM2: 24.7,
      floor: 2,
      buildingFloorCount: 18,
      price: 6_790_000,
      completionQuarter: "2027-Q3",
      status: "reserved",
      characteristics: [
        { label: "Отделка", value: "Чистовая" },
        { label: "Окна", value: "во двор" },
      ],
    },
  ]);
});

it("prints the counts", async () => {
  await importUnits([{}, {}, {}]);
  const lines = buildPriceList({}, { price: 13_000_000 }, { number: 4 });
  const filePath = await admin.writeFile("units.csv", lines.join("\n"));

  const { output } = await admin.run(["import-units", filePath]);

  expect(output).toBe(
    "Imported: 1 created, 1 updated, 1 unchanged, 1 unlisted, 0 skipped\n",
  );
});

it("changes nothing on a second run", async () => {
  const getState = async () => [
    await getUnits(admin.database),
    await admin.database.select().from(complexes),
    await admin.database.select().from(catalogVersion),
  ];
  const rows = [
    { finish: "Чистовая", address: "Аллея 1" },
    { address: "Аллея 2" },
  ];
  await importUnits(rows);
  const expectedState = await getState();

  await importUnits(rows);

  expect(await getState()).toEqual(expectedState);
});

it("keeps a unit's id when its price and the spelling of its position change", async () => {
  await importUnits([{ number: "007" }]);
  const [{ id }] = await getUnits(admin.database);

  await importUnits([
    {
      complex: "ЖК «ЛИПОВАЯ РОЩА»",
      building: "Корпус 1",
      number: "7",
      price: 13_000_000,
    },
  ]);

  expect(await getUnits(admin.database)).toMatchObject([
    { id, price: 13_000_000 },
  ]);
});

it("reports an unknown column and does not store it", async () => {
  const report = await importUnits([{ buyer: "Петров" }]);

  expect(report.ignoredColumns).toEqual(["buyer"]);
  expect(JSON.stringify(await getUnits(admin.database))).not.toContain(
    "Петров",
  );
});

it("writes nothing when a row is invalid", async () => {
  const report = await importUnits([{}, { price: "on request" }]);

  expect(report).toMatchObject({
    exitCode: 1,
    problems: [{ line: 3, column: "price", value: "on request" }],
  });
  expect(await admin.database.$count(complexes)).toBe(0);
});

it.each([
  ["a duplicate", { number: 1 }, "number"],
  ["no number", { number: "" }, "number"],
  ["no type", { type: "" }, "type"],
  ["a blank status", { status: "" }, "status"],
  ["an available unit without a price", { price: "" }, "price"],
  ["a price in millions", { price: "12.9" }, "price"],
  ["a price in thousands", { price: "12 900" }, "price"],
  ["a price per square metre", { price: "227 000" }, "price"],
  ["a building that Excel saved as a date", { building: "01.фев" }, "building"],
])("rejects %s", async (_description, row, column) => {
  const report = await importUnits([{}, row]);

  expect(report.problems).toMatchObject([{ line: 3, column }]);
});

it("does not take a price per square metre for the price", async () => {
  const report = await importUnits([{ price: undefined, "price m2": 250_000 }]);

  expect(report.error).toContain('Missing column "price"');
});

it("does not take a row counter for the unit's number", async () => {
  const report = await importUnits([
    { number: undefined, "№": 1, Квартира: 214 },
  ]);

  expect(report.error).toContain("Ambiguous header");
});

it("keeps the last price of a sold unit that is listed without one", async () => {
  await importUnits([{ price: 9_000_000 }]);

  await importUnits([{ price: "", status: "sold" }]);

  expect(await getUnits(admin.database)).toMatchObject([
    { status: "sold", price: 9_000_000 },
  ]);
});

it("takes rows with rooms for apartments when there is no type column", async () => {
  await importUnits([{ type: undefined }]);

  expect(await getUnits(admin.database)).toMatchObject([{ type: "apartment" }]);
});

it("does not take a parking space with 0 rooms for a studio", async () => {
  await importUnits([{ type: "parking", rooms: 0 }]);

  expect(await getUnits(admin.database)).toMatchObject([{ rooms: null }]);
});

it("keeps a sold unit sold when the file has no status column", async () => {
  await importUnits([{ status: "sold" }]);

  await importUnits([{ status: undefined }]);

  expect(await getUnits(admin.database)).toMatchObject([{ status: "sold" }]);
});

it("warns that an ignored column may hold the statuses", async () => {
  const report = await importUnits([{ status: undefined, state: "sold" }]);

  expect(report.warnings).toEqual([
    expect.stringContaining("no status column"),
  ]);
});

it("warns about a blank building among filled ones", async () => {
  const report = await importUnits([{}, { building: "" }]);

  expect(report.warnings).toEqual([expect.stringContaining("line 3")]);
});

it("reports the counts of a dry run without writing", async () => {
  const report = await importUnits([{}, {}], "--dry-run");

  expect(report).toMatchObject({ exitCode: 0, created: 2, dryRun: true });
  expect(await admin.database.$count(complexes)).toBe(0);
});

it("creates each unit once when two imports run at once", async () => {
  const filePath = await admin.writeFile(
    "units.csv",
    buildPriceList({}, {}).join("\n"),
  );

  const results = await Promise.all(
    [1, 2].map(() => admin.run(["import-units", filePath])),
  );

  expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  expect(await getUnits(admin.database)).toHaveLength(2);
});
