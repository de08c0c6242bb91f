import type { SyncOperation } from "@novosel/domain";
import { listQueuedPhotoIds } from "../records/outboxRules";
import type {
  InspectionRecord,
  LocalPhoto,
  OutboxEntry,
} from "../records/record";
import type { UnreadableRecord } from "../records/recordStorage";
import type {
  InspectionQueueEntry,
  InspectionView,
  QueueContent,
  QueueEntry,
  SyncCounts,
  UnreadableQueueEntry,
} from "./types";

/** Rejections that no later change on the server can lift. */
const FINAL_ERROR_CODES = new Set<string | null>([
  "inspection_completed",
  "remark_deleted",
  "photo_file_missing",
]);

type Lookups = Pick<InspectionView, "itemsById" | "remarksById">;

export function buildQueueEntries(
  record: InspectionRecord,
  lookups: Lookups,
): InspectionQueueEntry[] {
  const { type, rooms, unitNumber, complexName } = record.snapshot.unit;
  const unit = { type, rooms, unitNumber, complexName };
  const inspectionId = record.snapshot.id;

  const operationEntries = groupEntries(record.outbox).map(
    ([entry, ...otherEntries]): InspectionQueueEntry => ({
      id: entry.operation.id,
      inspectionId,
      unit,
      createdAt: entry.operation.createdAt,
      operationIds: [entry, ...otherEntries].map(
        (groupEntry) => groupEntry.operation.id,
      ),
      ...getStatus(entry.status, entry.errorCode),
      ...describeEntries(entry, otherEntries, record, lookups),
    }),
  );

  const photoEntries = listSeparatePhotos(record).map(
    ({
      id,
      remarkId,
      uploadState,
      errorCode,
      createdAt,
    }): InspectionQueueEntry => ({
      id,
      inspectionId,
      unit,
      createdAt,
      operationIds: [],
      kind: "photo",
      photoId: id,
      remarkId,
      remarkNumber: lookups.remarksById[remarkId]?.sequenceNumber ?? null,
      ...getStatus(
        uploadState === "failed" ? "rejected" : "pending",
        errorCode,
      ),
    }),
  );
  return [...operationEntries, ...photoEntries];
}

export function buildUnreadableEntry(
  record: UnreadableRecord,
): UnreadableQueueEntry {
  return {
    kind: "unreadableRecord",
    id: record.storageKey,
    inspectionId: record.inspectionId,
    status: "rejected",
    errorCode: null,
    canRetry: false,
    canDiscard: true,
  };
}

export function countQueueEntries(entries: QueueEntry[]): SyncCounts {
  const waitingCount = entries.filter(
    (entry) => entry.status === "waiting",
  ).length;
  return {
    waitingCount,
    failedCount: entries.length - waitingCount,
    unsyncedCount: entries.length,
  };
}

function getStatus(status: OutboxEntry["status"], errorCode: string | null) {
  return {
    status: status === "pending" ? ("waiting" as const) : status,
    errorCode,
    canRetry: status === "rejected" && !FINAL_ERROR_CODES.has(errorCode),
    canDiscard: status !== "pending",
  };
}

/** Groups each item's latest change by state and outcome. Any other entry is its own group. */
function groupEntries(outbox: OutboxEntry[]) {
  const latestIdsByItemId = new Map(
    outbox
      .filter(({ operation }) => operation.entity === "itemResult")
      .map(({ operation }) => [operation.entityId, operation.id]),
  );
  const groups = new Map<string, [OutboxEntry, ...OutboxEntry[]]>();
  for (const entry of outbox) {
    const { operation, status, errorCode } = entry;
    let groupKey = operation.id;
    if (operation.entity === "itemResult") {
      if (latestIdsByItemId.get(operation.entityId) !== operation.id) continue;
      groupKey = `${operation.payload.state}/${status}/${errorCode}`;
    }
    const group = groups.get(groupKey);
    if (group) group.push(entry);
    else groups.set(groupKey, [entry]);
  }
  return [...groups.values()];
}

function describeEntries(
  { operation, isNewRemark }: OutboxEntry,
  otherEntries: OutboxEntry[],
  { snapshot }: InspectionRecord,
  { itemsById, remarksById }: Lookups,
): QueueContent {
  const getItemText = (itemId: string) => itemsById[itemId]?.text ?? itemId;

  if (operation.entity === "itemResult") {
    const operations: SyncOperation[] = otherEntries.map(
      (entry) => entry.operation,
    );
    const itemTexts = [operation, ...operations].map(({ entityId }) =>
      getItemText(entityId),
    );
    return { kind: "items", state: operation.payload.state, itemTexts };
  }
  if (operation.entity === "inspection") {
    const responsible = snapshot.responsibleCandidates.find(
      ({ id }) => id === operation.payload.responsibleId,
    );
    return { kind: "completion", responsibleName: responsible?.name ?? null };
  }

  const remarkId = operation.entityId;
  const remark =
    remarksById[remarkId] ?? snapshot.remarks.find(({ id }) => id === remarkId);
  const remarkNumber = remark?.sequenceNumber ?? null;
  if (operation.op === "delete")
    return { kind: "remarkDeletion", remarkNumber };

  const { itemId, text, severity, addedPhotoIds } = operation.payload;
  return {
    kind: "remark",
    isNewRemark,
    remarkId,
    remarkNumber,
    itemText: getItemText(itemId),
    text,
    severity,
    photoIds: addedPhotoIds,
  };
}

/** The photos of a rejected edit are shown, retried and discarded with that edit. */
function listSeparatePhotos({
  outbox,
  photos,
}: InspectionRecord): LocalPhoto[] {
  const rejectedEntries = outbox.filter((entry) => entry.status === "rejected");
  const rejectedIds = new Set(listQueuedPhotoIds(rejectedEntries));
  return photos.filter(
    (photo) => photo.uploadState !== "done" && !rejectedIds.has(photo.id),
  );
}
