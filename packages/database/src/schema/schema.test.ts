import { eq } from "drizzle-orm";
import { afterAll, expect, it } from "vitest";
import {
  createTestDatabase,
  insertInspection,
  insertRemark,
  insertUnit,
} from "../testing/index.ts";
import { catalogVersion, inspections, remarks } from "./index.ts";

const { database, drop } = await createTestDatabase();
afterAll(drop);

const buildViolation = (constraint: string) => ({ cause: { constraint } });

it("replaces the catalog version when a unit is written", async () => {
  const versionBefore = await database.select().from(catalogVersion);

  await insertUnit(database);

  expect(await database.select().from(catalogVersion)).not.toEqual(
    versionBefore,
  );
});

it("counts an inspection's remarks without the deleted ones", async () => {
  const inspection = await insertInspection(database);
  await insertRemark(database, inspection);
  const remark = await insertRemark(database, inspection);

  await database
    .update(remarks)
    .set({ deleted: true })
    .where(eq(remarks.id, remark.id));

  expect(
    await database
      .select()
      .from(inspections)
      .where(eq(inspections.id, inspection.id)),
  ).toMatchObject([{ remarkCount: 1 }]);
});

it("refuses a second open inspection of one unit", async () => {
  const { unitId } = await insertInspection(database);

  await expect(insertInspection(database, { unitId })).rejects.toMatchObject(
    buildViolation("inspections_open_unit_unique"),
  );
});

it("refuses a completed inspection without a responsible person", async () => {
  const now = new Date();

  await expect(
    insertInspection(database, {
      status: "completed",
      startedAt: now,
      completedAt: now,
    }),
  ).rejects.toMatchObject(buildViolation("inspections_completion_check"));
});

it("refuses a pin with one coordinate", async () => {
  const inspection = await insertInspection(database);

  await expect(
    insertRemark(database, inspection, { planX: 0.5 }),
  ).rejects.toMatchObject(buildViolation("remarks_pin_check"));
});
