import { inspections, units } from "@novosel/database";
import {
  insertCompletedInspection,
  insertComplex,
  insertStaffMember,
  insertTemplate,
  insertUnit,
} from "@novosel/database/testing";
import { beforeEach, expect, it } from "vitest";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const ROW = "Роща,1,14,igor@example.com";

const admin = setUpTestAdmin();
let unit;
let inspector;

beforeEach(async () => {
  const complex = await insertComplex(admin.database, { name: "Роща" });
  unit = await insertUnit(admin.database, {
    complexId: complex.id,
    sourceKey: "id:A-7",
    building: "1",
    unitNumber: "14",
    status: "sold",
    isListed: false,
    planMediaId: "first-plan",
  });
  inspector = await insertStaffMember(admin.database, {
    email: "igor@example.com",
  });
  await insertTemplate(admin.database, { id: "flat" });
});

function importAssignment(row, ...options) {
  return admin.importCsv(
    "import-assignments",
    ["complex,building,number,inspector", row],
    ...options,
  );
}

function getInspections() {
  return admin.database.select().from(inspections);
}

it("assigns the unit with its plan and the latest checklist", async () => {
  await insertTemplate(admin.database, { id: "flat", version: 2 });

  await importAssignment(ROW);

  expect(await getInspections()).toMatchObject([
    {
      unitId: unit.id,
      inspectorId: inspector.id,
      status: "assigned",
      templateVersion: 2,
      planMediaId: "first-plan",
    },
  ]);
});

it("finds a unit by its id in the import file", async () => {
  await admin.importCsv("import-assignments", [
    "complex,id,inspector",
    "Роща,A-7,igor@example.com",
  ]);

  expect(await getInspections()).toMatchObject([{ unitId: unit.id }]);
});

it("leaves the inspection as assigned when the plan and checklist have changed", async () => {
  await importAssignment(ROW);
  const expectedInspections = await getInspections();
  await admin.database.update(units).set({ planMediaId: "second-plan" });
  await insertTemplate(admin.database, { id: "flat", version: 2 });

  const report = await importAssignment(ROW);

  expect(report.unchanged).toBe(1);
  expect(await getInspections()).toEqual(expectedInspections);
});

it("does not take an open inspection from another inspector", async () => {
  await insertStaffMember(admin.database, { email: "olga@example.com" });
  await importAssignment(ROW);

  const report = await importAssignment("Роща,1,14,olga@example.com");

  expect(report.skippedRows[0].reason).toContain("reassign-inspection");
  expect(await getInspections()).toMatchObject([{ inspectorId: inspector.id }]);
});

it("does not assign a unit again after its inspection is completed", async () => {
  await insertCompletedInspection(admin.database, inspector, {
    unitId: unit.id,
    templateId: "flat",
  });

  const report = await importAssignment(ROW);

  expect(report).toMatchObject({ exitCode: 0, created: 0, skipped: 1 });
});

it("assigns one more inspection with --reinspect, however often it runs", async () => {
  await insertCompletedInspection(admin.database, inspector, {
    unitId: unit.id,
    templateId: "flat",
  });

  await importAssignment(ROW, "--reinspect");
  const report = await importAssignment(ROW, "--reinspect");

  expect(report.unchanged).toBe(1);
  expect(await getInspections()).toHaveLength(2);
});

it.each([
  ["Роща,1,99,igor@example.com", "no such unit"],
  ["Роща,1,,igor@example.com", "a number or an id"],
  ["Роща,,14,igor@example.com", "2 units match"],
  ["Роща,2,14,igor@example.com", "no checklist"],
  ["Роща,1,14,nobody@example.com", "no staff member"],
  ["Роща,1,14,former@example.com", "deactivated"],
])("rejects the row %s", async (row, message) => {
  await insertUnit(admin.database, {
    complexId: unit.complexId,
    building: "2",
    unitNumber: "14",
    type: "storage",
  });
  await insertStaffMember(admin.database, {
    email: "former@example.com",
    active: false,
  });

  const report = await importAssignment(row);

  expect(report).toMatchObject({
    exitCode: 1,
    problems: [{ message: expect.stringContaining(message) }],
  });
});
