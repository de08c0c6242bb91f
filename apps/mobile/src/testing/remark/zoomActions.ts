import {
  act,
  fireEventAsync,
  screen,
  within,
} from "@testing-library/react-native";
import { Image } from "expo-image";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import type { Point, Size } from "../../components/viewer/zoomGeometry";

/** Reports what the native views would: the size of the first zoom surface, and of its image. */
export async function layOutZoomSurface(viewportSize: Size, imageSize: Size) {
  const [viewport] = await screen.findAllByTestId("zoom-viewport");
  await fireEventAsync(viewport!, "layout", {
    nativeEvent: { layout: viewportSize },
  });
  await fireEventAsync(within(viewport!).UNSAFE_getByType(Image), "load", {
    source: imageSize,
  });
}

async function fireGesture(testId: string, events: object[]) {
  // Gesture Handler attaches the callbacks of a render in a later task.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

export const tapSurface = (point: Point) =>
  fireGesture("zoom-tap", [point, point]);

/** Stops the clock, so that a slow machine does not separate the taps. */
export async function doubleTapSurface(point: Point) {
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now());
  await tapSurface(point);
  await tapSurface(point);
  clock.mockRestore();
}

export function pinchSurface({ x: focalX, y: focalY }: Point, scale: number) {
  const start = { focalX, focalY, scale: 1 };
  return fireGesture("zoom-pinch", [start, start, { ...start, scale }]);
}

export function panSurface({ x: translationX, y: translationY }: Point) {
  const start = { translationX: 0, translationY: 0 };
  return fireGesture("zoom-pan", [
    start,
    start,
    { translationX, translationY },
  ]);
}
