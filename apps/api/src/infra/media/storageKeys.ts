import type { MediaSize } from "@novosel/domain";

export const MEDIA_ID_LENGTH = 16;
export const MEDIA_ID_PATTERN = new RegExp(`^[0-9a-f]{${MEDIA_ID_LENGTH}}$`);

/** Objects under "catalog/" are public and immutable. */
export function buildCatalogImageKey(mediaId: string, size: MediaSize): string {
  return `catalog/${validateSegment(mediaId)}/${size}.webp`;
}

/** Objects under "remarks/" are private. */
export function buildRemarkPhotoKey(remoteKey: string): string {
  return `remarks/${validateSegment(remoteKey)}`;
}

function validateSegment(segment: string): string {
  if (!/^\w[\w.-]*$/.test(segment)) {
    throw new Error(
      `Invalid storage key segment "${segment}": expected letters, digits, "_", "-" and "."`,
    );
  }
  return segment;
}
