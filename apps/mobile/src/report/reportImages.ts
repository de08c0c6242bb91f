import { ConnectionError } from "../api/errors";
import type { InlineImage, Sharing } from "../device/sharing";

const MAX_PLAN_SIDE = 1600;
const MAX_PHOTO_SIDE = 800;
/** All photos together fit in a square of this side, which bounds the report's memory. */
const TOTAL_PHOTO_SIDE = 8000;

/** An image is null when it could be neither read nor downloaded. */
export interface ReportImages {
  plan: InlineImage | null;
  photosById: Map<string, InlineImage | null>;
}

interface ReportImageSource {
  planUri: string | null;
  photoIds: string[];
  /** Resolves with null when the photo is not on the phone. */
  findPhotoUri(photoId: string): Promise<string | null>;
  downloadPhoto(photoId: string): Promise<string | null>;
  createInlineImage: Sharing["createInlineImage"];
  /** Called before each photo, with its number from 1. */
  onProgress(photoNumber: number): void;
  signal: AbortSignal;
}

export function calculatePhotoSide(photoCount: number): number {
  return Math.min(
    MAX_PHOTO_SIDE,
    Math.floor(TOTAL_PHOTO_SIDE / Math.sqrt(photoCount)),
  );
}

/** Works on one image at a time, so that only one full-size bitmap is in memory. */
export async function loadReportImages(
  source: ReportImageSource,
): Promise<ReportImages> {
  const photoSide = calculatePhotoSide(source.photoIds.length);
  let isServerReachable = true;

  async function getPhotoUri(photoId: string): Promise<string | null> {
    try {
      const localUri = await source.findPhotoUri(photoId);
      if (localUri !== null || !isServerReachable) return localUri;
      return await source.downloadPhoto(photoId);
    } catch (error) {
      // On a weak signal, every further download would wait for its own timeout.
      if (error instanceof ConnectionError) isServerReachable = false;
      return null;
    }
  }

  async function inlineImage(uri: string | null, maxSide: number) {
    if (uri === null) return null;
    return source.createInlineImage(uri, maxSide).catch(() => null);
  }

  const plan = await inlineImage(source.planUri, MAX_PLAN_SIDE);
  const photosById: ReportImages["photosById"] = new Map();
  for (const [index, photoId] of source.photoIds.entries()) {
    if (source.signal.aborted) break;
    source.onProgress(index + 1);
    photosById.set(
      photoId,
      await inlineImage(await getPhotoUri(photoId), photoSide),
    );
  }
  return { plan, photosById };
}
