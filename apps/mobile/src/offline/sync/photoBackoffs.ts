import type { CancelTimer } from "../clock";
import type { WorkspaceContext } from "../workspaceContext";

/** The backoff timers of photos. They live in memory, so a launch retries at once. */
export class PhotoBackoffs {
  private readonly backoffsByPhotoId = new Map<
    string,
    { endTime: number; cancelTimer: CancelTimer }
  >();

  constructor(
    private readonly context: Pick<WorkspaceContext, "clock" | "state">,
    private readonly onElapsed: () => void,
  ) {}

  has(photoId: string): boolean {
    return this.backoffsByPhotoId.has(photoId);
  }

  start(photoId: string, delayMs: number): void {
    const { clock } = this.context;
    const cancelTimer = clock.startTimer(() => {
      this.cancel(photoId);
      this.onElapsed();
    }, delayMs);
    const endTime = clock.getTime() + delayMs;
    this.backoffsByPhotoId.set(photoId, { endTime, cancelTimer });
    this.publishEndTimes();
  }

  cancel(photoId: string): void {
    this.backoffsByPhotoId.get(photoId)?.cancelTimer();
    if (this.backoffsByPhotoId.delete(photoId)) this.publishEndTimes();
  }

  cancelAll(): void {
    this.backoffsByPhotoId.forEach((backoff) => backoff.cancelTimer());
    this.backoffsByPhotoId.clear();
    this.publishEndTimes();
  }

  private publishEndTimes(): void {
    const nextAttemptTimesByPhotoId = Object.fromEntries(
      Array.from(this.backoffsByPhotoId, ([id, backoff]) => [
        id,
        backoff.endTime,
      ]),
    );
    this.context.state.setState({ nextAttemptTimesByPhotoId });
  }
}
