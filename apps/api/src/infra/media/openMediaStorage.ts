import { getErrorMessage } from "../getErrorMessage.ts";
import { StartupError } from "../startupError.ts";
import {
  createMediaStorage,
  type MediaSettings,
} from "./createMediaStorage.ts";
import type { MediaStorage } from "./mediaStorage.ts";

/** Returns the storage once it has passed its health check. Otherwise names the settings to correct. */
export async function openMediaStorage(
  settings: MediaSettings,
): Promise<MediaStorage> {
  try {
    const storage = createMediaStorage(settings);
    await storage.checkHealth();
    return storage;
  } catch (error) {
    const variableNames =
      settings.kind === "s3" ? "the S3_* variables" : "MEDIA_DIRECTORY";
    throw new StartupError(
      `Cannot use media storage (${getErrorMessage(error)}): check ${variableNames}`,
    );
  }
}
