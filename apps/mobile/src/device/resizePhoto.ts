import { MAX_PHOTO_SIDE } from "@novosel/domain";
import { Mutex } from "async-mutex";
import { resizeImage } from "./resizeImage";

const JPEG_QUALITY = 0.8;

// A decoded 50-megapixel photo takes 200 MB, so only one is in memory at a time.
const decodingMutex = new Mutex();

/** Re-encodes a small photo too, because it may be HEIC or PNG. */
export async function resizePhoto(originalUri: string): Promise<string> {
  const { uri } = await decodingMutex.runExclusive(() =>
    resizeImage(originalUri, MAX_PHOTO_SIDE, { compress: JPEG_QUALITY }),
  );
  return uri;
}
