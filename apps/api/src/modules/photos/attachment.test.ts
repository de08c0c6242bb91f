import { MAX_PHOTOS_PER_REMARK } from "@novosel/domain";
import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it, vi } from "vitest";
import { DAY_MS, getTimestampIn } from "../../testing/clock.ts";
import {
  arrangePendingPhoto,
  arrangeUploadedPhoto,
} from "../../testing/photos.ts";
import {
  arrangeInspection,
  buildCompletionSteps,
  buildRemarkDelete,
  buildRemarkUpsert,
  createDevice,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";
import { PhotoCleanupService } from "./photoCleanup.service.ts";

const api = await startTestApi();
afterAll(api.close);

const generateIds = (length: number) =>
  Array.from({ length }, () => randomUUID());

describe("addedPhotoIds", () => {
  it("keep their order", async () => {
    const { inspection, phone } = await arrangeInspection(api);
    const addedPhotoIds = generateIds(MAX_PHOTOS_PER_REMARK);

    const { detail } = await phone.sync(
      buildRemarkUpsert(inspection, { addedPhotoIds }),
    );

    expect(detail.remarks[0]?.photos.map(({ id }) => id)).toEqual(
      addedPhotoIds,
    );
  });

  it("apply even when the text is superseded", async () => {
    const { inspection, inspector, remarkId } = await arrangePendingPhoto(api);
    const staleEdit = buildRemarkUpsert(inspection, {
      remarkId,
      addedPhotoIds: generateIds(1),
      updatedAt: getTimestampIn(-DAY_MS),
    });

    const { result, detail } = await createDevice(api, inspector).sync(
      staleEdit,
    );

    expect(result.status).toBe("superseded");
    expect(detail.remarks[0]?.photos).toHaveLength(2);
  });

  it("are rejected when the remark would have 11 photos", async () => {
    const { detail, phone, remarkId } = await arrangePendingPhoto(api);
    const addedPhotoIds = generateIds(MAX_PHOTOS_PER_REMARK);

    const { result } = await phone.sync(
      buildRemarkUpsert(detail, { remarkId, addedPhotoIds }),
    );

    expect(result.code).toBe("too_many_photos");
  });

  it("cannot take a photo from another remark of the inspection", async () => {
    const { detail, phone, photoId } = await arrangePendingPhoto(api);

    const { result } = await phone.sync(
      buildRemarkUpsert(detail, { addedPhotoIds: [photoId] }),
    );

    expect(result.code).toBe("invalid_operation");
  });

  it("cannot take a photo from another inspection", async () => {
    const { photoId } = await arrangePendingPhoto(api);
    const { inspection, phone } = await arrangeInspection(api);

    const { result } = await phone.sync(
      buildRemarkUpsert(inspection, { addedPhotoIds: [photoId] }),
    );

    expect(result.code).toBe("invalid_operation");
  });

  it("do not bring back a deleted photo, which would block completion", async () => {
    const { inspection, inspector, phone, remarkId, photoId, url } =
      await arrangeUploadedPhoto(api);
    await api.request(inspector, { method: "DELETE", url });

    const { detail } = await phone.sync(
      buildRemarkUpsert(inspection, { remarkId, addedPhotoIds: [photoId] }),
    );

    expect(detail.remarks[0]?.photos).toEqual([]);
  });
});

describe("a photo's file", () => {
  it("is deleted by removedPhotoIds", async () => {
    const { detail, phone, remarkId, photoId, hasFile } =
      await arrangeUploadedPhoto(api);

    await phone.sync(
      buildRemarkUpsert(detail, { remarkId, removedPhotoIds: [photoId] }),
    );

    expect(await hasFile()).toBe(false);
  });

  it("is deleted with its remark", async () => {
    const { inspection, phone, remarkId, hasFile } =
      await arrangeUploadedPhoto(api);

    await phone.sync(buildRemarkDelete(inspection, remarkId));

    expect(await hasFile()).toBe(false);
  });

  it("is deleted later when media storage fails during the sync", async () => {
    const { inspection, phone, remarkId, hasFile } =
      await arrangeUploadedPhoto(api);
    vi.spyOn(api.mediaStorage, "delete").mockRejectedValueOnce(
      new Error("Storage is down"),
    );
    await phone.sync(buildRemarkDelete(inspection, remarkId));
    expect(await hasFile()).toBe(true);

    await api.application.get(PhotoCleanupService).deleteDetachedFiles();

    expect(await hasFile()).toBe(false);
  });
});

describe("DELETE /photos/:key", () => {
  it("deletes the file", async () => {
    const { inspector, url, hasFile } = await arrangeUploadedPhoto(api);

    await api.request(inspector, { method: "DELETE", url });

    expect(await hasFile()).toBe(false);
  });

  it("succeeds again on a replay", async () => {
    const { inspector, url } = await arrangeUploadedPhoto(api);
    await api.request(inspector, { method: "DELETE", url });

    const replay = await api.request(inspector, { method: "DELETE", url });

    expect(replay.statusCode).toBe(204);
  });

  it("is refused once the inspection is completed", async () => {
    const { inspection, inspector, head, phone, url, hasFile } =
      await arrangeUploadedPhoto(api);
    await phone.sync(...buildCompletionSteps(inspection, head.id));

    const response = await api.request(inspector, { method: "DELETE", url });

    expect(response.json().error.code).toBe("inspection_completed");
    expect(await hasFile()).toBe(true);
  });
});
