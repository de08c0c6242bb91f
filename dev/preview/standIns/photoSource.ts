import type { PhotoSource } from "@novosel/mobile/device/photoSource";
import { resizePhoto } from "@novosel/mobile/device/resizePhoto";

/** While sessionStorage holds "denied" under this key, the camera permission is refused. */
const CAMERA_PERMISSION_KEY = "cameraPermission";

/** The browser's file chooser stands for both the camera and the library. */
export const browserPhotoSource: PhotoSource = {
  async takePhoto() {
    if (sessionStorage.getItem(CAMERA_PERMISSION_KEY) === "denied")
      return { isPermitted: false };
    return { isPermitted: true, originalUris: await chooseFiles(1) };
  },
  pickFromLibrary: chooseFiles,
  takePendingPhotos: async () => [],
  resizePhoto,
  deleteOriginal: (originalUri) => URL.revokeObjectURL(originalUri),
  // Stands for a user who allows the camera in Settings and returns.
  openSettings: async () => sessionStorage.removeItem(CAMERA_PERMISSION_KEY),
};

function chooseFiles(maxCount: number): Promise<string[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])]
          .slice(0, maxCount)
          .map((file) => URL.createObjectURL(file)),
      );
    input.click();
  });
}
