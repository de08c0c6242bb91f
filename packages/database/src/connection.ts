import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import pg from "pg";

const CASING = "snake_case";
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
export type QueryExecutor = Database | Transaction;

export interface ConnectionOptions {
  /** Defaults to 10. */
  poolSize?: number;
  /** Limits each query and each pause within a transaction. Defaults to no limit. */
  timeoutMs?: number;
}

/** Connections open on demand, so an unreachable server fails the first query, not this call. */
export function connectDatabase(
  databaseUrl: string,
  { poolSize = 10, timeoutMs }: ConnectionOptions = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    keepAlive: true,
  });
  // A lost connection fails the query in flight and leaves the pool. Its "error" event adds
  // nothing to that, but would end the process if it had no listener.
  const ignoreError = () => undefined;
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));

  return drizzle({ client: pool, casing: CASING });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/** Returns databaseUrl without its password and query parameters, for messages. */
export function redactDatabaseUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.password = "";
  url.search = "";
  return url.href;
}

/**
 * Use this in place of `database.transaction`, which never returns its connection to the pool when
 * BEGIN fails, so that a few server restarts would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  action: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const session = drizzle({ client, casing: CASING });
    const result = await session.transaction(action, config);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the connection may still be inside the transaction, so it is not reused.
    const shouldDestroy = error instanceof DrizzleQueryError;
    client.release(shouldDestroy);
    throw error;
  }
}
