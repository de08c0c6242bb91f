import type { Database } from "@novosel/database";
import { vi } from "vitest";

/** Holds an inspection's row lock, so that a sync request stays in flight until it is released. */
export async function holdInspectionLock(
  { $client: pool }: Database,
  inspectionId: string,
) {
  const client = await pool.connect();
  await client.query("begin");
  await client.query("select from inspections where id = $1 for update", [
    inspectionId,
  ]);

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
