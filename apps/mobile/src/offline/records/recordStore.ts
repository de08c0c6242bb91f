import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { Mutex } from "async-mutex";
import type { Observable } from "../observable";
import { buildInspectionView } from "../view/inspectionView";
import { buildUnreadableEntry } from "../view/queueEntries";
import type { InspectionView } from "../view/types";
import type { WorkspaceDependencies } from "../workspaceContext";
import type { WorkspaceState } from "../workspaceState";
import { getInspectionPaths } from "./paths";
import { reconcilePhotos } from "./photoRules";
import { hasLocalWork, type InspectionRecord, listPhotoFiles } from "./record";
import { RecordStorage } from "./recordStorage";

type RecordUpdater = (
  record: InspectionRecord,
  view: InspectionView,
) => InspectionRecord;

/**
 * One user's records. Changes run serially, each on the latest value, and reach the published
 * state only after they are stored: whatever a screen shows survives the app being killed.
 */
export class RecordStore {
  private records = new Map<string, InspectionRecord>();
  private isClosed = false;
  private readonly recordStorage: RecordStorage;
  private readonly mutex = new Mutex();

  constructor(
    private readonly dependencies: WorkspaceDependencies,
    private readonly state: Observable<WorkspaceState>,
  ) {
    const { storage, staff } = dependencies;
    this.recordStorage = new RecordStorage(storage, staff.id);
  }

  async load(): Promise<void> {
    this.records = await this.recordStorage.readAll();
    for (const record of this.records.values()) {
      this.publishView(record);
      await this.deleteUnreferencedPhotos(record);
    }
    this.publishUnreadableRecords();
  }

  get(inspectionId: string): InspectionRecord | undefined {
    return this.records.get(inspectionId);
  }

  getAll(): InspectionRecord[] {
    return [...this.records.values()];
  }

  /** The inspection's record is initialRecord if it has none yet. */
  upsert(initialRecord: InspectionRecord, updater: RecordUpdater) {
    const inspectionId = initialRecord.snapshot.id;
    return this.runExclusive(() =>
      this.records.has(inspectionId)
        ? this.applyUpdater(inspectionId, updater)
        : this.commit(initialRecord),
    );
  }

  update(inspectionId: string, updater: RecordUpdater): Promise<void> {
    return this.runExclusive(() => this.applyUpdater(inspectionId, updater));
  }

  removeIfSynced(inspectionId: string): Promise<void> {
    return this.runExclusive(async () => {
      const record = this.records.get(inspectionId);
      if (!record || hasLocalWork(record)) return;
      await this.recordStorage.remove(inspectionId);
      this.records.delete(inspectionId);
      const { [inspectionId]: removedView, ...viewsById } =
        this.state.getState().viewsById;
      this.state.setState({ viewsById });
      await this.deleteDirectoryIfUnused(inspectionId);
    });
  }

  removeUnreadable(storageKey: string, inspectionId: string): Promise<void> {
    return this.runExclusive(async () => {
      await this.recordStorage.removeUnreadableRecord(storageKey);
      this.publishUnreadableRecords();
      await this.deleteDirectoryIfUnused(inspectionId);
    });
  }

  waitForWrites(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  /** Finishes the queued changes and refuses later ones. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.waitForWrites();
  }

  private async runExclusive(change: () => Promise<void>): Promise<void> {
    if (this.isClosed) throw new Error("The record store is closed");
    await this.mutex.runExclusive(change);
  }

  private async applyUpdater(inspectionId: string, updater: RecordUpdater) {
    const record = this.records.get(inspectionId);
    const view = this.state.getState().viewsById[inspectionId];
    if (!record || !view)
      throw new Error(`No record for inspectionId "${inspectionId}"`);

    const updatedRecord = updater(record, view);
    if (updatedRecord === record) return;
    const nextRecord = reconcilePhotos(updatedRecord);
    await this.commit(nextRecord);
    const paths = listPhotoFiles(record).map((photo) => photo.localPath);
    await this.deleteFilesMissingFrom(nextRecord, paths);
  }

  private async commit(record: InspectionRecord): Promise<void> {
    await this.recordStorage.write(record);
    this.records.set(record.snapshot.id, record);
    this.publishView(record);
  }

  private publishView(record: InspectionRecord): void {
    const { viewsById } = this.state.getState();
    const inspectionId = record.snapshot.id;
    const view = copyWithStructuralSharing(
      viewsById[inspectionId],
      buildInspectionView(record, this.dependencies.staff),
    );
    if (view === viewsById[inspectionId]) return;
    this.state.setState({ viewsById: { ...viewsById, [inspectionId]: view } });
  }

  private publishUnreadableRecords(): void {
    const { unreadableRecords } = this.recordStorage;
    const unreadableEntries = unreadableRecords.map(buildUnreadableEntry);
    this.state.setState({ unreadableEntries });
  }

  /** A kill between a file operation and the record's write leaves such files. */
  private async deleteUnreferencedPhotos(record: InspectionRecord) {
    const { fileStorage, staff } = this.dependencies;
    const inspectionId = record.snapshot.id;
    if (this.recordStorage.hasUnreadableRecord(inspectionId)) return;
    const { photoDirectory } = getInspectionPaths(staff.id, inspectionId);
    const paths = await fileStorage.listFiles(photoDirectory).catch(() => []);
    await this.deleteFilesMissingFrom(record, paths);
  }

  /** A failed deletion is ignored: the next launch repeats it. */
  private async deleteFilesMissingFrom(
    record: InspectionRecord,
    paths: string[],
  ) {
    const usedPaths = new Set(
      listPhotoFiles(record).map((photo) => photo.localPath),
    );
    await Promise.allSettled(
      paths
        .filter((path) => !usedPaths.has(path))
        .map((path) => this.dependencies.fileStorage.deleteFile(path)),
    );
  }

  private async deleteDirectoryIfUnused(inspectionId: string) {
    const { fileStorage, staff } = this.dependencies;
    if (this.records.has(inspectionId)) return;
    if (this.recordStorage.hasUnreadableRecord(inspectionId)) return;
    const { directory } = getInspectionPaths(staff.id, inspectionId);
    await fileStorage.deleteDirectory(directory);
  }
}
