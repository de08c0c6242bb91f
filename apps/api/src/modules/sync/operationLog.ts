import { syncOperations, type Transaction } from "@novosel/database";
import { and, eq } from "drizzle-orm";
import { isAnyId } from "../../infra/database/isAnyId.ts";
import type { Outcome, Sender } from "./inspectionState.ts";

/** Keyed by operation id. */
export type Outcomes = Map<string, Outcome>;

export async function findLoggedOutcomes(
  transaction: Transaction,
  staffId: string,
  operationIds: string[],
): Promise<Outcomes> {
  const { id, status, code } = syncOperations;
  const rows = await transaction
    .select({ id, status, code })
    .from(syncOperations)
    .where(and(isAnyId(id, operationIds), eq(syncOperations.staffId, staffId)));
  return new Map(
    rows.map((row) => [
      row.id,
      { status: row.status, code: row.code ?? undefined },
    ]),
  );
}

export async function logOutcomes(
  transaction: Transaction,
  sender: Sender,
  outcomes: Outcomes,
): Promise<void> {
  if (outcomes.size === 0) return;
  await transaction
    .insert(syncOperations)
    .values(
      [...outcomes].map(([id, outcome]) => ({ id, ...sender, ...outcome })),
    )
    // Parallel replays for an unknown inspection have no row to lock, and give the same outcome.
    .onConflictDoNothing();
}
