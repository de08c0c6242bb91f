import { writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { beforeEach, expect, it, vi } from "vitest";
import { InvalidImageError, storeCatalogImage } from "./catalogImages.ts";
import { DiskMediaStorage } from "./diskMediaStorage.ts";
import { buildCatalogImageKey } from "./storageKeys.ts";
import { buildImage } from "./testing/images.ts";
import { createTemporaryDirectory } from "./testing/temporaryDirectory.ts";

let storage;

beforeEach(async () => {
  storage = new DiskMediaStorage(await createTemporaryDirectory());
});

function buildSvg(content) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="20" height="10">${content}</svg>`,
  );
}

async function storeAndOpen(bytes, size = "full") {
  const mediaId = await storeCatalogImage(storage, bytes);
  return sharp(await storage.read(buildCatalogImageKey(mediaId, size)));
}

async function getGrayLevel(image, left) {
  const region = { left, top: 600, width: 1, height: 1 };
  return (await image.clone().extract(region).greyscale().raw().toBuffer())[0];
}

it.each([
  ["full", 2400],
  ["thumbnail", 480],
])("stores the %s size as WebP of %i px", async (size, width) => {
  const bytes = await buildImage({ width: 3000, height: 300 });

  const image = await storeAndOpen(bytes, size);

  expect(await image.metadata()).toMatchObject({ format: "webp", width });
});

it("does not enlarge a small photo", async () => {
  const image = await storeAndOpen(await buildImage({ width: 40 }));

  expect((await image.metadata()).width).toBe(40);
});

it("applies the EXIF orientation", async () => {
  const bytes = await sharp(await buildImage({ width: 40, height: 30 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const image = await storeAndOpen(bytes);

  expect((await image.metadata()).width).toBe(30);
});

it("removes the metadata", async () => {
  const bytes = await sharp(await buildImage())
    .withExif({ IFD0: { Artist: "Photographer" } })
    .toBuffer();

  const image = await storeAndOpen(bytes);

  expect((await image.metadata()).exif).toBeUndefined();
});

it("rasterises an SVG on white with sharp edges", async () => {
  const image = await storeAndOpen(buildSvg('<rect width="10" height="10"/>'));

  expect(await getGrayLevel(image, 1197)).toBeLessThan(10);
  expect(await getGrayLevel(image, 1203)).toBeGreaterThan(245);
});

it("does not embed a local file that an SVG references", async () => {
  const filePath = path.join(await createTemporaryDirectory(), "private.jpg");
  await writeFile(filePath, await buildImage({ color: "black" }));

  const image = await storeAndOpen(
    buildSvg(`<image href="file://${filePath}" width="20" height="10"/>`),
  );

  expect(await getGrayLevel(image, 1200)).toBeGreaterThan(245);
});

it("returns the same id without writing when the image is already stored", async () => {
  const bytes = await buildImage();
  const mediaId = await storeCatalogImage(storage, bytes);
  const write = vi.spyOn(storage, "write");

  expect(await storeCatalogImage(storage, bytes)).toBe(mediaId);
  expect(write).not.toHaveBeenCalled();
});

it("rejects bytes that are not an image", async () => {
  await expect(
    storeCatalogImage(storage, Buffer.from("<html>Not found</html>")),
  ).rejects.toThrow(InvalidImageError);
});
