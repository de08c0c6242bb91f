import { MediaStorage } from "../../infra/media/mediaStorage.ts";

/** Reads from storage and discards every change. */
export class DryRunMediaStorage extends MediaStorage {
  constructor(private readonly storage: MediaStorage) {
    super();
  }

  async write(): Promise<void> {}

  async delete(): Promise<void> {}

  read(key: string): Promise<Buffer | null> {
    return this.storage.read(key);
  }

  has(key: string): Promise<boolean> {
    return this.storage.has(key);
  }

  checkHealth(): Promise<void> {
    return this.storage.checkHealth();
  }
}
