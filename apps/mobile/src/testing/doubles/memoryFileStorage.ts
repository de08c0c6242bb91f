type Bytes = Uint8Array<ArrayBuffer>;

export function createMemoryFileStorage() {
  const files = new Map<string, Bytes>();
  const sourceFiles = new Map<string, Bytes>();
  let sourceFileCount = 0;

  const storage = {
    files,
    isFull: false,

    /** Creates a file outside the document directory and returns its URI. */
    addSourceFile(bytes: Bytes = new Uint8Array([0xff, 0xd8, 0xff])) {
      const uri = `file:///cache/${++sourceFileCount}.jpg`;
      sourceFiles.set(uri, bytes);
      return uri;
    },

    async moveFile(sourceUri: string, path: string) {
      const bytes = sourceFiles.get(sourceUri);
      if (!bytes) throw new Error(`sourceUri "${sourceUri}" does not exist`);
      await storage.writeFile(path, bytes);
      sourceFiles.delete(sourceUri);
    },
    async writeFile(path: string, bytes: Bytes) {
      if (storage.isFull) throw new Error("No space left on device");
      files.set(path, bytes);
    },
    async getUri(path: string) {
      return files.has(path) ? `file:///documents/${path}` : null;
    },
    async getUploadPart(path: string) {
      const bytes = files.get(path);
      return bytes ? new Blob([bytes], { type: "image/jpeg" }) : null;
    },
    async listFiles(directoryPath: string) {
      return [...files.keys()].filter((path) =>
        path.startsWith(`${directoryPath}/`),
      );
    },
    async deleteFile(path: string) {
      files.delete(path);
    },
    async deleteDirectory(directoryPath: string) {
      for (const path of await storage.listFiles(directoryPath))
        files.delete(path);
    },
  };
  return storage;
}
