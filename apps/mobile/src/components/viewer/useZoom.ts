import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createTap, isDoubleTap, type Tap } from "./doubleTap";
import {
  clampTranslation,
  FITTED_TRANSFORM,
  MIN_SCALE,
  type Point,
  type Size,
  toImagePoint,
  type ZoomLayout,
  zoomToPoint,
  type ZoomTransform,
} from "./zoomGeometry";

const DOUBLE_TAP_SCALE = 2.5;
// A gloved finger slides further and rests longer than a bare one.
const MAX_TAP_DISTANCE = 16;
const MAX_TAP_DURATION_MS = 1000;
const TRANSITION = { duration: 200 };

export interface ZoomCallbacks {
  /** imagePoint is in fractions of the image, and outside 0 to 1 for a tap beside it. */
  onTap?: (imagePoint: Point, zoomedImageSize: Size) => void;
  /** onTap has already reported the first of the two taps. */
  onDoubleTap?: () => void;
  onZoomChange?: (isZoomed: boolean) => void;
}

export function useZoom(
  layout: ZoomLayout,
  { onTap, onDoubleTap, onZoomChange }: ZoomCallbacks,
) {
  // Separate values, so that panning does not update the styles that depend on scale alone.
  const scale = useSharedValue(MIN_SCALE);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const pinchStart = useSharedValue({
    scale: MIN_SCALE,
    imagePoint: { x: 0, y: 0 },
  });
  const previousTap = useSharedValue<Tap | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  // The viewport changes size when a tablet rotates.
  useEffect(() => {
    const { x, y } = clampTranslation(
      { scale: scale.get(), x: translateX.get(), y: translateY.get() },
      layout,
    );
    translateX.set(x);
    translateY.set(y);
  }, [layout, scale, translateX, translateY]);

  function reportScale(finalScale: number) {
    setIsZoomed(finalScale > MIN_SCALE);
    onZoomChange?.(finalScale > MIN_SCALE);
  }

  function reportTap(imagePoint: Point, tapScale: number) {
    onTap?.(imagePoint, {
      width: layout.image.width * tapScale,
      height: layout.image.height * tapScale,
    });
  }

  function getTransform(): ZoomTransform {
    "worklet";
    return { scale: scale.get(), x: translateX.get(), y: translateY.get() };
  }

  function setTransform(transform: ZoomTransform) {
    "worklet";
    scale.set(transform.scale);
    translateX.set(transform.x);
    translateY.set(transform.y);
  }

  function animateTransform(transform: ZoomTransform) {
    "worklet";
    scale.set(withTiming(transform.scale, TRANSITION));
    translateX.set(withTiming(transform.x, TRANSITION));
    translateY.set(withTiming(transform.y, TRANSITION));
    scheduleOnRN(reportScale, transform.scale);
  }

  const pinch = Gesture.Pinch()
    .withTestId("zoom-pinch")
    .onStart(({ focalX, focalY }) => {
      pinchStart.set({
        scale: scale.get(),
        imagePoint: toImagePoint(
          { x: focalX, y: focalY },
          getTransform(),
          layout,
        ),
      });
    })
    .onUpdate((event) => {
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers < 2) return;
      const start = pinchStart.get();
      setTransform(
        zoomToPoint(
          start.imagePoint,
          { x: event.focalX, y: event.focalY },
          start.scale * event.scale,
          layout,
        ),
      );
    })
    .onEnd(() => scheduleOnRN(reportScale, scale.get()));

  // Disabled at scale 1, which leaves horizontal swipes to an enclosing pager.
  const pan = Gesture.Pan()
    .withTestId("zoom-pan")
    .enabled(isZoomed)
    .maxPointers(1)
    .minDistance(MAX_TAP_DISTANCE)
    .onChange(({ changeX, changeY }) => {
      const current = getTransform();
      setTransform(
        clampTranslation(
          {
            scale: current.scale,
            x: current.x + changeX,
            y: current.y + changeY,
          },
          layout,
        ),
      );
    });

  const tap = Gesture.Tap()
    .withTestId("zoom-tap")
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const currentTap = createTap(x, y);
      const imagePoint = toImagePoint(currentTap, getTransform(), layout);
      if (isDoubleTap(previousTap.get(), currentTap)) {
        previousTap.set(null);
        const nextScale = isZoomed ? MIN_SCALE : DOUBLE_TAP_SCALE;
        animateTransform(
          zoomToPoint(imagePoint, currentTap, nextScale, layout),
        );
        if (onDoubleTap) scheduleOnRN(onDoubleTap);
      } else {
        previousTap.set(currentTap);
        scheduleOnRN(reportTap, imagePoint, scale.get());
      }
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap),
    transformStyle,
    scale,
    isZoomed,
    resetZoom: () => animateTransform(FITTED_TRANSFORM),
  };
}
