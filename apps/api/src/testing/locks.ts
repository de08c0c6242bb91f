import type { Database } from "@novosel/database";
import { vi } from "vitest";

/** Holds a row's lock, so that a request that needs it stays in flight until it is released. */
export async function holdRowLock(
  { $client: pool }: Database,
  tableName: "inspections" | "staff_members",
  id: string,
) {
  const client = await pool.connect();
  await client.query("begin");
  await client.query(`select from ${tableName} where id = $1 for update`, [id]);

  async function hasBlockedQuery() {
    const { rowCount } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount !== 0;
  }

  return {
    client,
    waitForBlockedQuery: () =>
      vi.waitUntil(hasBlockedQuery, { timeout: 30_000 }),
    async release() {
      await client.query("commit");
      client.release();
    },
  };
}
