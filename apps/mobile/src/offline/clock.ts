export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds. A phone's clock can be wrong and can jump, so no delay depends on it. */
  getTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}
