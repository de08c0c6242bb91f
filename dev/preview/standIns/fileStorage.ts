import type { FileStorage } from "@novosel/mobile/device/fileStorage";
import { createStore, del, get, keys, set } from "idb-keyval";

const store = createStore("preview-files", "files");
const objectUrlByPath = new Map<string, string>();

/** Keeps files in IndexedDB, so that they survive a reload as a phone's files survive a restart. */
export const browserFileStorage: FileStorage = {
  async moveFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await set(path, await response.blob(), store);
  },

  writeFile: (path, bytes) => set(path, new Blob([bytes]), store),

  async getUri(path) {
    const blob = await get<Blob>(path, store);
    if (!blob) return null;
    const objectUrl = objectUrlByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlByPath.set(path, objectUrl);
    return objectUrl;
  },

  getUploadPart: async (path) => (await get<Blob>(path, store)) ?? null,

  listFiles,
  deleteFile,

  async deleteDirectory(directoryPath) {
    await Promise.all((await listFiles(directoryPath)).map(deleteFile));
  },
};

async function listFiles(directoryPath: string): Promise<string[]> {
  const paths = await keys<string>(store);
  return paths.filter((path) => path.startsWith(`${directoryPath}/`));
}

async function deleteFile(path: string): Promise<void> {
  await del(path, store);
  const objectUrl = objectUrlByPath.get(path);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlByPath.delete(path);
}
