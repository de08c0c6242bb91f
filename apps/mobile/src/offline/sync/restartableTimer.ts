import type { CancelTimer, Clock } from "../clock";

/** A timer that knows whether it is running. */
export class RestartableTimer {
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onElapsed: () => void,
  ) {}

  get isRunning(): boolean {
    return this.cancelTimer !== null;
  }

  start(delayMs: number): void {
    this.cancel();
    this.cancelTimer = this.clock.startTimer(() => {
      this.cancelTimer = null;
      this.onElapsed();
    }, delayMs);
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
