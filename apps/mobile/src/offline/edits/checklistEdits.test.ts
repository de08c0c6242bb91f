import {
  buildInspectionDetail,
  buildRemark,
} from "../../testing/workspace/builders";
import { buildErrorResponse } from "../../testing/workspace/fakeStaffApi";
import {
  INSPECTION_ID,
  MARK_WALLS_OK,
  setUpWorkspace,
} from "../../testing/workspace/setUpWorkspace";

const MARK_ALL_OK = ["walls", "ceiling", "windows"].map((itemId) => ({
  itemId,
  state: "ok" as const,
}));

describe("item states", () => {
  it("shows an offline change as pending, and starts the inspection", async () => {
    const { api, workspace, getView } = await setUpWorkspace();
    api.isOffline = true;

    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);

    expect(getView()).toMatchObject({
      inspection: { status: "in_progress" },
      itemsById: { walls: { state: "ok", syncState: "pending" } },
      progress: { checkedCount: 1 },
    });
  });

  it("stores several changes in one write", async () => {
    const { api, phone, workspace } = await setUpWorkspace();
    api.isOffline = true;
    const setItem = jest.spyOn(phone.storage, "setItem");

    await workspace.setItemStates(INSPECTION_ID, MARK_ALL_OK);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it("skips an item that is no longer in the expected state", async () => {
    const { phone, workspace, getView } = await setUpWorkspace();
    await phone.saveRemark(INSPECTION_ID, { itemId: "walls" });

    await workspace.setItemStates(INSPECTION_ID, [
      { itemId: "walls", state: "unchecked", expectedState: "ok" },
    ]);

    expect(getView().itemsById.walls!.state).toBe("defect");
  });

  it("keeps the baseRevision of a pending change that hides a newer snapshot", async () => {
    const { api, workspace } = await setUpWorkspace();
    api.interceptors.set("POST /sync", () => buildErrorResponse(500, "x"));
    await workspace.setItemStates(INSPECTION_ID, [
      { itemId: "walls", state: "defect" },
    ]);
    api.updateInspection(INSPECTION_ID, { revision: 7 });
    await workspace.loadInspection(INSPECTION_ID);

    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await workspace.sync();

    expect(
      api.listRequests("POST /sync").at(-1)!.body.operations,
    ).toMatchObject([
      { payload: { baseRevision: 1 } },
      { payload: { baseRevision: 1 } },
    ]);
  });

  it("refuses a change to a completed inspection", async () => {
    const { workspace } = await setUpWorkspace({
      inspections: [buildInspectionDetail({ status: "completed" })],
    });
    await workspace.loadInspection(INSPECTION_ID);

    const result = workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);

    await expect(result).rejects.toMatchObject({
      code: "inspection_completed",
    });
  });
});

describe("completion", () => {
  it("is refused while an item is unchecked", async () => {
    const { workspace } = await setUpWorkspace();

    const result = workspace.completeInspection(INSPECTION_ID, "head-1");

    await expect(result).rejects.toMatchObject({ code: "unchecked_items" });
  });

  it("is refused while another phone has not uploaded its photo", async () => {
    const remarks = [buildRemark({ photos: [{ id: "p", remoteKey: null }] })];
    const { workspace } = await setUpWorkspace({
      inspections: [buildInspectionDetail({ remarks })],
    });
    await workspace.setItemStates(INSPECTION_ID, MARK_ALL_OK);

    const result = workspace.completeInspection(INSPECTION_ID, "head-1");

    await expect(result).rejects.toMatchObject({ code: "photos_pending" });
  });

  it("is queued offline and sent alone, after the edits", async () => {
    const { api, workspace, getView } = await setUpWorkspace();
    api.isOffline = true;
    await workspace.setItemStates(INSPECTION_ID, MARK_ALL_OK);
    await workspace.completeInspection(INSPECTION_ID, "head-1");
    expect(getView().readOnlyReason).toBe("completion_waiting");

    api.isOffline = false;
    await workspace.sync();

    expect(
      api.listRequests("POST /sync").at(-1)!.body.operations,
    ).toMatchObject([{ entity: "inspection" }]);
  });

  it("waits while an edit is rejected", async () => {
    const { api, workspace, getView } = await setUpWorkspace();
    api.operationResult = { status: "rejected", code: "item_not_found" };
    await workspace.setItemStates(INSPECTION_ID, MARK_ALL_OK);

    await workspace.completeInspection(INSPECTION_ID, "head-1");
    await workspace.sync();

    expect(getView().completion.status).toBe("waiting");
  });

  it("reopens the inspection with the reason when it is rejected", async () => {
    const { api, workspace, getView } = await setUpWorkspace();
    await workspace.setItemStates(INSPECTION_ID, MARK_ALL_OK);
    await workspace.sync();
    api.operationResult = { status: "rejected", code: "invalid_responsible" };

    await workspace.completeInspection(INSPECTION_ID, "head-1");
    await workspace.sync();

    expect(getView()).toMatchObject({
      isEditable: true,
      completion: { status: "rejected", errorCode: "invalid_responsible" },
    });
  });

  it("deletes only the uploaded photos once the server reports it", async () => {
    const { api, phone, workspace } = await setUpWorkspace();
    await phone.saveRemark(INSPECTION_ID, { photoCount: 1 });
    await workspace.sync();
    api.operationResult = { status: "rejected", code: "inspection_completed" };
    const late = await phone.saveRemark(INSPECTION_ID, { photoCount: 1 });

    api.updateInspection(INSPECTION_ID, { status: "completed" });
    await workspace.sync();

    expect(phone.listPhotoFiles()).toEqual([
      expect.stringContaining(late.photoIds[0]!),
    ]);
  });

  it("remembers the responsible person across a relaunch", async () => {
    const { phone, workspace, getView } = await setUpWorkspace();
    await workspace.rememberResponsible(INSPECTION_ID, "head-1");

    await phone.launch();

    expect(getView().selectedResponsibleId).toBe("head-1");
  });
});
