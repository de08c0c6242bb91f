import { insertComplex, insertUnit } from "@novosel/database/testing";
import { expect, it } from "vitest";
import { buildPriceList, getUnits } from "../testing/inventory.ts";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const admin = setUpTestAdmin();

it("lists the units of one complex", async () => {
  const complex = await insertComplex(admin.database, { name: "Роща" });
  const unit = await insertUnit(admin.database, { complexId: complex.id });
  await insertUnit(admin.database);

  const { output } = await admin.run([
    "list-units",
    "--complex",
    "роща",
    "--json",
  ]);

  expect(JSON.parse(output)).toMatchObject([{ id: unit.id, complex: "Роща" }]);
});

it("sets the status of a unit by its id", async () => {
  const unit = await insertUnit(admin.database);

  await admin.run(["set-unit-status", unit.id, "sold"]);

  expect(await getUnits(admin.database)).toMatchObject([{ status: "sold" }]);
});

it("sets the status of a unit by its id in the import file", async () => {
  await admin.importCsv("import-units", buildPriceList({ id: "A-7" }));

  await admin.run(["set-unit-status", "A-7", "reserved"]);

  expect(await getUnits(admin.database)).toMatchObject([
    { status: "reserved" },
  ]);
});

it("refuses an id that two sources use", async () => {
  await insertUnit(admin.database, { sourceName: "a", sourceKey: "id:7" });
  await insertUnit(admin.database, { sourceName: "b", sourceKey: "id:7" });

  const { errorOutput } = await admin.run(["set-unit-status", "7", "sold"]);

  expect(errorOutput).toContain("Several sources");
});

it("refuses to put a unit without a price on sale", async () => {
  const unit = await insertUnit(admin.database, { status: "sold", price: 0 });

  const { errorOutput } = await admin.run([
    "set-unit-status",
    unit.id,
    "available",
  ]);

  expect(errorOutput).toContain("has no price");
});
