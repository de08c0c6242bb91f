import { ApiError, ConnectionError } from "../api/errors";
import { calculatePhotoSide, loadReportImages } from "./reportImages";

function buildSource(overrides = {}) {
  return {
    planUri: null,
    photoIds: ["first", "second", "third"],
    findPhotoUri: async () => null,
    downloadPhoto: jest.fn(async (photoId) => `downloaded/${photoId}`),
    createInlineImage: async (uri) => ({ dataUri: uri, width: 1, height: 1 }),
    onProgress: () => {},
    signal: new AbortController().signal,
    ...overrides,
  };
}

async function loadPhotoUris(source) {
  const { photosById } = await loadReportImages(source);
  return [...photosById.values()].map((image) => image?.dataUri ?? null);
}

const findThirdPhoto = async (photoId) =>
  photoId === "third" ? "local/third" : null;

it("downloads only the photos that are not on the phone", async () => {
  const source = buildSource({ findPhotoUri: findThirdPhoto });

  expect(await loadPhotoUris(source)).toEqual([
    "downloaded/first",
    "downloaded/second",
    "local/third",
  ]);
});

it("stops downloading after a timeout, and still uses local photos", async () => {
  const source = buildSource({ findPhotoUri: findThirdPhoto });
  source.downloadPhoto.mockRejectedValueOnce(new ConnectionError("timeout"));

  expect(await loadPhotoUris(source)).toEqual([null, null, "local/third"]);
});

it("continues downloading after the server refuses one photo", async () => {
  const source = buildSource();
  source.downloadPhoto.mockRejectedValueOnce(
    new ApiError(404, "not_found", "No such photo"),
  );

  expect(await loadPhotoUris(source)).toEqual([
    null,
    "downloaded/second",
    "downloaded/third",
  ]);
});

it("treats a file that cannot be decoded as missing", async () => {
  const createInlineImage = () =>
    Promise.reject(new Error("Corrupted image data"));

  const images = await loadReportImages(
    buildSource({ planUri: "local/plan", createInlineImage }),
  );

  expect(images.plan).toBeNull();
});

it("loads no further photo once aborted", async () => {
  const controller = new AbortController();
  const source = buildSource({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(await loadPhotoUris(source)).toEqual(["downloaded/first"]);
});

it.each([1, 100, 600, 5000])(
  "keeps %i photos within 64 megapixels",
  (photoCount) => {
    expect(
      photoCount * calculatePhotoSide(photoCount) ** 2,
    ).toBeLessThanOrEqual(64_000_000);
  },
);
