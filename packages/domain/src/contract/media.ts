export const MEDIA_SIZES = ["thumbnail", "full"] as const;
export type MediaSize = (typeof MEDIA_SIZES)[number];

/** Returns the API path of a catalog image. mediaId is derived from the image's content. */
export function buildMediaPath(
  mediaId: string,
  size: MediaSize = "full",
): string {
  return `/media/${mediaId}/${size}.webp`;
}

/** Converts a full-size path from a catalog response to the path of its thumbnail. */
export function getThumbnailPath(mediaPath: string): string {
  return mediaPath.replace(/full\.webp$/, "thumbnail.webp");
}
