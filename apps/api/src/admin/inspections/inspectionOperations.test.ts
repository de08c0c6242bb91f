import { randomUUID } from "node:crypto";
import { inspections, remarkPhotos } from "@novosel/database";
import {
  insertCompletedInspection,
  insertInspection,
  insertRemark,
  insertRemarkPhoto,
  insertStaffMember,
} from "@novosel/database/testing";
import { beforeEach, expect, it } from "vitest";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const admin = setUpTestAdmin();
let inspector;

beforeEach(async () => {
  inspector = await insertStaffMember(admin.database);
});

async function insertPhoto(inspection, overrides = {}) {
  const remark = await insertRemark(admin.database, inspection);
  return insertRemarkPhoto(admin.database, remark, overrides);
}

it("lists the open inspections of one inspector", async () => {
  const { id } = await insertInspection(admin.database, {
    inspectorId: inspector.id,
  });
  await insertCompletedInspection(admin.database, inspector);
  await insertInspection(admin.database);

  const { output } = await admin.run([
    "list-inspections",
    "--inspector",
    inspector.email,
    "--json",
  ]);

  expect(JSON.parse(output)).toMatchObject([{ id }]);
});

it("changes the inspector and raises the revision", async () => {
  const { id } = await insertInspection(admin.database, { revision: 4 });

  await admin.run(["reassign-inspection", id, inspector.email]);

  expect(await admin.database.select().from(inspections)).toMatchObject([
    { inspectorId: inspector.id, revision: 5 },
  ]);
});

it("detaches only that inspection's unreceived photos, also for the same inspector", async () => {
  const inspection = await insertInspection(admin.database, {
    inspectorId: inspector.id,
  });
  await insertPhoto(inspection);
  const expectedPhotos = [
    await insertPhoto(inspection, { remoteKey: randomUUID() }),
    await insertPhoto(await insertInspection(admin.database)),
  ];

  await admin.run(["reassign-inspection", inspection.id, inspector.email]);

  expect(
    await admin.database
      .select()
      .from(remarkPhotos)
      .orderBy(remarkPhotos.sortOrder),
  ).toEqual(expectedPhotos);
});

it("refuses a completed inspection", async () => {
  const { id } = await insertCompletedInspection(admin.database, inspector);

  const { errorOutput } = await admin.run([
    "reassign-inspection",
    id,
    inspector.email,
  ]);

  expect(errorOutput).toContain("is completed");
});

it("refuses a deactivated inspector", async () => {
  const { id } = await insertInspection(admin.database);
  const { email } = await insertStaffMember(admin.database, { active: false });

  const { errorOutput } = await admin.run(["reassign-inspection", id, email]);

  expect(errorOutput).toContain("is deactivated");
});

it("refuses an id that is not a UUID", async () => {
  const { errorOutput } = await admin.run([
    "reassign-inspection",
    "14",
    inspector.email,
  ]);

  expect(errorOutput).toContain('No inspection has the id "14"');
});
