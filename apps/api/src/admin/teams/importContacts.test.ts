import { managementContacts } from "@novosel/database";
import { insertTeam } from "@novosel/database/testing";
import { beforeEach, expect, it } from "vitest";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const admin = setUpTestAdmin();

beforeEach(async () => {
  await insertTeam(admin.database, { name: "North" });
  await insertTeam(admin.database, { name: "South" });
});

function importContacts(...rows) {
  return admin.importCsv("import-contacts", [
    "team,title,phone,email",
    ...rows,
  ]);
}

it("replaces the contacts of the teams in the file only", async () => {
  await importContacts(
    "North,Director,,a@example.com",
    "South,Manager,,b@example.com",
  );

  const report = await importContacts("North,Accounts,+7 495 000-00-10,");

  expect(report).toMatchObject({ created: 1, removed: 1 });
  expect(
    await admin.database
      .select()
      .from(managementContacts)
      .orderBy(managementContacts.title),
  ).toMatchObject([
    { title: "Accounts", phone: "+7 495 000-00-10" },
    { title: "Manager" },
  ]);
});

it.each([
  ["West,Director,,a@example.com", "team"],
  ["North,Director,,", "phone"],
  ["North,Director,7.9E+10,", "phone"],
  ["North,Director,,director", "email"],
])("rejects the row %s", async (row, column) => {
  expect(await importContacts(row)).toMatchObject({
    exitCode: 1,
    problems: [{ column }],
  });
});
