import { AxiosError } from "axios";
import { buildErrorResponse } from "../../testing/workspace/fakeStaffApi";
import {
  createDeferred,
  flushMicrotasks,
  INSPECTION_ID,
  setUpWorkspace,
} from "../../testing/workspace/setUpWorkspace";

const BACKOFF_MS = [5_000, 30_000, 120_000, 600_000];

const respondWithServerError = () => buildErrorResponse(500, "internal_error");

/** Saves a remark with one photo, and lets respond answer its uploads. */
async function arrangeUpload(respond = respondWithServerError) {
  const setup = await setUpWorkspace();
  const { api, phone, getView } = setup;
  api.interceptors.set("POST /photos", respond);
  const { photoIds } = await phone.saveRemark(INSPECTION_ID, { photoCount: 1 });
  const photoId = photoIds[0]!;
  await flushMicrotasks();

  async function advanceTime(...durationsMs: number[]) {
    for (const durationMs of durationsMs) {
      phone.clock.advance(durationMs);
      await flushMicrotasks();
    }
  }
  return {
    ...setup,
    photoId,
    advanceTime,
    getPhoto: () => getView().photosById[photoId]!,
    countUploads: () => api.listRequests("POST /photos").length,
  };
}

it("uploads a photo only after the server has its remark", async () => {
  const { api, phone } = await setUpWorkspace();
  const syncResponse = createDeferred();
  api.interceptors.set("POST /sync", () => syncResponse.promise);
  await phone.saveRemark(INSPECTION_ID, { photoCount: 1 });
  await flushMicrotasks();
  expect(api.listRequests("POST /photos")).toEqual([]);

  syncResponse.resolve();
  await flushMicrotasks();

  expect(api.listRequests("POST /photos")).toHaveLength(1);
});

it("waits 5 s, 30 s, 2 min and 10 min between attempts", async () => {
  const { advanceTime, countUploads } = await arrangeUpload();

  for (const [index, backoffMs] of BACKOFF_MS.entries()) {
    await advanceTime(backoffMs - 1);
    expect(countUploads()).toBe(index + 1);
    await advanceTime(1);
    expect(countUploads()).toBe(index + 2);
  }
});

it("marks a photo failed after its fifth failure", async () => {
  const { advanceTime, countUploads, getPhoto } = await arrangeUpload();

  await advanceTime(...BACKOFF_MS, 3_600_000);

  expect(getPhoto()).toMatchObject({ uploadState: "failed" });
  expect(countUploads()).toBe(5);
});

it("gives a failed photo five new attempts on Retry", async () => {
  const { workspace, photoId, advanceTime, countUploads } =
    await arrangeUpload();
  await advanceTime(...BACKOFF_MS);

  await workspace.retryPhoto(INSPECTION_ID, photoId);
  await flushMicrotasks();
  await advanceTime(...BACKOFF_MS);

  expect(countUploads()).toBe(10);
});

it("retries failed photos on Sync now", async () => {
  const { api, workspace, advanceTime, getPhoto } = await arrangeUpload();
  await advanceTime(...BACKOFF_MS);
  api.interceptors.clear();

  await workspace.syncNow();

  expect(getPhoto().uploadState).toBe("done");
});

it("cancels the backoff on reconnect", async () => {
  const { api, phone, getPhoto } = await arrangeUpload();
  api.interceptors.clear();

  phone.services.notifyReconnect();
  await flushMicrotasks();

  expect(getPhoto().uploadState).toBe("done");
});

it("marks no photo failed during an hour offline", async () => {
  const { api, advanceTime, getPhoto } = await arrangeUpload();
  api.interceptors.clear();
  api.isOffline = true;

  await advanceTime(...Array<number>(120).fill(30_000));
  expect(getPhoto().uploadState).toBe("pending");
  api.isOffline = false;
  await advanceTime(30_000);

  expect(getPhoto().uploadState).toBe("done");
});

it("counts a timeout as a failure while the API answers other requests", async () => {
  const { advanceTime, getPhoto } = await arrangeUpload(() => {
    throw new AxiosError("Timeout", AxiosError.ETIMEDOUT);
  });

  await advanceTime(...BACKOFF_MS);

  expect(getPhoto().uploadState).toBe("failed");
});

it("marks a refused photo failed at once, with the reason", async () => {
  const { getPhoto } = await arrangeUpload(() =>
    buildErrorResponse(422, "invalid_photo"),
  );

  expect(getPhoto()).toMatchObject({
    uploadState: "failed",
    errorCode: "invalid_photo",
  });
});

it("marks a photo failed when its file is missing", async () => {
  const { phone, advanceTime, getPhoto } = await arrangeUpload();
  phone.fileStorage.files.delete(phone.listPhotoFiles()[0]!);

  await advanceTime(5_000);

  expect(getPhoto().errorCode).toBe("photo_file_missing");
});

it("uploads other photos while one is waiting", async () => {
  const { api, phone, getView } = await arrangeUpload();
  api.interceptors.clear();

  await phone.saveRemark(INSPECTION_ID, { photoCount: 1 });
  await flushMicrotasks();

  const photos = Object.values(getView().photosById);
  expect(photos.map((photo) => photo.uploadState)).toEqual(["pending", "done"]);
});

it("finishes a photo that a late snapshot shows as not received", async () => {
  const { api, workspace, advanceTime, getPhoto } = await arrangeUpload();
  const staleResponse = { status: 200, data: api.getInspection(INSPECTION_ID) };
  api.interceptors.clear();
  await advanceTime(5_000);
  api.interceptors.set(
    `GET /inspections/${INSPECTION_ID}`,
    () => staleResponse,
  );

  await workspace.loadInspection(INSPECTION_ID);
  await flushMicrotasks();

  expect(getPhoto().uploadState).toBe("done");
});
