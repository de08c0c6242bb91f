export function createFakePhotoSource() {
  let queuedUris: string[] = [];

  const photoSource = {
    isCameraPermitted: true,
    /** What Android delivers after it killed the app behind the picker. */
    pendingUris: [] as string[],

    /** Sets what the user takes or picks next. Without it, the user cancels. */
    queuePhotos(originalUris: string[]) {
      queuedUris = [...originalUris];
    },

    takePhoto: jest.fn(async () =>
      photoSource.isCameraPermitted
        ? { isPermitted: true as const, originalUris: queuedUris.splice(0, 1) }
        : { isPermitted: false as const },
    ),
    pickFromLibrary: jest.fn(async (maxCount: number) =>
      queuedUris.splice(0, maxCount),
    ),
    takePendingPhotos: async () => photoSource.pendingUris.splice(0),
    resizePhoto: jest.fn(async (originalUri: string) => originalUri),
    deleteOriginal: jest.fn(),
    openSettings: jest.fn(async () => undefined),
  };
  return photoSource;
}
