import type { KeyValueStorage } from "../../device/keyValueStorage";
import type { LocalErrorCode } from "../errors";
import { parseStoredValue } from "../parseStoredValue";
import { formatRecordKey, parseRecordKey, type RecordKey } from "./paths";
import { type InspectionRecord, inspectionRecordSchema } from "./record";

export interface UnreadableRecord {
  storageKey: string;
  inspectionId: string;
}

/**
 * Reads and writes one user's records. An unreadable record stays under its key, since it may
 * not even be possible to copy it, and the inspection continues under the next generation.
 */
export class RecordStorage {
  unreadableRecords: UnreadableRecord[] = [];
  private readonly generationsById = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly staffId: string,
  ) {}

  async readAll(): Promise<Map<string, InspectionRecord>> {
    const records = new Map<string, InspectionRecord>();
    for (const key of await this.listKeysNewestFirst()) {
      const { inspectionId, generation } = key;
      const storageKey = formatRecordKey(this.staffId, key);
      const record = await this.readRecord(storageKey);
      const newerRecord = records.get(inspectionId);

      if (record && !newerRecord) {
        records.set(inspectionId, record);
        this.generationsById.set(inspectionId, generation);
        continue;
      }
      const mergedRecord =
        record && newerRecord && mergeRecords(record, newerRecord);
      if (
        mergedRecord &&
        (await this.tryReplaceRecord(storageKey, mergedRecord))
      ) {
        records.set(inspectionId, mergedRecord);
        continue;
      }
      this.unreadableRecords.push({ storageKey, inspectionId });
      if (!this.generationsById.has(inspectionId))
        this.generationsById.set(inspectionId, generation + 1);
    }
    return records;
  }

  write(record: InspectionRecord): Promise<void> {
    const storageKey = this.getStorageKey(record.snapshot.id);
    return this.storage.setItem(storageKey, JSON.stringify(record));
  }

  remove(inspectionId: string): Promise<void> {
    return this.storage.removeItem(this.getStorageKey(inspectionId));
  }

  hasUnreadableRecord(inspectionId: string): boolean {
    return this.unreadableRecords.some(
      (record) => record.inspectionId === inspectionId,
    );
  }

  async removeUnreadableRecord(storageKey: string): Promise<void> {
    const remainingRecords = this.unreadableRecords.filter(
      (record) => record.storageKey !== storageKey,
    );
    if (remainingRecords.length === this.unreadableRecords.length) return;
    await this.storage.removeItem(storageKey);
    this.unreadableRecords = remainingRecords;
  }

  private getStorageKey(inspectionId: string): string {
    const generation = this.generationsById.get(inspectionId) ?? 0;
    return formatRecordKey(this.staffId, { inspectionId, generation });
  }

  private async listKeysNewestFirst(): Promise<RecordKey[]> {
    return (await this.storage.getAllKeys())
      .flatMap((storageKey) => parseRecordKey(this.staffId, storageKey) ?? [])
      .sort((left, right) => right.generation - left.generation);
  }

  private async readRecord(storageKey: string) {
    const json = await this.storage.getItem(storageKey).catch(() => null);
    return parseStoredValue(json, inspectionRecordSchema);
  }

  private async tryReplaceRecord(
    oldStorageKey: string,
    record: InspectionRecord,
  ) {
    try {
      await this.write(record);
      await this.storage.removeItem(oldStorageKey);
      return true;
    } catch {
      return false;
    }
  }
}

/**
 * Merges a record that has become readable again into its successor. Its operations could undo
 * work done since, so they wait as rejected for the user's decision.
 */
function mergeRecords(
  recovered: InspectionRecord,
  current: InspectionRecord,
): InspectionRecord {
  const errorCode: LocalErrorCode = "recovered_change";
  const recoveredEntries = recovered.outbox.map((entry) =>
    entry.status === "pending"
      ? { ...entry, status: "rejected" as const, errorCode }
      : entry,
  );
  return {
    ...current,
    outbox: mergeById(
      recoveredEntries,
      current.outbox,
      (entry) => entry.operation.id,
    ),
    photos: mergeById(recovered.photos, current.photos, (photo) => photo.id),
    drafts: mergeById(
      recovered.drafts,
      current.drafts,
      (draft) => draft.remarkId,
    ),
  };
}

function mergeById<T>(
  older: T[],
  newer: T[],
  getId: (value: T) => string,
): T[] {
  const newerIds = new Set(newer.map(getId));
  return [...older.filter((value) => !newerIds.has(getId(value))), ...newer];
}
