import type { Staff } from "@novosel/domain";
import type { AxiosInstance } from "axios";
import type { FileStorage } from "../device/fileStorage";
import type { KeyValueStorage } from "../device/keyValueStorage";
import type { Clock } from "./clock";
import type { Observable } from "./observable";
import type { RecordStore } from "./records/recordStore";
import type { WorkspaceState } from "./workspaceState";

export interface WorkspaceDependencies {
  staff: Staff;
  deviceId: string;
  client: AxiosInstance;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  storage: KeyValueStorage;
  fileStorage: FileStorage;
  clock: Clock;
  generateId: () => string;
}

/** What the parts of one user's workspace share. */
export interface WorkspaceContext extends WorkspaceDependencies {
  state: Observable<WorkspaceState>;
  records: RecordStore;
}
