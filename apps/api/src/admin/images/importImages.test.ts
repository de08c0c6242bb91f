import { existsSync } from "node:fs";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { beforeEach, expect, it } from "vitest";
import { DiskMediaStorage } from "../../infra/media/diskMediaStorage.ts";
import { buildCatalogImageKey } from "../../infra/media/storageKeys.ts";
import { buildImage } from "../../infra/media/testing/images.ts";
import { startImageServer } from "../testing/imageServer.ts";
import { buildFeed, buildPriceList, getUnits } from "../testing/inventory.ts";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const ILLUSTRATED_UNIT = { plan: "red.jpg", photos: "green.jpg | blue.jpg" };

const admin = setUpTestAdmin();

beforeEach(async () => {
  for (const color of ["red", "green", "blue"]) {
    await admin.writeFile(`${color}.jpg`, await buildImage({ color }));
  }
});

function importUnit(row, ...options) {
  return admin.importCsv("import-units", buildPriceList(row), ...options);
}

it("copies a unit's images into media storage", async () => {
  await importUnit(ILLUSTRATED_UNIT);

  const [{ planMediaId, photoMediaIds }] = await getUnits(admin.database);
  const storage = new DiskMediaStorage(admin.mediaDirectory);
  const presence = [planMediaId, ...photoMediaIds].map((id) =>
    storage.has(buildCatalogImageKey(id, "thumbnail")),
  );
  expect(await Promise.all(presence)).toEqual([true, true, true]);
});

it.each([
  ["the same images", ILLUSTRATED_UNIT, []],
  ["--skip-media", { plan: "", photos: "red.jpg" }, ["--skip-media"]],
  ["no image columns", {}, []],
  ["images that fail", { plan: "gone.jpg", photos: "gone.jpg | blue.jpg" }, []],
])(
  "leaves the stored images after an import with %s",
  async (_description, row, options) => {
    await importUnit(ILLUSTRATED_UNIT);
    const expectedUnits = await getUnits(admin.database);

    const report = await importUnit(row, ...options);

    expect(report.unchanged).toBe(1);
    expect(await getUnits(admin.database)).toEqual(expectedUnits);
  },
);

it("removes the images whose cells are now blank", async () => {
  await importUnit(ILLUSTRATED_UNIT);

  await importUnit({ plan: "", photos: "" });

  expect(await getUnits(admin.database)).toMatchObject([
    { planMediaId: null, photoMediaIds: [] },
  ]);
});

it("imports the unit, with a warning, when a file is not an image", async () => {
  await admin.writeFile("notes.jpg", "text");

  const report = await importUnit({ plan: "notes.jpg" });

  expect(report).toMatchObject({
    created: 1,
    warnings: [expect.stringContaining("notes.jpg")],
  });
});

it("fails when media storage cannot be written", async () => {
  await mkdir(admin.mediaDirectory);
  await writeFile(path.join(admin.mediaDirectory, "catalog"), "");

  const report = await importUnit(ILLUSTRATED_UNIT);

  expect(report.error).toContain("Media storage failed");
  expect(await getUnits(admin.database)).toEqual([]);
});

it("stores no image in a dry run", async () => {
  await importUnit(ILLUSTRATED_UNIT, "--dry-run");

  expect(await readdir(admin.mediaDirectory)).toEqual([]);
});

it("stores no image when the file is refused", async () => {
  await admin.importCsv(
    "import-units",
    buildPriceList(ILLUSTRATED_UNIT, { price: "?" }),
  );

  expect(existsSync(admin.mediaDirectory)).toBe(false);
});

it("downloads an image once for all the offers that name it", async () => {
  const image = await buildImage();
  const server = await startImageServer((_request, response) =>
    response.end(image),
  );
  const offer = { extra: `<image tag="plan">${server.url}/plan.jpg</image>` };

  await admin.importFile(
    "import-units",
    "feed.xml",
    buildFeed(offer, offer),
    "--allow-image-address",
    "127.0.0.1",
  );

  const expectedUnit = { planMediaId: expect.any(String), photoMediaIds: [] };
  expect(await getUnits(admin.database)).toMatchObject([
    expectedUnit,
    expectedUnit,
  ]);
  expect(server.requestedPaths).toEqual(["/plan.jpg"]);
});

it("does not let a feed publish the files beside it", async () => {
  const report = await admin.importFile(
    "import-units",
    "feed.xml",
    buildFeed({ image: "red.jpg" }),
  );

  expect(report.warnings).toEqual([
    expect.stringContaining("--image-directory"),
  ]);
  expect(await getUnits(admin.database)).toMatchObject([{ photoMediaIds: [] }]);
});

it("reads a feed's local images from --image-directory", async () => {
  const directory = path.join(admin.directory, "input");

  await admin.importFile(
    "import-units",
    "feed.xml",
    buildFeed({ image: "red.jpg" }),
    "--image-directory",
    directory,
  );

  expect(await getUnits(admin.database)).toMatchObject([
    { photoMediaIds: [expect.any(String)] },
  ]);
});
