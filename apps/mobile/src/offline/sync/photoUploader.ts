import { ApiError, ConnectionError } from "../../api/errors";
import { uploadPhoto } from "../../api/photos";
import { isApiReachable } from "../../api/sync";
import type { UploadPart } from "../../device/fileStorage";
import { getTimestamp } from "../clock";
import {
  confirmUpload,
  failPhoto,
  listUploadablePhotos,
  updatePhoto,
} from "../records/photoRules";
import type { LocalPhoto } from "../records/record";
import type { WorkspaceContext } from "../workspaceContext";
import { RestartableTimer } from "./restartableTimer";
import { getRetryAfterMs, isPermanentFailure } from "./failures";
import { PhotoBackoffs } from "./photoBackoffs";
import { createSerialTask } from "./serialTask";

/** The backoff after failures 1 to 4. The next failure marks the photo failed. */
const BACKOFF_MS = [5_000, 30_000, 120_000, 600_000];

interface Upload {
  inspectionId: string;
  photo: LocalPhoto;
}

/** Uploads photos one at a time. */
export class PhotoUploader {
  readonly uploadAll = createSerialTask(() => this.uploadEachPhoto());
  readonly backoffs: PhotoBackoffs;
  private readonly retryAfterTimer: RestartableTimer;

  constructor(
    private readonly context: WorkspaceContext,
    requestSync: () => void,
    private readonly reloadInspection: (inspectionId: string) => Promise<void>,
  ) {
    this.backoffs = new PhotoBackoffs(context, requestSync);
    this.retryAfterTimer = new RestartableTimer(context.clock, requestSync);
  }

  hasUploadablePhoto(): boolean {
    return this.findNextUpload() !== undefined;
  }

  cancelTimers(): void {
    this.backoffs.cancelAll();
    this.retryAfterTimer.cancel();
  }

  private async uploadEachPhoto(): Promise<void> {
    try {
      while (!this.retryAfterTimer.isRunning) {
        const upload = this.findNextUpload();
        if (!upload) return;
        await this.attemptUpload(upload);
      }
    } catch {
      // No connection, or a result that cannot be stored: the queue waits for the next sync.
    } finally {
      this.context.state.setState({ activeUpload: null });
    }
  }

  private findNextUpload(): Upload | undefined {
    for (const record of this.context.records.getAll()) {
      const photo = listUploadablePhotos(record).find(
        ({ id }) => !this.backoffs.has(id),
      );
      if (photo) return { inspectionId: record.snapshot.id, photo };
    }
    return undefined;
  }

  private async attemptUpload(upload: Upload): Promise<void> {
    const { fileStorage, records, state, clock } = this.context;
    const { inspectionId, photo } = upload;
    const file = await fileStorage.getUploadPart(photo.localPath);
    if (!file) return this.markFailed(upload, "photo_file_missing");

    let remoteKey: string;
    try {
      remoteKey = await this.sendFile(photo, file);
    } catch (error) {
      return this.handleFailure(upload, error);
    }
    await records.update(inspectionId, (record) =>
      confirmUpload(record, photo, remoteKey),
    );
    state.setState({ lastSyncedAt: getTimestamp(clock) });
  }

  private sendFile(photo: LocalPhoto, file: UploadPart): Promise<string> {
    const { client, state } = this.context;
    const photoId = photo.id;
    const activeUpload = { photoId, sentBytes: null, totalBytes: null };
    state.setState({ activeUpload });

    return uploadPhoto(client, photo, file, ({ loaded, total }) => {
      // axios throttles progress events, so one can arrive after the request has ended.
      if (state.getState().activeUpload?.photoId !== photoId) return;
      state.setState({
        activeUpload: { photoId, sentBytes: loaded, totalBytes: total ?? null },
      });
    });
  }

  private async handleFailure(upload: Upload, error: unknown): Promise<void> {
    this.context.state.setState({ activeUpload: null });
    if (isPermanentFailure(error)) {
      await this.markFailed(upload, error.code);
      // A reassignment or deletion affects the other photos too; this spares their uploads.
      return this.reloadInspection(upload.inspectionId);
    }
    if (!(await this.isFailureOfUpload(error))) throw error;

    const retryAfterMs = getRetryAfterMs(error);
    if (retryAfterMs) this.retryAfterTimer.start(retryAfterMs);
    await this.countFailure(upload);
  }

  /** Time offline is not a failure: a broken transfer counts only if the API answers other requests. */
  private async isFailureOfUpload(error: unknown): Promise<boolean> {
    if (error instanceof ConnectionError)
      return isApiReachable(this.context.client);
    return error instanceof ApiError;
  }

  private async countFailure({ inspectionId, photo }: Upload): Promise<void> {
    let backoffMs: number | undefined;
    await this.context.records.update(inspectionId, (record) =>
      updatePhoto(record, photo.id, (current) => {
        backoffMs = BACKOFF_MS[current.attempts];
        const next = { ...current, attempts: current.attempts + 1 };
        return backoffMs ? next : failPhoto(next, "upload_failed");
      }),
    );
    if (backoffMs) this.backoffs.start(photo.id, backoffMs);
  }

  private markFailed({ inspectionId, photo }: Upload, errorCode: string) {
    return this.context.records.update(inspectionId, (record) =>
      updatePhoto(record, photo.id, (current) => failPhoto(current, errorCode)),
    );
  }
}
