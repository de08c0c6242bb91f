import { Buffer } from "node:buffer";

const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
const DEFAULT_MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** Has the limits of AsyncStorage on Android, which accepts an oversized value but cannot read it. */
export function createMemoryKeyValueStorage({
  maxTotalBytes = DEFAULT_MAX_TOTAL_BYTES,
} = {}) {
  const values = new Map<string, string>();

  const storage = {
    values,
    maxTotalBytes,

    getTotalBytes: () =>
      [...values.values()].reduce((sum, value) => sum + countBytes(value), 0),

    async getItem(key: string) {
      const value = values.get(key);
      if (countBytes(value) > MAX_READABLE_VALUE_BYTES)
        throw new Error("Row too big to fit into CursorWindow");
      return value ?? null;
    },
    async setItem(key: string, value: string) {
      const addedBytes = countBytes(value) - countBytes(values.get(key));
      if (storage.getTotalBytes() + addedBytes > storage.maxTotalBytes)
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      values.set(key, value);
    },
    async removeItem(key: string) {
      values.delete(key);
    },
    async getAllKeys() {
      return [...values.keys()];
    },
  };
  return storage;
}

function countBytes(value = ""): number {
  return Buffer.byteLength(value);
}
