import { randomUUID } from "node:crypto";
import type { HttpAdapter } from "../../api/httpClient";
import type { RemarkFields } from "../../offline/records/record";
import {
  createStaffServices,
  type StaffServices,
} from "../../offline/staffServices";
import { listQueueEntries } from "../../offline/view/syncQueue";
import { createManualClock } from "../doubles/manualClock";
import { createMemoryFileStorage } from "../doubles/memoryFileStorage";
import { createMemoryKeyValueStorage } from "../doubles/memoryKeyValueStorage";
import { createMemoryTokenStorage } from "../doubles/memoryTokenStorage";

export const CACHE_KEY = "cache/catalog";

interface RemarkInput extends Partial<RemarkFields> {
  /** Edits this remark; without it, adds one. */
  remarkId?: string;
  photoCount?: number;
}

/** The staff services on in-memory device adapters, which outlive a relaunch. */
export class TestPhone {
  readonly storage = createMemoryKeyValueStorage();
  readonly tokenStorage = createMemoryTokenStorage();
  readonly fileStorage = createMemoryFileStorage();
  services!: StaffServices;
  photoBytes: Uint8Array<ArrayBuffer> | undefined;
  private process = { isKilled: false };

  constructor(
    private readonly apiBaseUrl: string,
    private readonly httpAdapter: Extract<HttpAdapter, CallableFunction>,
    readonly clock = createManualClock(),
  ) {}

  get workspace() {
    return this.services.getWorkspace();
  }

  get session() {
    return this.services.getState().session;
  }

  get state() {
    return this.services.getState().workspace;
  }

  get queue() {
    return listQueueEntries(this.state);
  }

  /** Kills the running app without warning, if there is one, and starts it. */
  async launch(): Promise<void> {
    this.kill();
    const process = { isKilled: false };
    this.process = process;
    const { httpAdapter } = bindToProcess(process, {
      httpAdapter: this.httpAdapter,
    });
    const storage = bindToProcess(process, this.storage);
    this.services = createStaffServices({
      apiBaseUrl: this.apiBaseUrl,
      httpAdapter,
      storage,
      tokenStorage: bindToProcess(process, this.tokenStorage),
      fileStorage: bindToProcess(process, this.fileStorage),
      clock: this.clock,
      generateId: randomUUID,
      evictCache: () => storage.removeItem(CACHE_KEY),
    });
    await this.services.start();
  }

  kill(): void {
    this.process.isKilled = true;
  }

  /** Resolves once the first sync has ended. */
  async signIn(email: string, password: string): Promise<void> {
    await this.services.signIn(email, password);
    await this.workspace.sync();
  }

  /** Does what the remark editor does, from opening to Save. */
  async saveRemark(inspectionId: string, input: RemarkInput = {}) {
    const { workspace } = this;
    const { photoCount = 0, remarkId: existingId, ...fields } = input;
    const remarkId = await workspace.startRemarkDraft(
      inspectionId,
      existingId
        ? { remarkId: existingId }
        : { itemId: input.itemId ?? "walls" },
    );
    const photoIds: string[] = [];
    while (photoIds.length < photoCount) {
      const uri = this.fileStorage.addSourceFile(this.photoBytes);
      photoIds.push(await workspace.addDraftPhoto(inspectionId, remarkId, uri));
    }
    await workspace.saveRemark(inspectionId, remarkId, {
      text: "Crack",
      ...fields,
    });
    return { remarkId, photoIds };
  }

  listPhotoFiles(): string[] {
    const paths = [...this.fileStorage.files.keys()];
    return paths.filter((path) => path.includes("/photos/"));
  }
}

/** After a kill, the adapter's calls have no effect and never return. */
function bindToProcess<Adapter extends object>(
  process: { isKilled: boolean },
  adapter: Adapter,
): Adapter {
  const neverSettling = () => new Promise(() => {});
  const methods = Object.keys(adapter).map((name) => [
    name,
    (...args: unknown[]) =>
      process.isKilled
        ? neverSettling()
        : Reflect.get(
            adapter,
            name,
          )(...args).finally(() =>
            process.isKilled ? neverSettling() : undefined,
          ),
  ]);
  return Object.fromEntries(methods);
}
