/** React Native's FormData streams a file from a URI; other runtimes take a Blob. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * Durable private files. Every path is relative to the app's document directory, because iOS
 * moves the app's container on update. Missing parent directories are created.
 */
export interface FileStorage {
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** The file appears complete or not at all. */
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns a URI that an image component can display, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Returns a JPEG file as a multipart value, or null when the file does not exist. */
  getUploadPart(path: string): Promise<UploadPart | null>;
  /** Returns the paths of the files in the directory, which need not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
}
