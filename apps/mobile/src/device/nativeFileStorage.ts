import { Directory, File, Paths } from "expo-file-system";
import type { FileStorage } from "./fileStorage";

export const nativeFileStorage: FileStorage = {
  async moveFile(sourceUri, path) {
    await new File(sourceUri).move(prepareFile(path), { overwrite: true });
  },

  async writeFile(path, bytes) {
    const partialFile = prepareFile(`${path}.partial`);
    partialFile.create({ overwrite: true });
    partialFile.write(bytes);
    await partialFile.move(prepareFile(path), { overwrite: true });
  },

  async getUri(path) {
    return findFile(path)?.uri ?? null;
  },

  async getUploadPart(path) {
    const file = findFile(path);
    return file && { uri: file.uri, name: file.name, type: "image/jpeg" };
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory.list().map((file) => `${directoryPath}/${file.name}`);
  },

  async deleteFile(path) {
    findFile(path)?.delete();
  },

  async deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) directory.delete();
  },
};

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

function prepareFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
