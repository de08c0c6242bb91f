import { expect, it, onTestFinished } from "vitest";
import { countPendingMigrations, migrateDatabase } from "./migration.ts";
import { createTestDatabase } from "./testing/index.ts";

async function createEmptyDatabase() {
  const { database, drop } = await createTestDatabase({ isMigrated: false });
  onTestFinished(drop);
  return database;
}

it("reports pending migrations on an empty database", async () => {
  const database = await createEmptyDatabase();

  expect(await countPendingMigrations(database)).toBeGreaterThan(0);
});

it("leaves nothing pending when two processes migrate at once", async () => {
  const database = await createEmptyDatabase();

  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

  expect(await countPendingMigrations(database)).toBe(0);
});
