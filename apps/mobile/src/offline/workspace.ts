import { ApiError, ConnectionError } from "../api/errors";
import { AssignedListLoader } from "./download/assignedListLoader";
import { InspectionLoader } from "./download/inspectionLoader";
import { PhotoResolver } from "./download/photoResolver";
import { createEditActions } from "./edits/editActions";
import { createObservable } from "./observable";
import { RecordStore } from "./records/recordStore";
import { SyncScheduler } from "./sync/syncScheduler";
import type {
  WorkspaceContext,
  WorkspaceDependencies,
} from "./workspaceContext";
import { EMPTY_WORKSPACE_STATE } from "./workspaceState";

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

/** Loads one user's stored work. Makes no request. */
export async function openWorkspace(dependencies: WorkspaceDependencies) {
  const state = createObservable(EMPTY_WORKSPACE_STATE);
  const records = new RecordStore(dependencies, state);
  const context: WorkspaceContext = { ...dependencies, state, records };

  const inspectionLoader: InspectionLoader = new InspectionLoader(context, () =>
    scheduler.handleSnapshot(),
  );
  const loadInspection = (id: string) => inspectionLoader.load(id);
  const listLoader = new AssignedListLoader(context, inspectionLoader);
  const photoResolver = new PhotoResolver(context);
  const scheduler = new SyncScheduler(context, loadInspection);
  const { retryFailedUploads, ...editActions } = createEditActions(
    context,
    scheduler,
  );

  await records.load();
  await inspectionLoader.restorePlanUris();
  await listLoader.restoreList();
  state.setState({ lastSyncedAt: getLatestFetchTime(context) });
  trackConnectivity(context);

  async function refreshAndDownload(): Promise<void> {
    await listLoader.refreshList();
    await listLoader.downloadInspections();
  }

  /** Sends waiting work and downloads changes. Never rejects. */
  async function sync(): Promise<void> {
    await Promise.all([scheduler.sync(), refreshAndDownload()]);
  }

  function syncWithoutBackoff(): Promise<void> {
    scheduler.cancelPhotoBackoffs();
    return sync();
  }

  return {
    ...editActions,
    staffId: context.staff.id,
    client: context.client,
    getState: state.getState,
    subscribe: state.subscribe,

    getInspectionView: (inspectionId: string) =>
      state.getState().viewsById[inspectionId],
    loadInspection,

    /** Resolves after the list request, without waiting for the downloads that follow it. */
    async refreshAssignedInspections(): Promise<void> {
      await listLoader.refreshList();
      void listLoader.downloadInspections();
    },

    findPhotoUri: (inspectionId: string, photoId: string) =>
      photoResolver.findUri(inspectionId, photoId),
    getPhotoUri: (inspectionId: string, photoId: string) =>
      photoResolver.getUri(inspectionId, photoId),

    sync,
    handleReconnect: syncWithoutBackoff,
    handleDisconnect: () => state.setState({ isOnline: false }),

    /** The user's request to sync: it also retries photos that used up their attempts. */
    async syncNow(): Promise<void> {
      await Promise.allSettled([retryFailedUploads()]);
      await syncWithoutBackoff();
    },

    /** Call after aborting the signal. Edits are still stored, for an editor that is closing. */
    async stopSync(): Promise<void> {
      scheduler.cancelTimers();
      await records.waitForWrites();
    },

    /** Call before another workspace reads the same records. */
    closeRecords: () => records.close(),
  };
}

function getLatestFetchTime({ records, state }: WorkspaceContext) {
  const { assignedList } = state.getState();
  const times = [...records.getAll(), ...(assignedList ? [assignedList] : [])]
    .map(({ fetchedAt }) => fetchedAt)
    .sort();
  return times.pop() ?? null;
}

/** The outcome of the latest request decides: a connected network may still not reach the API. */
function trackConnectivity({ client, state }: WorkspaceContext): void {
  client.interceptors.response.use(
    (response) => {
      state.setState({ isOnline: true });
      return response;
    },
    (error: unknown) => {
      if (error instanceof ApiError) state.setState({ isOnline: true });
      if (error instanceof ConnectionError) state.setState({ isOnline: false });
      throw error;
    },
  );
}
