import type { WorkspaceContext } from "../workspaceContext";
import { Delay } from "./delay";
import { OutboxSender } from "./outboxSender";
import { PhotoUploader } from "./photoUploader";

const POLL_INTERVAL_MS = 30_000;

/** Runs the outbox and the photo queue independently, and again every 30 s while work is waiting. */
export class SyncScheduler {
  private readonly outboxSender: OutboxSender;
  private readonly photoUploader: PhotoUploader;
  private readonly pollDelay: Delay;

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
    this.pollDelay = new Delay(context.clock, requestSync);
  }

  /** Resolves when both queues have done what they can. Never rejects. */
  async sync(): Promise<void> {
    if (this.context.signal.aborted) return;
    await this.outboxSender.sendAll();
    this.schedulePoll();
    await this.photoUploader.uploadAll();
    this.schedulePoll();
  }

  cancelPhotoWait(photoId: string): void {
    this.photoUploader.waits.cancel(photoId);
  }

  cancelPhotoWaits(): void {
    this.photoUploader.waits.cancelAll();
  }

  cancelTimers(): void {
    this.pollDelay.cancel();
    this.outboxSender.cancelTimers();
    this.photoUploader.cancelTimers();
  }

  private schedulePoll(): void {
    // A run that outlived its session may have started timers.
    if (this.context.signal.aborted) return this.cancelTimers();
    if (!this.outboxSender.hasWork() && !this.photoUploader.hasWork())
      return this.pollDelay.cancel();
    if (!this.pollDelay.isRunning) this.pollDelay.start(POLL_INTERVAL_MS);
  }
}
