import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Device } from "./device";
import { nativeFileStorage } from "./nativeFileStorage";
import { NativePager } from "./NativePager";
import { nativePhotoSource } from "./nativePhotoSource";
import { nativeSharing } from "./nativeSharing";
import { nativeTokenStorage } from "./nativeTokenStorage";

export const nativeDevice: Device = {
  // Only XMLHttpRequest streams a file from its URI and reports upload progress.
  httpAdapter: "xhr",
  storage: AsyncStorage,
  tokenStorage: nativeTokenStorage,
  fileStorage: nativeFileStorage,
  photoSource: nativePhotoSource,
  sharing: nativeSharing,
  Pager: NativePager,
};
