import type { MediaStorage } from "@novosel/api/infra/media/mediaStorage";
import {
  checklistTemplates,
  closeDatabase,
  complexes,
  connectDatabase,
  type Database,
  inspections,
  migrateDatabase,
  redactDatabaseUrl,
  teams,
} from "@novosel/database";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { copyDemoMedia, loadDemoMedia } from "@novosel/dev-fixtures/demoMedia";
import { seedDemoData } from "@novosel/dev-fixtures/seedDemoData";
import { eq, getTableName, sql } from "drizzle-orm";

const UNKNOWN_DATABASE_CODE = "3D000";

/**
 * Creates the database if it is missing, migrates it, and seeds it if it holds no data.
 * Rejects, without a write, when it holds another application's tables.
 */
export async function prepareDevDatabase(
  databaseUrl: string,
  mediaStorage: MediaStorage,
): Promise<{ hasDemoData: boolean }> {
  const database = connectDatabase(databaseUrl, { poolSize: 2 });
  try {
    await ensureDatabaseExists(database, databaseUrl);
    if (await hasForeignSchema(database)) {
      throw new Error(
        `The database ${redactDatabaseUrl(databaseUrl)} holds another application's tables: set DATABASE_URL to a new or empty database`,
      );
    }
    await migrateDatabase(database);

    const shouldSeed = await isEmpty(database);
    const hasDemoData =
      shouldSeed ||
      (await database.$count(teams, eq(teams.id, DEMO_IDS.teams.central))) > 0;
    if (hasDemoData) {
      const media = await loadDemoMedia();
      await copyDemoMedia(media, mediaStorage);
      if (shouldSeed) await seedDemoData(database, media);
    }
    return { hasDemoData };
  } finally {
    await closeDatabase(database);
  }
}

async function ensureDatabaseExists(database: Database, databaseUrl: string) {
  try {
    await database.$client.query("select");
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    if (code === UNKNOWN_DATABASE_CODE) return createDatabase(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${redactDatabaseUrl(databaseUrl)} (${message || code}): start the server or set DATABASE_URL`,
      { cause },
    );
  }
}

async function createDatabase(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = "/postgres";
  const server = connectDatabase(url.href);
  await server
    .execute(sql`create database ${sql.identifier(name)}`)
    .finally(() => closeDatabase(server));
}

async function hasForeignSchema(database: Database): Promise<boolean> {
  const { rows } = await database.$client.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema', 'drizzle')",
  );
  const names = rows.map((row) => row.tablename);
  const hasOwnTables = [complexes, checklistTemplates, inspections].every(
    (table) => names.includes(getTableName(table)),
  );
  return names.length > 0 && !hasOwnTables;
}

/** Every other row that holds user data refers to one of these tables. */
async function isEmpty(database: Database): Promise<boolean> {
  const rowCounts = await Promise.all(
    [complexes, teams, checklistTemplates].map((table) =>
      database.$count(table),
    ),
  );
  return rowCounts.every((rowCount) => rowCount === 0);
}
