import { randomUUID } from "node:crypto";
import { buildRemarkPhotoKey } from "../infra/media/storageKeys.ts";
import { arrangeInspection, buildRemarkUpsert } from "./syncClient.ts";
import type { TestApplication } from "./testApi.ts";

/** A remark with one photo whose file the server has not received. */
export async function arrangePendingPhoto(api: TestApplication) {
  const context = await arrangeInspection(api);
  const photoId = randomUUID();
  const remark = buildRemarkUpsert(context.inspection, {
    addedPhotoIds: [photoId],
  });
  const { detail } = await context.phone.sync(remark);
  const remarkId = remark.entityId;
  const upload = (file?: Buffer) =>
    context.phone.uploadPhoto(remarkId, photoId, file);
  return { ...context, detail, remarkId, photoId, upload };
}

export async function arrangeUploadedPhoto(
  api: TestApplication,
  file?: Buffer,
) {
  const context = await arrangePendingPhoto(api);
  const { remoteKey } = (await context.upload(file)).json();
  return {
    ...context,
    remoteKey,
    url: `/photos/${remoteKey}`,
    hasFile: () => api.mediaStorage.has(buildRemarkPhotoKey(remoteKey)),
  };
}
