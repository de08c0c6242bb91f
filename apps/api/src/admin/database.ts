import {
  closeDatabase,
  connectDatabase,
  countPendingMigrations,
  type Database,
  redactDatabaseUrl,
  runTransaction,
  type Transaction,
} from "@novosel/database";
import { sql } from "drizzle-orm";
import { parseDatabaseUrl } from "../infra/configuration/settings.ts";
import type { CommandContext } from "./context.ts";
import { CommandError, getErrorMessage } from "./errors.ts";

export async function runWithConnection<Result>(
  { environment }: CommandContext,
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const url = parseDatabaseUrl(environment);
  const database = connectDatabase(url, { poolSize: 2 });
  try {
    await database.$client.query("select").catch((error: unknown) => {
      throw new CommandError(
        `Cannot connect to ${redactDatabaseUrl(url)} (${getErrorMessage(error)}): start PostgreSQL or correct DATABASE_URL`,
      );
    });
    return await action(database);
  } finally {
    await closeDatabase(database);
  }
}

export function runWithMigratedDatabase<Result>(
  context: CommandContext,
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  return runWithConnection(context, async (database) => {
    if ((await countPendingMigrations(database)) > 0) {
      throw new CommandError(
        'The database schema is not up to date: run the "migrate" command first',
      );
    }
    return action(database);
  });
}

/** Back-office writes read before they write, so concurrent commands take turns. */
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
