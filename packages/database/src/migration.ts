import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { fileURLToPath } from "node:url";
import type { Database } from "./connection.ts";

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL("../migrations", import.meta.url)),
};

/** Returns the content hash of each migration of this release, in order. */
export function getMigrationHashes(): string[] {
  return readMigrationFiles(MIGRATION_CONFIG).map(({ hash }) => hash);
}

/** Applies the pending migrations in one transaction. Concurrent calls run one at a time. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('novosel_migrate'))");
    await migrate(drizzle({ client }), MIGRATION_CONFIG);
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

export async function countPendingMigrations(
  database: Database,
): Promise<number> {
  const lastAppliedTime = await getLastMigrationTime(database);
  return readMigrationFiles(MIGRATION_CONFIG).filter(
    (migration) => migration.folderMillis > lastAppliedTime,
  ).length;
}

async function getLastMigrationTime({ $client }: Database): Promise<number> {
  const journalTable = await $client.query(
    "select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'",
  );
  if (journalTable.rowCount === 0) return 0;

  const { rows } = await $client.query<{ time: string | null }>(
    "select max(created_at) as time from drizzle.__drizzle_migrations",
  );
  return Number(rows[0]?.time);
}
