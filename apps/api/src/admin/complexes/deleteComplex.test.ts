import { complexes, units } from "@novosel/database";
import {
  insertComplex,
  insertInspection,
  insertUnit,
} from "@novosel/database/testing";
import { beforeEach, expect, it } from "vitest";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const admin = setUpTestAdmin();
let unit;

beforeEach(async () => {
  const complex = await insertComplex(admin.database, { name: "Роща" });
  unit = await insertUnit(admin.database, { complexId: complex.id });
});

it("deletes only the named complex and its units", async () => {
  const otherUnit = await insertUnit(admin.database);

  await admin.run(["delete-complex", "ЖК Роща"]);

  expect(await admin.database.select().from(units)).toEqual([otherUnit]);
  expect(await admin.database.select().from(complexes)).toMatchObject([
    { id: otherUnit.complexId },
  ]);
});

it("refuses a complex whose unit has an inspection", async () => {
  await insertInspection(admin.database, { unitId: unit.id });

  const { errorOutput } = await admin.run(["delete-complex", "Роща"]);

  expect(errorOutput).toContain("have inspections");
  expect(await admin.database.$count(units)).toBe(1);
});
