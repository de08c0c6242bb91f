/** Binary objects addressed by the keys of `storageKeys.ts`. Also the Nest injection token. */
export abstract class MediaStorage {
  /** Creates or replaces the object. A concurrent reader never sees a partial object. */
  abstract write(key: string, bytes: Buffer): Promise<void>;

  /** Returns null when the key does not exist. */
  abstract read(key: string): Promise<Buffer | null>;

  abstract has(key: string): Promise<boolean>;

  /** Succeeds when the key does not exist. */
  abstract delete(key: string): Promise<void>;

  /** Rejects when the storage is unavailable. */
  abstract checkHealth(): Promise<void>;
}
