import { buildErrorResponse } from "../../testing/workspace/fakeStaffApi";
import {
  INSPECTION_ID,
  MARK_WALLS_OK,
  setUpWorkspace,
} from "../../testing/workspace/setUpWorkspace";

async function arrangeRejectedRemark() {
  const setup = await setUpWorkspace();
  const { api, phone, workspace } = setup;
  api.operationResult = { status: "rejected", code: "too_many_remarks" };
  const remark = await phone.saveRemark(INSPECTION_ID, {
    text: "Old",
    photoCount: 1,
  });
  await workspace.sync();
  api.operationResult = null;
  return { ...setup, ...remark };
}

it("retries a rejected operation under a new id", async () => {
  const { api, phone, workspace } = await arrangeRejectedRemark();

  await workspace.retryQueueEntry(phone.queue[0]!);
  await workspace.sync();

  const ids = api
    .listRequests("POST /sync")
    .map((r) => r.body.operations[0].id);
  expect(new Set(ids).size).toBe(2);
  expect(phone.queue).toEqual([]);
});

it("replaces a rejected edit with a newer one, which takes over its photo", async () => {
  const { api, phone, remarkId, photoIds } = await arrangeRejectedRemark();
  api.isOffline = true;

  await phone.saveRemark(INSPECTION_ID, { remarkId, text: "New" });

  expect(phone.queue).toMatchObject([
    { kind: "remark", status: "waiting", text: "New", photoIds },
    { kind: "photo" },
  ]);
});

it("keeps only the latest of several edits that are rejected together", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  api.isOffline = true;
  const { remarkId, photoIds } = await phone.saveRemark(INSPECTION_ID, {
    photoCount: 1,
  });
  await phone.saveRemark(INSPECTION_ID, { remarkId, text: "Latest" });
  api.operationResult = { status: "rejected", code: "too_many_remarks" };

  api.isOffline = false;
  await workspace.sync();

  expect(phone.queue).toMatchObject([{ text: "Latest", photoIds }]);
});

it("deletes the remark and photo of a discarded edit", async () => {
  const { phone, workspace, getView } = await arrangeRejectedRemark();

  await workspace.discardQueueEntry(phone.queue[0]!);

  expect(getView().remarks).toEqual([]);
  expect(phone.listPhotoFiles()).toEqual([]);
});

it("does not discard an operation that is waiting", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  api.isOffline = true;
  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);

  await workspace.discardQueueEntry(phone.queue[0]!);

  expect(phone.queue).toHaveLength(1);
});

it("keeps a superseded text when the remark is edited again", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  const { remarkId } = await phone.saveRemark(INSPECTION_ID);
  await workspace.sync();
  api.operationResult = { status: "superseded", code: "newer_edit_exists" };
  await phone.saveRemark(INSPECTION_ID, { remarkId, text: "Superseded" });
  await workspace.sync();
  api.operationResult = null;

  await phone.saveRemark(INSPECTION_ID, { remarkId, text: "Applied" });
  await workspace.sync();

  expect(phone.queue).toMatchObject([{ text: "Superseded" }]);
});

it("detaches a removed photo on the server, which unblocks completion", async () => {
  const { api, phone, workspace, getView } = await setUpWorkspace();
  api.interceptors.set("POST /photos", () =>
    buildErrorResponse(422, "invalid_photo"),
  );
  const { photoIds } = await phone.saveRemark(INSPECTION_ID, { photoCount: 1 });
  await workspace.sync();

  await workspace.removePhoto(INSPECTION_ID, photoIds[0]!);
  await workspace.sync();

  expect(api.getInspection(INSPECTION_ID).remarks[0]!.photos).toEqual([]);
  expect(getView().blockers.pendingPhotoCount).toBe(0);
});

it("lists items that were changed to the same state as one entry", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  api.isOffline = true;

  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
  await workspace.setItemStates(INSPECTION_ID, [
    { itemId: "ceiling", state: "ok" },
  ]);

  expect(phone.queue).toMatchObject([
    { kind: "items", itemTexts: ["Walls are even", "Ceiling is dry"] },
  ]);
});
