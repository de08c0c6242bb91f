import type { CancelTimer } from "../clock";
import type { WorkspaceContext } from "../workspaceContext";

/** The backoff timers of photos. They live in memory, so a launch retries at once. */
export class PhotoWaits {
  private readonly waitsByPhotoId = new Map<
    string,
    { endTime: number; cancelTimer: CancelTimer }
  >();

  constructor(
    private readonly context: Pick<WorkspaceContext, "clock" | "state">,
    private readonly onElapsed: () => void,
  ) {}

  has(photoId: string): boolean {
    return this.waitsByPhotoId.has(photoId);
  }

  start(photoId: string, delayMs: number): void {
    const { clock } = this.context;
    const cancelTimer = clock.startTimer(() => {
      this.cancel(photoId);
      this.onElapsed();
    }, delayMs);
    const endTime = clock.getTime() + delayMs;
    this.waitsByPhotoId.set(photoId, { endTime, cancelTimer });
    this.publishEndTimes();
  }

  cancel(photoId: string): void {
    this.waitsByPhotoId.get(photoId)?.cancelTimer();
    if (this.waitsByPhotoId.delete(photoId)) this.publishEndTimes();
  }

  cancelAll(): void {
    this.waitsByPhotoId.forEach((wait) => wait.cancelTimer());
    this.waitsByPhotoId.clear();
    this.publishEndTimes();
  }

  private publishEndTimes(): void {
    const nextAttemptTimesByPhotoId = Object.fromEntries(
      Array.from(this.waitsByPhotoId, ([id, wait]) => [id, wait.endTime]),
    );
    this.context.state.setState({ nextAttemptTimesByPhotoId });
  }
}
