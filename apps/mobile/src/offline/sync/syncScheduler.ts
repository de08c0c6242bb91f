import type { WorkspaceContext } from "../workspaceContext";
import { RestartableTimer } from "./restartableTimer";
import { OutboxSender } from "./outboxSender";
import { PhotoUploader } from "./photoUploader";

const POLL_INTERVAL_MS = 30_000;

/** Runs the outbox and the photo queue independently, and again every 30 s while work is waiting. */
export class SyncScheduler {
  private readonly outboxSender: OutboxSender;
  private readonly photoUploader: PhotoUploader;
  private readonly pollTimer: RestartableTimer;

  constructor(
    private readonly context: WorkspaceContext,
    reloadInspection: (inspectionId: string) => Promise<void>,
  ) {
    const requestSync = () => void this.sync();
    this.outboxSender = new OutboxSender(context, requestSync);
    this.photoUploader = new PhotoUploader(
      context,
      requestSync,
      reloadInspection,
    );
    this.pollTimer = new RestartableTimer(context.clock, requestSync);
  }

  /** Resolves when both queues have done what they can. Never rejects. */
  async sync(): Promise<void> {
    if (this.context.signal.aborted) return;
    await this.outboxSender.sendAll();
    this.schedulePoll();
    await this.photoUploader.uploadAll();
    this.schedulePoll();
  }

  /** A snapshot that was read before an upload and arrives after it makes that photo pending again. */
  handleSnapshot(): void {
    if (this.photoUploader.hasUploadablePhoto()) void this.sync();
  }

  cancelPhotoBackoff(photoId: string): void {
    this.photoUploader.backoffs.cancel(photoId);
  }

  cancelPhotoBackoffs(): void {
    this.photoUploader.backoffs.cancelAll();
  }

  cancelTimers(): void {
    this.pollTimer.cancel();
    this.outboxSender.cancelTimers();
    this.photoUploader.cancelTimers();
  }

  private schedulePoll(): void {
    // A run that outlived its session may have started timers.
    if (this.context.signal.aborted) return this.cancelTimers();
    if (
      !this.outboxSender.hasSendableOperations() &&
      !this.photoUploader.hasUploadablePhoto()
    )
      return this.pollTimer.cancel();
    if (!this.pollTimer.isRunning) this.pollTimer.start(POLL_INTERVAL_MS);
  }
}
