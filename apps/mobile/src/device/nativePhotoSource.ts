import { File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Linking } from "react-native";
import type { PhotoSource } from "./photoSource";
import { resizePhoto } from "./resizePhoto";

// Quality 1 skips the picker's own compression; resizePhoto compresses once.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: "images", quality: 1 };

export const nativePhotoSource: PhotoSource = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { isPermitted: false };
    try {
      return {
        isPermitted: true,
        originalUris: listUris(await launchCameraAsync(PICKER_OPTIONS)),
      };
    } catch (error) {
      if (isPermissionRefusal(error)) return { isPermitted: false };
      throw error;
    }
  },

  async pickFromLibrary(maxCount) {
    // The picker reads a selectionLimit of 0 as unlimited.
    if (maxCount < 1) return [];
    const result = await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Android's fallback document picker ignores selectionLimit.
    return listUris(result).slice(0, maxCount);
  },

  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    if (result === null) return [];
    if ("code" in result)
      throw new Error(
        `The pending picker result is the error ${result.code}: ${result.message}`,
      );
    return listUris(result);
  },

  resizePhoto,

  deleteOriginal(originalUri) {
    if (!originalUri.startsWith(Paths.cache.uri)) return;
    try {
      new File(originalUri).delete();
    } catch {
      // The system clears the cache directory by itself.
    }
  },

  openSettings: () => Linking.openSettings(),
};

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Before Android 10, launching the camera also asks for the storage permission. */
function isPermissionRefusal(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_USER_REJECTED_PERMISSIONS"
  );
}
