import { Mutex } from "async-mutex";
import { z } from "zod";
import type { KeyValueStorage } from "../../device/keyValueStorage";
import { splitIntoChunks } from "../splitIntoChunks";

const KEY_PREFIX = "cache/";
const INDEX_KEY = `${KEY_PREFIX}index`;

const DEFAULT_MAX_TOTAL_LENGTH = 20_000_000;

const indexSchema = z.object({
  formatVersion: z.literal(1),
  /** From the least to the most recently fetched. */
  entries: z.array(
    z.object({
      key: z.string(),
      etag: z.string().nullable(),
      fetchedAt: z.string(),
      length: z.number(),
      chunkKeys: z.array(z.string()),
    }),
  ),
});
type IndexEntry = z.infer<typeof indexSchema>["entries"][number];

export interface CachedResponse<Data> {
  data: Data;
  etag: string | null;
  fetchedAt: string;
}

/**
 * API responses on disk. Chunks go under new keys and the index is written last, so an interrupted
 * write leaves the previous entry whole. Only evictAll rejects: an unreadable entry is a miss, and
 * a failed write is dropped.
 */
export class ResponseCache {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly generateId: () => string,
    private readonly maxTotalLength = DEFAULT_MAX_TOTAL_LENGTH,
  ) {}

  read<Data>(
    key: string,
    schema: z.ZodType<Data>,
  ): Promise<CachedResponse<Data> | null> {
    return this.mutex
      .runExclusive(async () => {
        const entry = (await this.readIndex()).find(
          (candidate) => candidate.key === key,
        );
        if (entry === undefined) return null;
        const chunks = await Promise.all(
          entry.chunkKeys.map((chunkKey) => this.storage.getItem(chunkKey)),
        );
        const json = chunks.join("");
        if (json.length !== entry.length) return null;
        return {
          data: schema.parse(JSON.parse(json)),
          etag: entry.etag,
          fetchedAt: entry.fetchedAt,
        };
      })
      .catch(() => null);
  }

  write(
    key: string,
    { data, etag, fetchedAt }: CachedResponse<unknown>,
  ): Promise<void> {
    return this.updateIndex(async (entries) => {
      const content = await this.writeChunks(JSON.stringify(data));
      const otherEntries = entries.filter((entry) => entry.key !== key);
      return this.fitToBudget([
        ...otherEntries,
        { ...content, key, etag, fetchedAt },
      ]);
    });
  }

  /** Records that the API confirmed the stored response with this etag as current. */
  markRevalidated(
    key: string,
    etag: string | null,
    fetchedAt: string,
  ): Promise<void> {
    return this.updateIndex(async (entries) => {
      const storedEntry = entries.find(
        (entry) => entry.key === key && entry.etag === etag,
      );
      if (storedEntry === undefined) return entries;
      return [
        ...entries.filter((entry) => entry !== storedEntry),
        { ...storedEntry, fetchedAt },
      ];
    });
  }

  remove(key: string): Promise<void> {
    return this.updateIndex(async (entries) =>
      entries.filter((entry) => entry.key !== key),
    );
  }

  /** Frees the cache's space for data that cannot be fetched again. */
  evictAll(): Promise<void> {
    return this.mutex.runExclusive(() => this.removeKeysExcept([]));
  }

  private updateIndex(
    update: (entries: IndexEntry[]) => Promise<IndexEntry[]>,
  ): Promise<void> {
    return this.mutex
      .runExclusive(async () => {
        const entries = await update(await this.readIndex());
        await this.storage.setItem(
          INDEX_KEY,
          JSON.stringify({ formatVersion: 1, entries }),
        );
        await this.removeKeysExcept([
          INDEX_KEY,
          ...entries.flatMap((entry) => entry.chunkKeys),
        ]);
      })
      .catch(() => undefined);
  }

  private async readIndex(): Promise<IndexEntry[]> {
    const json = await this.storage.getItem(INDEX_KEY);
    try {
      return indexSchema.parse(JSON.parse(json ?? "null")).entries;
    } catch {
      return [];
    }
  }

  private async writeChunks(
    json: string,
  ): Promise<Pick<IndexEntry, "length" | "chunkKeys">> {
    const chunkKeys: string[] = [];
    for (const chunk of splitIntoChunks(json)) {
      const chunkKey = `${KEY_PREFIX}chunk/${this.generateId()}`;
      await this.storage.setItem(chunkKey, chunk);
      chunkKeys.push(chunkKey);
    }
    return { length: json.length, chunkKeys };
  }

  private fitToBudget(entries: IndexEntry[]): IndexEntry[] {
    const totalLength = entries.reduce((sum, entry) => sum + entry.length, 0);
    return totalLength > this.maxTotalLength
      ? this.fitToBudget(entries.slice(1))
      : entries;
  }

  private async removeKeysExcept(retainedKeys: string[]): Promise<void> {
    const retainedKeySet = new Set(retainedKeys);
    for (const key of await this.storage.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX) && !retainedKeySet.has(key))
        await this.storage.removeItem(key);
    }
  }
}
