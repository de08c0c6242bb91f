import type { Point } from "./zoomGeometry";

/** From the release of the first tap to the release of the second. */
const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 40;

/** x and y are viewport coordinates, and time is in epoch milliseconds. */
export interface Tap extends Point {
  time: number;
}

export function createTap(x: number, y: number): Tap {
  "worklet";
  return { x, y, time: Date.now() };
}

/** Gesture Handler's own double tap would hold every single tap back until it fails. */
export function isDoubleTap(firstTap: Tap | null, secondTap: Tap): boolean {
  "worklet";
  return (
    firstTap !== null &&
    secondTap.time - firstTap.time <= MAX_INTERVAL_MS &&
    Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y) <=
      MAX_DISTANCE
  );
}
