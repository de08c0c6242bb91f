import type { KeyValueStorage } from "../device/keyValueStorage";
import { splitIntoChunks } from "./splitIntoChunks";

const INDEX_PREFIX = "chunks:";

/**
 * iOS moves a value of up to 1,024 characters into its manifest, and deletes the key's previous
 * file before it writes the manifest. A longer value replaces that file atomically.
 */
const MIN_INDEX_LENGTH = 1025;

/**
 * Android stores a value over 2 MB but cannot read it back. The returned storage writes such a
 * value as chunks under new keys and its index last, so the change is still one atomic write.
 */
export function chunkLargeValues(
  storage: KeyValueStorage,
  generateId: () => string,
): KeyValueStorage {
  const chunkedKeys = new Set<string>();

  async function writeChunks(key: string, chunks: string[]) {
    const chunksByKey = new Map(
      chunks.map((chunk) => [`${key}#${generateId()}`, chunk]),
    );
    const chunkKeys = [...chunksByKey.keys()];
    chunkedKeys.add(key);
    try {
      for (const [chunkKey, chunk] of chunksByKey)
        await storage.setItem(chunkKey, chunk);
      const index = INDEX_PREFIX + chunkKeys.join(",");
      await storage.setItem(key, index.padEnd(MIN_INDEX_LENGTH));
      return chunkKeys;
    } catch (error) {
      await Promise.allSettled(
        chunkKeys.map((chunkKey) => storage.removeItem(chunkKey)),
      );
      throw error;
    }
  }

  /** Never rejects: the value is already written, and the next write removes what is left. */
  async function removeChunksExcept(key: string, retainedKeys: string[]) {
    if (!chunkedKeys.has(key)) return;
    const allKeys = await storage.getAllKeys().catch(() => []);
    await Promise.allSettled(
      allKeys
        .filter((storedKey) => storedKey.startsWith(`${key}#`))
        .filter((chunkKey) => !retainedKeys.includes(chunkKey))
        .map((chunkKey) => storage.removeItem(chunkKey)),
    );
  }

  return {
    getAllKeys: () => storage.getAllKeys(),

    async getItem(key) {
      const value = await storage.getItem(key);
      if (!value?.startsWith(INDEX_PREFIX)) return value;
      chunkedKeys.add(key);
      const chunkKeys = value.slice(INDEX_PREFIX.length).trimEnd().split(",");
      const chunks = await Promise.all(
        chunkKeys.map((chunkKey) => storage.getItem(chunkKey)),
      );
      if (chunks.includes(null))
        throw new Error(`A chunk of key "${key}" is missing`);
      return chunks.join("");
    },

    async setItem(key, value) {
      const chunks = splitIntoChunks(value);
      if (chunks.length > 1)
        return removeChunksExcept(key, await writeChunks(key, chunks));
      await storage.setItem(key, value);
      await removeChunksExcept(key, []);
    },

    async removeItem(key) {
      await storage.removeItem(key);
      await removeChunksExcept(key, []);
    },
  };
}
