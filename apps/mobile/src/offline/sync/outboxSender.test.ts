import {
  buildInspectionDetail,
  buildLargeTemplate,
} from "../../testing/workspace/builders";
import { buildErrorResponse } from "../../testing/workspace/fakeStaffApi";
import {
  createDeferred,
  flushMicrotasks,
  INSPECTION_ID,
  MARK_WALLS_OK,
  setUpWorkspace,
} from "../../testing/workspace/setUpWorkspace";

it("splits operations into requests of 200, in insertion order", async () => {
  const { api, workspace, getView } = await setUpWorkspace({
    templates: [buildLargeTemplate(450)],
  });
  const itemIds = Object.keys(getView().itemsById);

  await workspace.setItemStates(
    INSPECTION_ID,
    itemIds.map((itemId) => ({ itemId, state: "ok" })),
  );
  await workspace.sync();

  const batches = api.listRequests("POST /sync").map((r) => r.body.operations);
  expect(batches.map((batch) => batch.length)).toEqual([200, 200, 50]);
  expect(batches.flat().map(({ entityId }) => entityId)).toEqual(itemIds);
});

it("sends an edit made during a request in the next request", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  const firstResponse = createDeferred();
  api.interceptors.set("POST /sync", () => firstResponse.promise);
  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
  await phone.saveRemark(INSPECTION_ID, { itemId: "windows" });
  expect(api.listRequests("POST /sync")).toHaveLength(1);

  firstResponse.resolve();
  await flushMicrotasks();

  expect(phone.queue).toEqual([]);
});

it("delays only the inspection whose request fails", async () => {
  const inspections = ["inspection-1", "inspection-2"].map((id) =>
    buildInspectionDetail({ id }),
  );
  const { api, phone, workspace } = await setUpWorkspace({ inspections });
  api.interceptors.set("POST /sync", ({ body }) =>
    body.operations[0].payload.inspectionId === "inspection-1"
      ? buildErrorResponse(500, "internal_error")
      : undefined,
  );

  await workspace.setItemStates("inspection-1", MARK_WALLS_OK);
  await workspace.setItemStates("inspection-2", MARK_WALLS_OK);
  await workspace.sync();

  expect(phone.queue).toMatchObject([{ inspectionId: "inspection-1" }]);
});

it.each([408, 429, 500])(
  "keeps an operation after a %i and sends it 30 s later",
  async (status) => {
    const { api, phone, workspace } = await setUpWorkspace();
    api.interceptors.set("POST /sync", () => buildErrorResponse(status, "x"));
    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await flushMicrotasks();
    expect(phone.queue).toMatchObject([{ status: "waiting" }]);
    api.interceptors.clear();

    phone.clock.advance(30_000);
    await flushMicrotasks();

    expect(phone.queue).toEqual([]);
  },
);

it("sends nothing until Retry-After has passed", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  api.interceptors.set("POST /sync", () => ({
    ...buildErrorResponse(429, "too_many_requests"),
    headers: { "retry-after": "90" },
  }));
  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
  await flushMicrotasks();

  phone.clock.advance(89_000);
  await workspace.syncNow();
  expect(api.listRequests("POST /sync")).toHaveLength(1);
  phone.clock.advance(1_000);
  await flushMicrotasks();

  expect(api.listRequests("POST /sync")).toHaveLength(2);
});

it("marks the operations of a refused request as rejected", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  api.interceptors.set("POST /sync", () =>
    buildErrorResponse(422, "invalid_request"),
  );

  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
  await workspace.sync();

  expect(phone.queue).toMatchObject([
    { status: "rejected", errorCode: "invalid_request", canRetry: true },
  ]);
});

it("keeps an operation for which the response has no result", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  api.interceptors.set("POST /sync", () => ({
    status: 200,
    data: { results: [], inspections: [] },
  }));

  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
  await workspace.sync();

  expect(phone.queue).toMatchObject([{ status: "waiting" }]);
});

it("never replaces a snapshot with one of a lower revision", async () => {
  const { api, workspace, getView } = await setUpWorkspace();
  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
  await workspace.sync();
  api.inspections = [buildInspectionDetail({ revision: 1 })];

  await workspace.loadInspection(INSPECTION_ID);

  expect(getView().itemsById.walls!.state).toBe("ok");
});

it("sends text while a photo is uploading", async () => {
  const { api, phone, workspace, getView } = await setUpWorkspace();
  api.interceptors.set("POST /photos", () => createDeferred().promise);
  await phone.saveRemark(INSPECTION_ID, { itemId: "windows", photoCount: 1 });
  await flushMicrotasks();

  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
  await flushMicrotasks();

  expect(phone.state.activeUpload).not.toBeNull();
  expect(getView().itemsById.walls!.syncState).toBe("synced");
});
