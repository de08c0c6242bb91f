import {
  ImageManipulator,
  type ImageRef,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from "expo-image-manipulator";

/**
 * Writes a JPEG to the cache directory. Its longest side is at most maxSide pixels, and a smaller
 * image is not enlarged.
 */
export async function resizeImage(
  uri: string,
  maxSide: number,
  options: Omit<SaveOptions, "format">,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxSide) {
      const size = width >= height ? { width: maxSide } : { height: maxSide };
      resized = await context.resize(size).renderAsync();
    }
    return await (resized ?? original).saveAsync({
      ...options,
      format: SaveFormat.JPEG,
    });
  } finally {
    // The garbage collector does not see the size of native bitmaps.
    resized?.release();
    original?.release();
    context.release();
  }
}
