import type { HttpAdapter } from "../api/httpClient";
import { loadDeviceId } from "../auth/deviceId";
import { SessionManager } from "../auth/sessionManager";
import { SessionStorage } from "../auth/sessionStorage";
import type { FileStorage } from "../device/fileStorage";
import type { KeyValueStorage } from "../device/keyValueStorage";
import type { TokenStorage } from "../device/tokenStorage";
import { chunkLargeValues } from "./chunkedStorage";
import { type Clock, systemClock } from "./clock";
import { prioritizeFileMoves, prioritizeValueWrites } from "./priorityStorage";
import { openWorkspace } from "./workspace";

export interface StaffServicesOptions {
  apiBaseUrl: string;
  httpAdapter: HttpAdapter;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Frees the storage that re-downloadable data occupies. */
  evictCache: () => Promise<void>;
  clock?: Clock;
}

export type StaffServices = ReturnType<typeof createStaffServices>;

/** The entry point of sessions and offline inspections. It has no effect until `start`. */
export function createStaffServices(options: StaffServicesOptions) {
  const { generateId, evictCache, clock = systemClock } = options;
  const storage = prioritizeValueWrites(
    chunkLargeValues(options.storage, generateId),
    evictCache,
  );
  const fileStorage = prioritizeFileMoves(options.fileStorage, evictCache);

  const sessions = new SessionManager({
    apiBaseUrl: options.apiBaseUrl,
    httpAdapter: options.httpAdapter,
    sessionStorage: new SessionStorage(storage, options.tokenStorage),
    openWorkspace: async (session) =>
      openWorkspace({
        ...session,
        deviceId: await loadDeviceId(storage, generateId),
        storage,
        fileStorage,
        clock,
        generateId,
      }),
  });

  return {
    getState: sessions.state.getState,
    subscribe: sessions.state.subscribe,
    getWorkspace: () => sessions.getWorkspace(),

    getClient(staffId: string) {
      const workspace = sessions.getActiveWorkspace();
      if (workspace?.staffId !== staffId)
        throw new Error(`staffId "${staffId}" is not signed in`);
      return workspace.client;
    },

    start: () => sessions.start(),
    stop: () => sessions.stop(),
    signIn: (email: string, password: string) =>
      sessions.signIn(email, password),
    signOut: () => sessions.signOut(),

    notifyReconnect: () =>
      void sessions.getActiveWorkspace()?.handleReconnect(),
    notifyDisconnect: () => sessions.getActiveWorkspace()?.handleDisconnect(),
    notifyForeground: () => void sessions.handleForeground(),
  };
}
