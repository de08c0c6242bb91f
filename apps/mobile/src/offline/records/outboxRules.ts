import {
  type InspectionDetail,
  MAX_SYNC_OPERATIONS,
  MAX_SYNC_REQUEST_BYTES,
  type RemarkUpsert,
  type SyncOperation,
  type SyncResult,
} from "@novosel/domain";
import type { InspectionRecord, OutboxEntry } from "./record";

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const REQUEST_ENVELOPE_BYTES = 1024;

export function isRemarkUpsert(
  operation: SyncOperation,
): operation is RemarkUpsert {
  return operation.entity === "remark" && operation.op === "upsert";
}

/** A superseded entry is only a notice: the server has settled it, photos included. */
export function listUnsettledEntries(outbox: OutboxEntry[]): OutboxEntry[] {
  return outbox.filter((entry) => entry.status !== "superseded");
}

/** Returns the ids of photos that pending or rejected operations add. */
export function listQueuedPhotoIds(outbox: OutboxEntry[]): string[] {
  return listUnsettledEntries(outbox).flatMap(({ operation }) =>
    isRemarkUpsert(operation) ? operation.payload.addedPhotoIds : [],
  );
}

export function enqueueOperations(
  record: InspectionRecord,
  operations: SyncOperation[],
  { isNewRemark = false } = {},
): InspectionRecord {
  const entries = operations.map((operation): OutboxEntry => ({
    operation,
    status: "pending",
    errorCode: null,
    isNewRemark,
  }));
  const outbox = dropReplacedEntries([...record.outbox, ...entries]);
  return { ...record, outbox };
}

/**
 * A newer operation replaces its entity's failed one, so Retry never restores an old value.
 * A superseded remark edit stays: the editor does not show its text, so nothing replaced it.
 */
function dropReplacedEntries(outbox: OutboxEntry[]): OutboxEntry[] {
  const latestEntries = new Map(
    outbox.map((entry) => [getEntityKey(entry), entry]),
  );
  return outbox.filter(
    (entry) =>
      entry.status === "pending" ||
      (entry.status === "superseded" && entry.operation.entity === "remark") ||
      latestEntries.get(getEntityKey(entry)) === entry,
  );
}

function getEntityKey({ operation }: OutboxEntry): string {
  return `${operation.entity}/${operation.entityId}`;
}

/** Returns the operations of the next request. A completion goes alone, after everything else. */
export function selectBatch({ outbox }: InspectionRecord): SyncOperation[] {
  const entries = listUnsettledEntries(outbox);
  const edits = entries.filter(
    (entry) => entry.operation.entity !== "inspection",
  );
  const candidates = edits.length > 0 ? edits : entries;

  const batch: SyncOperation[] = [];
  let requestBytes = REQUEST_ENVELOPE_BYTES;
  for (const { operation, status } of candidates) {
    if (status !== "pending") continue;
    requestBytes +=
      JSON.stringify(operation).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (requestBytes > MAX_SYNC_REQUEST_BYTES) break;
    if (batch.push(operation) === MAX_SYNC_OPERATIONS) break;
  }
  return batch;
}

/** An entry without a result stays as it is. */
export function applyResults(
  record: InspectionRecord,
  results: SyncResult[],
): InspectionRecord {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const settledEntityKeys = new Set<string>();

  const outbox = record.outbox.map((entry) => {
    const result = resultsById.get(entry.operation.id);
    if (result && result.status !== "rejected")
      settledEntityKeys.add(getEntityKey(entry));
    return {
      ...entry,
      isNewRemark:
        entry.isNewRemark && !settledEntityKeys.has(getEntityKey(entry)),
      ...(result &&
        result.status !== "applied" && {
          status: result.status,
          errorCode: result.code ?? null,
        }),
    };
  });

  const remainingEntries = dropReplacedEntries(outbox).filter(
    ({ operation }) => resultsById.get(operation.id)?.status !== "applied",
  );
  return { ...record, outbox: remainingEntries };
}

/** snapshot is undefined when the API no longer shows the inspection to the user. */
export function applySnapshot(
  record: InspectionRecord,
  snapshot: InspectionDetail | undefined,
  fetchedAt: string,
): InspectionRecord {
  if (!snapshot) return { ...record, isAccessible: false };
  if (snapshot.revision < record.snapshot.revision) return record;
  return { ...record, snapshot, fetchedAt, isAccessible: true };
}
