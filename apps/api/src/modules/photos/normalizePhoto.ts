import { MAX_PHOTO_PIXELS, MAX_PHOTO_SIDE } from "@novosel/domain";
import pLimit from "p-limit";
import sharp from "sharp";
import { ApiError } from "../../common/apiError.ts";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

/** Leaves half of Node's four worker threads to file reads, compression and password hashing. */
const limitConcurrency = pLimit(2);

/** Re-encodes file as an upright JPEG without metadata, so that no EXIF location is stored. */
export function normalizePhoto(file: Buffer): Promise<Buffer> {
  return limitConcurrency(async () => {
    await checkHeader(file);
    return sharp(file, { autoOrient: true, failOn: "error" })
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "white" })
      .jpeg({ quality: 85 })
      .toBuffer()
      .catch(throwInvalidPhoto);
  });
}

async function checkHeader(file: Buffer): Promise<void> {
  if (file.length === 0) throwInvalidPhoto();
  const { format, width, height } = await sharp(file, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwInvalidPhoto);

  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidPhoto();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      "photo_too_large",
      `file must have at most ${MAX_PHOTO_PIXELS} pixels, but is ${width} x ${height}`,
    );
  }
}

function throwInvalidPhoto(): never {
  throw new ApiError(
    "invalid_photo",
    "file must be a complete JPEG, PNG or WebP image",
  );
}
