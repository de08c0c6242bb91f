import type { FileStorage } from "../device/fileStorage";
import type { KeyValueStorage } from "../device/keyValueStorage";
import { StorageFullError } from "./errors";

type EvictCache = () => Promise<void>;

/** Returns a storage whose writes take priority over the cache and reject with StorageFullError. */
export function prioritizeValueWrites(
  storage: KeyValueStorage,
  evictCache: EvictCache,
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: (key) => storage.removeItem(key),
    setItem: (key, value) =>
      writeWithEviction(() => storage.setItem(key, value), evictCache),
  };
}

/** The equivalent of `prioritizeValueWrites` for files that the user creates. */
export function prioritizeFileMoves(
  fileStorage: FileStorage,
  evictCache: EvictCache,
): FileStorage {
  return {
    ...fileStorage,
    moveFile: (sourceUri, path) =>
      writeWithEviction(
        () => fileStorage.moveFile(sourceUri, path),
        evictCache,
      ),
  };
}

async function writeWithEviction(
  write: () => Promise<void>,
  evictCache: EvictCache,
): Promise<void> {
  try {
    await write().catch(() => evictCache().then(write));
  } catch (cause) {
    throw new StorageFullError({ cause });
  }
}
