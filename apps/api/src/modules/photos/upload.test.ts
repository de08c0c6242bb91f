import { MAX_PHOTO_BYTES } from "@novosel/domain";
import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import sharp from "sharp";
import { afterAll, describe, expect, it } from "vitest";
import { buildImage } from "../../infra/media/testing/images.ts";
import {
  arrangePendingPhoto,
  arrangeUploadedPhoto,
} from "../../testing/photos.ts";
import {
  buildCompletionSteps,
  buildRemarkDelete,
  changeInspector,
  createDevice,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";

const api = await startTestApi();
afterAll(api.close);

async function countFiles() {
  const entries = await readdir(api.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).length;
}

async function uploadAndReadMetadata(file: Buffer) {
  const { inspector, url } = await arrangeUploadedPhoto(api, file);
  return sharp((await api.get(inspector, url)).rawPayload).metadata();
}

describe("an upload", () => {
  it("records the key in a new revision", async () => {
    const { inspection, phone, detail, photoId, remoteKey } =
      await arrangeUploadedPhoto(api);

    expect(await phone.getDetail(inspection)).toMatchObject({
      revision: detail.revision + 1,
      remarks: [{ photos: [{ id: photoId, remoteKey }] }],
    });
  });

  it("gives one key and one file for five parallel replays", async () => {
    const { upload } = await arrangePendingPhoto(api);
    const fileCount = await countFiles();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => upload()),
    );

    expect(
      new Set(responses.map((response) => response.json().remoteKey)).size,
    ).toBe(1);
    expect(await countFiles()).toBe(fileCount + 1);
  });

  it("gives the same key for a replay after completion", async () => {
    const { inspection, head, phone, upload, remoteKey } =
      await arrangeUploadedPhoto(api);
    await phone.sync(...buildCompletionSteps(inspection, head.id));

    expect((await upload()).json()).toEqual({ remoteKey });
  });

  it("is stored upright", async () => {
    const file = await sharp(await buildImage({ width: 40, height: 30 }))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect(await uploadAndReadMetadata(file)).toMatchObject({
      width: 30,
      height: 40,
    });
  });

  it("is stored without its EXIF location", async () => {
    const file = await sharp(await buildImage())
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "55/1 45/1 0/1" } })
      .toBuffer();

    expect((await uploadAndReadMetadata(file)).exif).toBeUndefined();
  });

  it("is stored as a JPEG of at most 2048 px", async () => {
    const file = await sharp(await buildImage({ width: 4096, height: 64 }))
      .png()
      .toBuffer();

    expect(await uploadAndReadMetadata(file)).toMatchObject({
      format: "jpeg",
      width: 2048,
    });
  });
});

describe("an upload is refused", () => {
  it.each([
    ["text", async () => Buffer.from("not an image")],
    ["empty", async () => Buffer.alloc(0)],
    [
      "an SVG",
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      "truncated",
      async () =>
        (await buildImage({ width: 900, height: 900 })).subarray(0, 2000),
    ],
  ])("when the file named photo.jpg is %s", async (_title, buildFile) => {
    const { upload } = await arrangePendingPhoto(api);

    const response = await upload(await buildFile());

    expect(response.statusCode).toBe(422);
    expect(response.json().error.code).toBe("invalid_photo");
  });

  it.each([
    ["10485760 bytes", async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ["50000000 pixels", () => buildImage({ width: 7100, height: 7100 })],
  ])("past %s", async (limit, buildFile) => {
    const { upload } = await arrangePendingPhoto(api);

    const response = await upload(await buildFile());

    expect(response.json().error).toEqual({
      code: "photo_too_large",
      message: expect.stringContaining(limit),
    });
  });

  it("before the server has the remark", async () => {
    const { phone, photoId } = await arrangePendingPhoto(api);

    const response = await phone.uploadPhoto(randomUUID(), photoId);

    expect(response.json().error.code).toBe("remark_not_found");
  });

  it("for another remark's photo", async () => {
    const { phone, remarkId } = await arrangePendingPhoto(api);
    const other = await arrangePendingPhoto(api);

    const response = await phone.uploadPhoto(remarkId, other.photoId);

    expect(response.json().error.code).toBe("photo_not_attached");
  });

  it("from a head who is not the author", async () => {
    const { head, remarkId, photoId } = await arrangePendingPhoto(api);

    const response = await createDevice(api, head).uploadPhoto(
      remarkId,
      photoId,
    );

    expect(response.json().error.code).toBe("not_remark_author");
  });

  it("after the remark's deletion", async () => {
    const { inspection, phone, remarkId, upload } =
      await arrangePendingPhoto(api);
    await phone.sync(buildRemarkDelete(inspection, remarkId));

    expect((await upload()).json().error.code).toBe("remark_deleted");
  });

  it("after a reassignment", async () => {
    const { inspection, upload } = await arrangePendingPhoto(api);
    await changeInspector(api, inspection);

    expect((await upload()).json().error.code).toBe("inspection_not_assigned");
  });
});
