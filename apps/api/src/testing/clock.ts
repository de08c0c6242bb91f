import { onTestFinished, vi } from "vitest";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Fixes `Date` until the current test finishes. Timers keep running in real time. */
export function setClock(time: number | string): void {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

export function getTimestampIn(offsetMs: number): string {
  return new Date(Date.now() + offsetMs).toISOString();
}
