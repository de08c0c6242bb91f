import { screen } from "@testing-library/react-native";
import { buildStartedInspection } from "../../testing/inspection/checklistFixtures";
import { renderAppWithUnsentRemark } from "../../testing/inspection/renderAppWithUnsentRemark";
import { renderStaffApp } from "../../testing/inspection/renderSignedInApp";
import { pressButton } from "../../testing/userActions";
import { buildErrorResponse } from "../../testing/workspace/fakeStaffApi";
import { createDeferred } from "../../testing/workspace/setUpWorkspace";

/** The item is already a defect, so the remark and its photos are the only entries. */
async function openQueueWithRemark(photoCount = 1, remarkCount = 1) {
  const testBed = await renderAppWithUnsentRemark(
    buildStartedInspection({ walls: "defect" }),
    photoCount,
    remarkCount,
  );
  await pressButton(/^Sync queue/);
  return testBed;
}

async function openQueueWithRejectedRemark() {
  const testBed = await openQueueWithRemark();
  testBed.api.updateInspection("inspection-1", { inspectorId: "staff-2" });
  testBed.http.isOffline = false;
  await pressButton("Sync now");
  await screen.findByText("Needs attention 1");
  return testBed;
}

it("says when everything is synced", async () => {
  await renderStaffApp();

  await pressButton("Sync queue");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

it("lists the remark and each photo that wait offline", async () => {
  await openQueueWithRemark(2);

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("Waiting 3")).toBeOnTheScreen();
  expect(screen.getByText("Remark 1 added")).toBeOnTheScreen();
  expect(screen.getAllByText("Photo for remark 1")).toHaveLength(2);
});

it("renders only the rows near the screen when 100 photos wait", async () => {
  await openQueueWithRemark(10, 10);

  expect(await screen.findByText("Waiting 110")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Apartment 214/).length).toBeLessThan(30);
});

it("sends the queue on Sync now", async () => {
  const { http } = await openQueueWithRemark();
  http.isOffline = false;

  await pressButton("Sync now");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

it("shows the progress of the photo that is uploading", async () => {
  const { api, http } = await openQueueWithRemark();
  api.interceptors.set("POST /photos", ({ config }) => {
    config.onUploadProgress!({
      loaded: 900_000,
      total: 1_400_000,
      bytes: 900_000,
      lengthComputable: true,
    });
    return createDeferred().promise;
  });
  http.isOffline = false;

  await pressButton("Sync now");

  expect(
    await screen.findByText("Apartment 214 · 0.9 of 1.4 MB"),
  ).toBeOnTheScreen();
  expect(screen.getByText("64%")).toBeOnTheScreen();
});

it("says when a photo is tried again after a failed upload", async () => {
  const { api, http } = await openQueueWithRemark();
  api.interceptors.set("POST /photos", () =>
    buildErrorResponse(500, "internal_error"),
  );
  http.isOffline = false;

  await pressButton("Sync now");

  expect(await screen.findByText(/next try in \d+ s/)).toBeOnTheScreen();
});

it("shows a rejected remark with the reason, its text and its photo", async () => {
  await openQueueWithRejectedRemark();

  expect(screen.getByText(/reassigned to another inspector/)).toBeOnTheScreen();
  expect(screen.getByText("Crack by the door")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Photo")).toBeOnTheScreen();
});

it("delivers a rejected remark on Retry once the unit is returned", async () => {
  const { api, staff } = await openQueueWithRejectedRemark();
  api.updateInspection("inspection-1", { inspectorId: staff.id });

  await pressButton("Retry");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  expect(api.getInspection("inspection-1").remarks).toMatchObject([
    { text: "Crack by the door" },
  ]);
});

it("keeps a rejected remark when Discard is not confirmed", async () => {
  await openQueueWithRejectedRemark();
  await pressButton("Discard");

  await pressButton("Cancel");

  expect(screen.getByText("Crack by the door")).toBeOnTheScreen();
});

it("removes a rejected remark when Discard is confirmed", async () => {
  await openQueueWithRejectedRemark();
  await pressButton("Discard");

  await pressButton("Discard for good");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});
