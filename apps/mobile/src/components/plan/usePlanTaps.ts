import { useRef } from "react";
import type { Point, Size } from "../viewer/zoomGeometry";
import { findPinAt, isOnPlan, type Pin } from "./pinGeometry";

interface PlanTapOptions {
  pins: readonly Pin[];
  /** In screen points. */
  pinTargetSize: number;
  placedPoint: Point | null;
  onPinPress: (remarkId: string) => void;
  onPlace?: (point: Point | null) => void;
}

/** A tap places the pin at once. If it turns out to begin a double tap, the pin moves back. */
export function usePlanTaps({
  pins,
  pinTargetSize,
  placedPoint,
  onPinPress,
  onPlace,
}: PlanTapOptions) {
  const lastPlacement = useRef<{ previousPoint: Point | null } | null>(null);

  function onTap(point: Point, zoomedPlanSize: Size) {
    lastPlacement.current = null;
    const pin = findPinAt(pins, point, zoomedPlanSize, pinTargetSize / 2);
    if (pin) {
      onPinPress(pin.remarkId);
    } else if (isOnPlan(point)) {
      lastPlacement.current = { previousPoint: placedPoint };
      onPlace?.(point);
    }
  }

  function onDoubleTap() {
    if (lastPlacement.current) onPlace?.(lastPlacement.current.previousPoint);
  }

  return { onTap, onDoubleTap };
}
