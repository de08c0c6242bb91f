import { staffMembers, teams } from "@novosel/database";
import { insertStaffMember } from "@novosel/database/testing";
import { expect, it } from "vitest";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const HEADER = "name,email,role,team";
const INSPECTOR = "Игорь,igor@example.com,inspector,Север";

const admin = setUpTestAdmin();

function importStaff(...lines) {
  return admin.importCsv("import-staff", lines);
}

function getStaff() {
  return admin.database.select().from(staffMembers);
}

it("creates a staff member without a password", async () => {
  await importStaff(
    "ФИО;Почта;Роль;Команда",
    "Ольга; Olga@Example.com ;Руководитель;Север",
  );

  expect(await getStaff()).toMatchObject([
    {
      name: "Ольга",
      email: "olga@example.com",
      role: "head",
      active: true,
      passwordHash: null,
    },
  ]);
});

it("creates one team for names that differ in case", async () => {
  await importStaff(HEADER, INSPECTOR, "Ольга,olga@example.com,head,СЕВЕР");

  expect(await admin.database.select().from(teams)).toMatchObject([
    { name: "Север" },
  ]);
});

it("reports a repeated import as unchanged", async () => {
  await importStaff(HEADER, INSPECTOR);

  expect(await importStaff(HEADER, INSPECTOR)).toMatchObject({
    updated: 0,
    unchanged: 1,
  });
});

it("keeps the id, password and deactivation of an updated staff member", async () => {
  const storedValues = {
    email: "igor@example.com",
    passwordHash: "hash",
    active: false,
  };
  const { id } = await insertStaffMember(admin.database, storedValues);

  await importStaff(HEADER, INSPECTOR);

  expect(await getStaff()).toMatchObject([
    { id, name: "Игорь", ...storedValues },
  ]);
});

it("deactivates through the active column", async () => {
  await importStaff(HEADER, INSPECTOR);

  await importStaff(`${HEADER},active`, `${INSPECTOR},нет`);

  expect(await getStaff()).toMatchObject([{ active: false }]);
});

it("writes nothing when an email is repeated", async () => {
  const report = await importStaff(HEADER, INSPECTOR, INSPECTOR);

  expect(report.problems).toMatchObject([
    { line: 3, message: "duplicate of line 2" },
  ]);
  expect(await admin.database.$count(teams)).toBe(0);
});

it("does not take a dash in the active column for yes", async () => {
  const report = await importStaff(`${HEADER},active`, `${INSPECTOR},-`);

  expect(report.problems).toMatchObject([{ line: 2, column: "active" }]);
});

it("warns about a team without a head, as a misspelt name creates", async () => {
  const report = await importStaff(
    HEADER,
    INSPECTOR,
    "Ольга,olga@example.com,head,Севр",
  );

  expect(report.warnings).toEqual([
    expect.stringContaining('"Север" has no active head'),
  ]);
});
