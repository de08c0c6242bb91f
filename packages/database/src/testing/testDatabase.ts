import { createHash, randomBytes } from "node:crypto";
import pg from "pg";
import {
  closeDatabase,
  connectDatabase,
  type Database,
  redactDatabaseUrl,
} from "../connection.ts";
import { getMigrationHashes, migrateDatabase } from "../migration.ts";

export const SERVER_URL =
  process.env.DATABASE_URL ??
  "postgres://postgres:postgres@127.0.0.1:5432/novosel_dev";

export interface TestDatabaseOptions {
  isMigrated?: boolean;
  /** Clones this database, which must have no open connection, instead of the migrated template. */
  templateName?: string;
  poolSize?: number;
}

export interface TestDatabase {
  name: string;
  url: string;
  database: Database;
  /** Closes the pool and drops the database. */
  drop(): Promise<void>;
}

/** Creates a database of its own on the server of DATABASE_URL, whose database it never opens. */
export async function createTestDatabase({
  isMigrated = true,
  templateName,
  poolSize = 5,
}: TestDatabaseOptions = {}): Promise<TestDatabase> {
  const name = `novosel_test_${randomBytes(8).toString("hex")}`;
  await runOnServer(async (client) => {
    const sourceName =
      templateName ?? (isMigrated ? await ensureTemplate(client) : "template0");
    await client.query(`create database ${name} template ${sourceName}`);
  });

  const url = buildDatabaseUrl(name);
  const database = connectDatabase(url, { poolSize });
  return {
    name,
    url,
    database,
    async drop() {
      if (!database.$client.ending) await closeDatabase(database);
      await runOnServer((client) =>
        client.query(`drop database if exists ${name} with (force)`),
      );
    },
  };
}

/** The template is named after the migrations, and receives that name only once it is complete. */
async function ensureTemplate(client: pg.Client): Promise<string> {
  const digest = createHash("sha256")
    .update(getMigrationHashes().join())
    .digest("hex");
  const name = `novosel_template_${digest.slice(0, 16)}`;
  const draftName = `${name}_draft`;

  await client.query("select pg_advisory_lock(hashtext($1))", [name]);
  const existing = await client.query(
    "select from pg_database where datname = $1",
    [name],
  );
  if (existing.rowCount === 0) {
    await client.query(`drop database if exists ${draftName} with (force)`);
    await client.query(`create database ${draftName} template template0`);
    const draft = connectDatabase(buildDatabaseUrl(draftName));
    await migrateDatabase(draft).finally(() => closeDatabase(draft));
    await client.query(`alter database ${draftName} rename to ${name}`);
  }
  await client.query("select pg_advisory_unlock(hashtext($1))", [name]);
  return name;
}

async function runOnServer(action: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(buildDatabaseUrl("postgres"));
  await client.connect().catch((cause) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${redactDatabaseUrl(SERVER_URL)}: start the server or set DATABASE_URL`,
      { cause },
    );
  });
  await action(client).finally(() => client.end());
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}
