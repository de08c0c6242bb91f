// Gesture callbacks call these functions on the UI thread. A worklet captures its dependencies
// where it is defined, so each function stands below those that it calls.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Scales the image around its centre, then moves that centre by x and y. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The image at scale 1, centred in the viewport. */
  image: Size;
  /** The margin that stays visible around the image's edges. */
  padding: number;
}

export const MIN_SCALE = 1;
export const MAX_SCALE = 6;
export const FITTED_TRANSFORM: ZoomTransform = { scale: MIN_SCALE, x: 0, y: 0 };

/** Fits an image of aspectRatio (width / height) into the viewport. Null fills the viewport. */
export function calculateLayout(
  viewport: Size,
  aspectRatio: number | null,
  padding = 0,
): ZoomLayout {
  const maxWidth = Math.max(0, viewport.width - 2 * padding);
  const maxHeight = Math.max(0, viewport.height - 2 * padding);
  if (aspectRatio === null)
    return { viewport, padding, image: { width: maxWidth, height: maxHeight } };
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  return { viewport, padding, image: { width, height: width / aspectRatio } };
}

export function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

/** Keeps the image centred on an axis where it fits, and otherwise keeps its edges outside the viewport. */
export function clampTranslation(
  { scale, x, y }: ZoomTransform,
  { viewport, image, padding }: ZoomLayout,
): ZoomTransform {
  "worklet";
  const maxX = Math.max(
    0,
    (image.width * scale - viewport.width) / 2 + padding,
  );
  const maxY = Math.max(
    0,
    (image.height * scale - viewport.height) / 2 + padding,
  );
  return {
    scale,
    x: clampValue(x, -maxX, maxX),
    y: clampValue(y, -maxY, maxY),
  };
}

/** Converts viewport coordinates to fractions of the image: (0, 0) is its top left, (1, 1) its bottom right. */
export function toImagePoint(
  viewportPoint: Point,
  { scale, x, y }: ZoomTransform,
  { viewport, image }: ZoomLayout,
): Point {
  "worklet";
  return {
    x: (viewportPoint.x - viewport.width / 2 - x) / (image.width * scale) + 0.5,
    y:
      (viewportPoint.y - viewport.height / 2 - y) / (image.height * scale) +
      0.5,
  };
}

/** Returns the transform that shows imagePoint at viewportPoint, as far as the limits allow. */
export function zoomToPoint(
  imagePoint: Point,
  viewportPoint: Point,
  requestedScale: number,
  layout: ZoomLayout,
): ZoomTransform {
  "worklet";
  const { viewport, image } = layout;
  const scale = clampValue(requestedScale, MIN_SCALE, MAX_SCALE);
  const x =
    viewportPoint.x -
    viewport.width / 2 -
    (imagePoint.x - 0.5) * image.width * scale;
  const y =
    viewportPoint.y -
    viewport.height / 2 -
    (imagePoint.y - 0.5) * image.height * scale;
  return clampTranslation({ scale, x, y }, layout);
}
