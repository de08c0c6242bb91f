import type { AxiosInstance, AxiosProgressEvent } from "axios";
import { z } from "zod";
import type { UploadPart } from "../device/fileStorage";

/** On Android the timeout covers the whole transfer. */
const TRANSFER_TIMEOUT_MS = 120_000;

const uploadResponseSchema = z.object({ remoteKey: z.string() });

/** Returns the photo's remoteKey. */
export async function uploadPhoto(
  client: AxiosInstance,
  photo: { id: string; remarkId: string },
  file: UploadPart,
  onUploadProgress: (event: AxiosProgressEvent) => void,
): Promise<string> {
  const form = new FormData();
  form.append("remarkId", photo.remarkId);
  form.append("photoId", photo.id);
  // The DOM's FormData type does not know React Native's file descriptor.
  form.append("file", file as Blob);

  const response = await client.post("/photos", form, {
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress,
  });
  return uploadResponseSchema.parse(response.data).remoteKey;
}

export function buildPhotoPath(remoteKey: string): string {
  return `/photos/${encodeURIComponent(remoteKey)}`;
}

export async function downloadImage(
  client: AxiosInstance,
  apiPath: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await client.get<ArrayBuffer>(apiPath, {
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
