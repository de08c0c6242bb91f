export type CameraResult =
  /** originalUris is empty when the user cancels. */
  { isPermitted: true; originalUris: string[] } | { isPermitted: false };

/** An original is a temporary file of any size and image format. */
export interface PhotoSource {
  takePhoto(): Promise<CameraResult>;
  /** Returns at most maxCount originals, or none when the user cancels. Needs no permission. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  /** Returns, once, the originals that were delivered after Android killed the app behind the picker. */
  takePendingPhotos(): Promise<string[]>;
  /** Writes a temporary JPEG whose longest side is at most MAX_PHOTO_SIDE, and returns its URI. */
  resizePhoto(originalUri: string): Promise<string>;
  /** Deletes the app's temporary copy, never the photo in the library. Does not throw. */
  deleteOriginal(originalUri: string): void;
  openSettings(): Promise<void>;
}
