import { randomUUID } from "node:crypto";
import {
  access,
  constants,
  mkdir,
  readFile,
  rename,
  rm,
  writeFile,
} from "node:fs/promises";
import path from "node:path";
import { MediaStorage } from "./mediaStorage.ts";

export class DiskMediaStorage extends MediaStorage {
  constructor(private readonly directory: string) {
    super();
  }

  async write(key: string, bytes: Buffer): Promise<void> {
    const filePath = this.resolvePath(key);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(filePath), { recursive: true });
    try {
      // The phone deletes its copy of a photo after the upload, so the bytes must reach the disk.
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async read(key: string): Promise<Buffer | null> {
    try {
      return await readFile(this.resolvePath(key));
    } catch (error) {
      if (isNotFoundError(error)) return null;
      throw error;
    }
  }

  async has(key: string): Promise<boolean> {
    try {
      await access(this.resolvePath(key));
      return true;
    } catch (error) {
      if (isNotFoundError(error)) return false;
      throw error;
    }
  }

  async delete(key: string): Promise<void> {
    await rm(this.resolvePath(key), { force: true });
  }

  async checkHealth(): Promise<void> {
    await mkdir(this.directory, { recursive: true });
    await access(this.directory, constants.R_OK | constants.W_OK);
  }

  private resolvePath(key: string): string {
    return path.join(this.directory, key);
  }
}

function isNotFoundError(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ENOENT";
}
