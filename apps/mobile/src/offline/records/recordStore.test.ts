import {
  buildInspectionDetail,
  buildRemark,
} from "../../testing/workspace/builders";
import {
  INSPECTION_ID,
  MARK_WALLS_OK,
  setUpWorkspace,
} from "../../testing/workspace/setUpWorkspace";
import { CACHE_KEY } from "../../testing/workspace/testPhone";
import { StorageFullError } from "../errors";

const RECORD_KEY = `staff/staff-1/inspections/${INSPECTION_ID}/0`;

describe("full storage", () => {
  it("evicts the cache to store an edit", async () => {
    const { api, phone, workspace, getView } = await setUpWorkspace();
    api.isOffline = true;
    await phone.storage.setItem(CACHE_KEY, "x".repeat(10_000));
    phone.storage.maxTotalBytes = phone.storage.getTotalBytes();

    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);

    expect(getView().itemsById.walls!.state).toBe("ok");
    expect(phone.storage.values.has(CACHE_KEY)).toBe(false);
  });

  it("rejects the save and keeps the draft when eviction frees too little", async () => {
    const { phone, workspace, getView } = await setUpWorkspace();
    const target = { itemId: "walls" };
    const remarkId = await workspace.startRemarkDraft(INSPECTION_ID, target);
    await workspace.updateRemarkDraft(INSPECTION_ID, remarkId, { text: "Gap" });
    phone.storage.maxTotalBytes = phone.storage.getTotalBytes();

    const result = workspace.saveRemark(INSPECTION_ID, remarkId);

    await expect(result).rejects.toThrow(StorageFullError);
    expect(getView()).toMatchObject({ remarks: [], drafts: [{ text: "Gap" }] });
  });

  it("rejects a photo whose file cannot be stored", async () => {
    const { phone } = await setUpWorkspace();
    phone.fileStorage.isFull = true;

    const result = phone.saveRemark(INSPECTION_ID, { photoCount: 1 });

    await expect(result).rejects.toThrow(StorageFullError);
  });

  it("keeps an operation whose result cannot be stored", async () => {
    const { api, phone, workspace } = await setUpWorkspace();
    api.isOffline = true;
    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    phone.storage.maxTotalBytes = 0;

    api.isOffline = false;
    await workspace.sync();

    expect(phone.queue).toMatchObject([{ status: "waiting" }]);
  });
});

describe("an unreadable record", () => {
  async function arrangeUnreadableRecord() {
    const setup = await setUpWorkspace();
    const { api, phone } = setup;
    api.isOffline = true;
    await phone.saveRemark(INSPECTION_ID, { text: "Crack", photoCount: 1 });
    const readableValue = phone.storage.values.get(RECORD_KEY)!;
    phone.kill();
    phone.storage.values.set(RECORD_KEY, '{"version":99}');
    api.isOffline = false;
    await phone.launch();
    await phone.workspace.sync();
    return { ...setup, readableValue };
  }

  it("is reported and never overwritten, and its photos are kept", async () => {
    const { phone } = await arrangeUnreadableRecord();

    await phone.workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await phone.launch();
    await phone.workspace.sync();

    expect(phone.queue).toMatchObject([{ kind: "unreadableRecord" }]);
    expect(phone.storage.values.get(RECORD_KEY)).toBe('{"version":99}');
    expect(phone.listPhotoFiles()).toHaveLength(1);
  });

  it("is deleted when the user discards it", async () => {
    const { phone } = await arrangeUnreadableRecord();

    await phone.workspace.discardQueueEntry(phone.queue[0]!);

    expect(phone.queue).toEqual([]);
    expect(phone.storage.values.has(RECORD_KEY)).toBe(false);
  });

  it("offers its changes for Retry once it can be read again", async () => {
    const { phone, readableValue } = await arrangeUnreadableRecord();
    phone.storage.values.set(RECORD_KEY, readableValue);

    await phone.launch();

    expect(phone.queue).toMatchObject([
      { text: "Crack", errorCode: "recovered_change", canRetry: true },
    ]);
  });
});

it("applies concurrent edits one after another", async () => {
  const { workspace, getView } = await setUpWorkspace();

  await Promise.all(
    ["walls", "ceiling", "windows"].map((itemId) =>
      workspace.setItemStates(INSPECTION_ID, [{ itemId, state: "ok" }]),
    ),
  );

  expect(getView().progress.okCount).toBe(3);
});

it("reads back a record over Android's 2 MB limit, and keeps only its latest chunks", async () => {
  const remarks = Array.from({ length: 500 }, (_, index) =>
    buildRemark({ id: `remark-${index}`, text: "壁".repeat(1500) }),
  );
  const { api, phone, workspace, getView } = await setUpWorkspace({
    inspections: [buildInspectionDetail({ remarks })],
  });
  const keyCount = phone.storage.values.size;
  api.isOffline = true;
  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);

  await phone.launch();

  expect(getView().progress).toMatchObject({ okCount: 1, remarkCount: 500 });
  expect(phone.storage.values.size).toBe(keyCount);
});

it("deletes a photo file that no record refers to at launch", async () => {
  const { phone } = await setUpWorkspace();
  const path = `staff/staff-1/${INSPECTION_ID}/photos/orphan.jpg`;
  await phone.fileStorage.writeFile(path, new Uint8Array(1));

  await phone.launch();

  expect(phone.listPhotoFiles()).toEqual([]);
});
