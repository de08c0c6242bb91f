import { Mutex } from "async-mutex";
import { z } from "zod";
import type { KeyValueStorage } from "../../device/keyValueStorage";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  value: z.unknown(),
  wasReset: z.boolean(),
});

interface RecordContent<Value> {
  value: Value;
  /** An earlier value was invalid, and the user has not yet dismissed the notice about it. */
  wasReset: boolean;
}

/** One value under one storage key, with a format version. */
export class StoredRecord<Value> {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Copies invalid text to a backup key. Rejects when the storage fails, and then a write is unsafe. */
  async read(): Promise<RecordContent<Value | null>> {
    const text = await this.storage.getItem(this.key);
    if (text === null) return { value: null, wasReset: false };
    try {
      const { value, wasReset } = envelopeSchema.parse(JSON.parse(text));
      return { value: this.schema.parse(value), wasReset };
    } catch {
      await this.writeBackup(text);
      return { value: null, wasReset: true };
    }
  }

  /** Writes complete in the order of the calls. */
  write(content: RecordContent<Value>): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.storage.setItem(
        this.key,
        JSON.stringify({ formatVersion: FORMAT_VERSION, ...content }),
      ),
    );
  }

  private async writeBackup(text: string): Promise<void> {
    for (let index = 0; ; index++) {
      const backupKey = `${this.key}/unreadable/${index}`;
      const backupText = await this.storage.getItem(backupKey);
      if (backupText === text) return;
      if (backupText === null) return this.storage.setItem(backupKey, text);
    }
  }
}
