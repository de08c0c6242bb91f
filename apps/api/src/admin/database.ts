import {
  closeDatabase,
  connectDatabase,
  countPendingMigrations,
  type Database,
  migrateDatabase,
  redactDatabaseUrl,
  runTransaction,
  type Transaction,
} from "@novosel/database";
import { sql } from "drizzle-orm";
import { parseDatabaseUrl } from "../infra/configuration/settings.ts";
import { verifyDatabase } from "../infra/database/verifyDatabase.ts";
import type { CommandContext } from "./context.ts";
import { getErrorMessage } from "../infra/getErrorMessage.ts";
import { CommandError } from "./errors.ts";

/** Returns the number of migrations that were applied. */
export function applyMigrations(context: CommandContext): Promise<number> {
  return runWithConnection(context, async (database, url) => {
    const pendingCount = await countPendingMigrations(database).catch(
      (error: unknown) => {
        throw new CommandError(
          `Cannot migrate ${redactDatabaseUrl(url)} (${getErrorMessage(error)}): check DATABASE_URL, that PostgreSQL is running and that the database exists`,
        );
      },
    );
    await migrateDatabase(database);
    return pendingCount;
  });
}

export function runWithMigratedDatabase<Result>(
  context: CommandContext,
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  return runWithConnection(context, async (database, url) => {
    await verifyDatabase(database, url);
    return action(database);
  });
}

async function runWithConnection<Result>(
  { environment }: CommandContext,
  action: (database: Database, url: string) => Promise<Result>,
): Promise<Result> {
  const url = parseDatabaseUrl(environment);
  const database = connectDatabase(url, { poolSize: 2 });
  try {
    return await action(database, url);
  } finally {
    await closeDatabase(database);
  }
}

/** Back-office writes read before they write, so concurrent commands are serialised. */
export function runExclusiveTransaction<Result>(
  database: Database,
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext('novosel_admin'))`,
    );
    return action(transaction);
  });
}
