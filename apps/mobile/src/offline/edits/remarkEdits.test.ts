import {
  buildInspectionDetail,
  buildRemark,
} from "../../testing/workspace/builders";
import {
  INSPECTION_ID,
  setUpWorkspace,
} from "../../testing/workspace/setUpWorkspace";

function setUpWithRemark(remark = buildRemark()) {
  return setUpWorkspace({
    inspections: [buildInspectionDetail({ remarks: [remark] })],
  });
}

async function setUpWithDraft() {
  const setup = await setUpWorkspace();
  const { workspace, phone } = setup;
  const remarkId = await workspace.startRemarkDraft(INSPECTION_ID, {
    itemId: "walls",
  });
  const addPhoto = () =>
    workspace.addDraftPhoto(
      INSPECTION_ID,
      remarkId,
      phone.fileStorage.addSourceFile(),
    );
  return { ...setup, remarkId, addPhoto };
}

describe("drafts", () => {
  it("restores a draft with its text and photo after a relaunch", async () => {
    const { phone, workspace, remarkId, addPhoto, getView } =
      await setUpWithDraft();
    await workspace.updateRemarkDraft(INSPECTION_ID, remarkId, { text: "Cra" });
    const photoId = await addPhoto();

    await phone.launch();

    expect(getView().drafts).toMatchObject([
      { text: "Cra", photoIds: [photoId] },
    ]);
    expect(phone.listPhotoFiles()).toHaveLength(1);
  });

  it("resumes the item's existing draft", async () => {
    const { workspace, remarkId } = await setUpWithDraft();

    const target = { itemId: "walls" };
    const resumedId = await workspace.startRemarkDraft(INSPECTION_ID, target);

    expect(resumedId).toBe(remarkId);
  });

  it("deletes the photos of a discarded draft", async () => {
    const { phone, workspace, remarkId, addPhoto } = await setUpWithDraft();
    await addPhoto();

    await workspace.discardRemarkDraft(INSPECTION_ID, remarkId);

    expect(phone.listPhotoFiles()).toEqual([]);
  });

  it("refuses an eleventh photo and keeps no file for it", async () => {
    const { phone, addPhoto } = await setUpWithDraft();
    await Promise.all(Array.from({ length: 10 }, addPhoto));

    await expect(addPhoto()).rejects.toMatchObject({ code: "too_many_photos" });

    expect(phone.listPhotoFiles()).toHaveLength(10);
  });

  it("refuses to edit another author's remark", async () => {
    const { workspace } = await setUpWithRemark(buildRemark({ authorId: "x" }));

    const target = { remarkId: "remark-1" };
    const result = workspace.startRemarkDraft(INSPECTION_ID, target);

    await expect(result).rejects.toMatchObject({ code: "not_remark_author" });
  });
});

describe("saving", () => {
  it("gives a new remark the next free number and marks its item Defect", async () => {
    const { api, phone, getView } = await setUpWithRemark();
    api.isOffline = true;

    await phone.saveRemark(INSPECTION_ID, { itemId: "windows" });

    expect(getView().remarks[1]).toMatchObject({ sequenceNumber: 2 });
    expect(getView().itemsById.windows!.state).toBe("defect");
  });

  it("refuses a blank description and keeps the draft", async () => {
    const { workspace, remarkId, getView } = await setUpWithDraft();

    const result = workspace.saveRemark(INSPECTION_ID, remarkId, { text: " " });

    await expect(result).rejects.toMatchObject({ code: "invalid_operation" });
    expect(getView().drafts).toHaveLength(1);
  });

  it("queues one operation for a double tap on Save", async () => {
    const { api, phone, workspace, remarkId } = await setUpWithDraft();
    api.isOffline = true;
    const save = () =>
      workspace.saveRemark(INSPECTION_ID, remarkId, { text: "Crack" });

    await Promise.all([save(), save()]);

    expect(phone.queue).toHaveLength(1);
  });

  it("keeps the text of a draft whose inspection was reassigned meanwhile", async () => {
    const { api, phone, workspace, remarkId } = await setUpWithDraft();
    api.updateInspection(INSPECTION_ID, { inspectorId: "staff-2" });
    await workspace.sync();

    await workspace.saveRemark(INSPECTION_ID, remarkId, { text: "Crack" });
    await workspace.sync();

    expect(phone.queue).toMatchObject([{ status: "rejected", text: "Crack" }]);
  });

  it("removes a saved photo only when the draft is saved", async () => {
    const photos = [{ id: "photo-1", remoteKey: "key-1" }];
    const { workspace, getView } = await setUpWithRemark(
      buildRemark({ photos }),
    );
    await workspace.startRemarkDraft(INSPECTION_ID, { remarkId: "remark-1" });
    await workspace.removeDraftPhoto(INSPECTION_ID, "remark-1", "photo-1");
    expect(getView().remarks[0]!.photos).toHaveLength(1);

    await workspace.saveRemark(INSPECTION_ID, "remark-1");

    expect(getView().remarks[0]!.photos).toEqual([]);
  });
});

describe("deleting", () => {
  it("removes the remark from its item at once", async () => {
    const { api, workspace, getView } = await setUpWithRemark();
    api.isOffline = true;

    await workspace.deleteRemark(INSPECTION_ID, "remark-1");

    expect(getView().itemsById.walls!.remarkIds).toEqual([]);
  });

  it("does not show a remark that was deleted elsewhere, but keeps its edit", async () => {
    const { api, phone, workspace, getView } = await setUpWithRemark();
    api.updateInspection(INSPECTION_ID, { remarks: [] });
    api.operationResult = { status: "rejected", code: "remark_deleted" };

    await phone.saveRemark(INSPECTION_ID, {
      remarkId: "remark-1",
      text: "New",
    });
    await workspace.sync();

    expect(getView().remarks).toEqual([]);
    expect(phone.queue).toMatchObject([{ text: "New", canRetry: false }]);
  });
});
