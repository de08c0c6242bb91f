import { createHash } from "node:crypto";
import { MAX_PHOTO_PIXELS } from "@novosel/domain";
import sharp from "sharp";
import { getErrorMessage } from "../getErrorMessage.ts";
import type { MediaStorage } from "./mediaStorage.ts";
import { buildCatalogImageKey, MEDIA_ID_LENGTH } from "./storageKeys.ts";

const FULL_SIDE = 2400;
const THUMBNAIL_SIDE = 480;
const ENCODING_TIMEOUT_SECONDS = 30;

/** The bytes are not an image that can be decoded within the limits. */
export class InvalidImageError extends Error {}

/** Stores an image in both sizes, without its metadata, and returns its content-derived media id. */
export async function storeCatalogImage(
  storage: MediaStorage,
  bytes: Buffer,
): Promise<string> {
  const mediaId = createHash("sha256")
    .update(bytes)
    .digest("hex")
    .slice(0, MEDIA_ID_LENGTH);
  const fullKey = buildCatalogImageKey(mediaId, "full");
  if (await storage.has(fullKey)) return mediaId;

  const thumbnail = await encodeImage(bytes, THUMBNAIL_SIDE);
  const full = await encodeImage(bytes, FULL_SIDE);
  // The full size is written last because its presence marks the image as completely stored.
  await storage.write(buildCatalogImageKey(mediaId, "thumbnail"), thumbnail);
  await storage.write(fullKey, full);
  return mediaId;
}

async function encodeImage(bytes: Buffer, maxSide: number): Promise<Buffer> {
  try {
    const image = sharp(bytes, {
      autoOrient: true,
      limitInputPixels: MAX_PHOTO_PIXELS,
    });
    // sharp renders an SVG at the target size, so enlarging one loses no detail.
    const isVector = (await image.metadata()).format === "svg";
    return await image
      .resize(maxSide, maxSide, {
        fit: "inside",
        withoutEnlargement: !isVector,
      })
      .flatten({ background: "white" })
      .webp({ quality: isVector ? 90 : 80, effort: 2 })
      .timeout({ seconds: ENCODING_TIMEOUT_SECONDS })
      .toBuffer();
  } catch (cause) {
    const reason = getErrorMessage(cause);
    throw new InvalidImageError(`not a usable image (${reason.trim()})`, {
      cause,
    });
  }
}
