import { MediaStorage } from "@novosel/api/infra/media/mediaStorage";

export class MemoryMediaStorage extends MediaStorage {
  readonly objects: Map<string, Buffer>;

  constructor(initialObjects: Iterable<[string, Buffer]> = []) {
    super();
    this.objects = new Map(initialObjects);
  }

  async write(key: string, bytes: Buffer): Promise<void> {
    this.objects.set(key, bytes);
  }

  async read(key: string): Promise<Buffer | null> {
    return this.objects.get(key) ?? null;
  }

  async has(key: string): Promise<boolean> {
    return this.objects.has(key);
  }

  async delete(key: string): Promise<void> {
    this.objects.delete(key);
  }

  async checkHealth(): Promise<void> {}
}
