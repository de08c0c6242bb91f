import type { Severity } from "@novosel/domain";
import { clampValue, type Point, type Size } from "../viewer/zoomGeometry";

/** x and y are fractions of the plan image. */
export interface Pin extends Point {
  remarkId: string;
  number: number;
  severity: Severity;
}

interface PinSource {
  sequenceNumber: number;
  severity: Severity;
  planX: number | null;
  planY: number | null;
}

export const PIN_SIZE = 32;
export const PLAN_CENTER: Point = { x: 0.5, y: 0.5 };

const PIN_STEP = 0.05;
const DIRECTIONS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};
export type Direction = keyof typeof DIRECTIONS;

/** Returns null for a remark or draft that is not pinned. */
export function createPin(
  remarkId: string,
  { sequenceNumber, severity, planX, planY }: PinSource,
): Pin | null {
  if (planX === null || planY === null) return null;
  return { remarkId, number: sequenceNumber, severity, x: planX, y: planY };
}

export function isOnPlan({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** Returns the pin nearest to point, if it is within radius screen points of it. */
export function findPinAt(
  pins: readonly Pin[],
  point: Point,
  zoomedPlanSize: Size,
  radius: number,
): Pin | undefined {
  let nearestPin: Pin | undefined;
  let nearestDistance = radius;
  for (const pin of pins) {
    const distance = Math.hypot(
      (pin.x - point.x) * zoomedPlanSize.width,
      (pin.y - point.y) * zoomedPlanSize.height,
    );
    // Of two pins on one point, the later one is drawn on top.
    if (distance <= nearestDistance) {
      nearestPin = pin;
      nearestDistance = distance;
    }
  }
  return nearestPin;
}

export function stepPoint({ x, y }: Point, direction: Direction): Point {
  return {
    x: clampValue(x + DIRECTIONS[direction].x * PIN_STEP, 0, 1),
    y: clampValue(y + DIRECTIONS[direction].y * PIN_STEP, 0, 1),
  };
}
