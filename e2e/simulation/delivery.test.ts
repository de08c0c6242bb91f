import { describe, expect, it } from "vitest";
import { buildForeignResponse } from "./testing/httpFaults.ts";
import { useScenario } from "./testing/scenario.ts";

const arrangeScenario = useScenario();

const RECEIVED_PHOTO = { remoteKey: expect.any(String) };

describe("an unreliable network", () => {
  it("applies an operation once when its response is lost after the commit", async () => {
    const { phone, connection, inspectionId, reconnect, getServerDetail } =
      await arrangeScenario();
    connection.loseNextResponse("POST /sync");
    await phone.saveRemark(inspectionId);
    await phone.workspace.sync();
    const committedDetail = await getServerDetail();
    expect(phone.queue).toHaveLength(1);

    await reconnect();

    expect(committedDetail.remarks).toHaveLength(1);
    expect(await getServerDetail()).toEqual(committedDetail);
    expect(phone.queue).toEqual([]);
  });

  it("applies an operation once when five replays arrive in parallel", async () => {
    const { phone, connection, server, inspectionId, getServerDetail } =
      await arrangeScenario();
    const { revision } = await getServerDetail();
    connection.interceptNext("POST /sync", async (config) => {
      const replays = Array.from({ length: 5 }, () => server.send(config));
      return (await Promise.all(replays))[4]!;
    });

    await phone.saveRemark(inspectionId);
    await phone.workspace.sync();

    expect(await getServerDetail()).toMatchObject({
      revision: revision + 1,
      remarks: [{ sequenceNumber: 1 }],
    });
    expect(phone.queue).toEqual([]);
  });

  it("keeps the outbox while a Wi-Fi login page answers 200", async () => {
    const { phone, connection, setItemState, getServerDetail } =
      await arrangeScenario();
    connection.interceptor = async (config) =>
      buildForeignResponse(config, 200);

    await setItemState("ok");
    await phone.workspace.sync();

    expect(phone.state.isOnline).toBe(false);
    expect(phone.queue).toMatchObject([{ status: "waiting" }]);
    connection.interceptor = null;
    await phone.workspace.sync();
    expect((await getServerDetail()).itemResults).toHaveLength(1);
  });

  it("stays signed in when a refresh response is lost", async () => {
    const { phone, connection, server, setItemState, getServerDetail } =
      await arrangeScenario();
    server.expireAccessTokens();
    connection.loseNextResponse("POST /auth/refresh");
    await setItemState("ok");
    await phone.workspace.sync();
    expect(connection.isOffline).toBe(true);

    connection.isOffline = false;
    await phone.launch();
    await phone.workspace.sync();

    expect(phone.session.status).toBe("signedIn");
    expect((await getServerDetail()).itemResults).toHaveLength(1);
  });
});

describe("the app being killed", () => {
  it("delivers a remark and its photo that were saved just before", async () => {
    const { phone, connection, inspectionId, getServerDetail } =
      await arrangeScenario();
    connection.isOffline = true;
    await phone.saveRemark(inspectionId, { text: "Crack", photoCount: 1 });

    phone.kill();
    connection.isOffline = false;
    await phone.launch();
    await phone.workspace.sync();

    expect((await getServerDetail()).remarks).toMatchObject([
      { text: "Crack", photos: [RECEIVED_PHOTO] },
    ]);
  });

  it("uploads again a photo whose upload was in progress", async () => {
    const { phone, connection, inspectionId, getServerDetail } =
      await arrangeScenario();
    const upload = connection.holdNextRequest("POST /photos");
    await phone.saveRemark(inspectionId, { photoCount: 1 });
    await upload;

    await phone.launch();
    await phone.workspace.sync();

    expect((await getServerDetail()).remarks).toMatchObject([
      { photos: [RECEIVED_PHOTO] },
    ]);
    expect(phone.queue).toEqual([]);
  });
});

describe("photos", () => {
  it("drains 500 queued photos", { timeout: 300_000 }, async () => {
    const { phone, inspectionId, editOffline, reconnect, getServerDetail } =
      await arrangeScenario();
    await editOffline(async () => {
      for (let count = 0; count < 50; count++)
        await phone.saveRemark(inspectionId, { photoCount: 10 });
    });

    await reconnect();

    const { remarks } = await getServerDetail();
    const photos = remarks.flatMap((remark) => remark.photos);
    expect(photos.filter((photo) => photo.remoteKey)).toHaveLength(500);
    expect(phone.queue).toEqual([]);
  });

  it("downloads another device's photo to a file", async () => {
    const { phone, inspectionId, head, signInOnNewPhone } =
      await arrangeScenario();
    const { photoIds } = await phone.saveRemark(inspectionId, {
      photoCount: 1,
    });
    await phone.workspace.sync();
    const { phone: headPhone } = await signInOnNewPhone(head);

    const uri = await headPhone.workspace.getPhotoUri(
      inspectionId,
      photoIds[0]!,
    );

    const path = uri!.replace("file:///documents/", "");
    const jpegSignature = headPhone.fileStorage.files.get(path)!.slice(0, 2);
    expect([...jpegSignature]).toEqual([0xff, 0xd8]);
  });

  it("deletes the files of a deleted remark on the phone and the server", async () => {
    const { phone, server, inspectionId, getServerDetail } =
      await arrangeScenario();
    const { remarkId } = await phone.saveRemark(inspectionId, {
      photoCount: 1,
    });
    await phone.workspace.sync();
    const { remoteKey } = (await getServerDetail()).remarks[0]!.photos[0]!;
    expect(await server.mediaStorage.has(`remarks/${remoteKey}`)).toBe(true);

    await phone.workspace.deleteRemark(inspectionId, remarkId);
    await phone.workspace.sync();

    expect(phone.listPhotoFiles()).toEqual([]);
    expect(await server.mediaStorage.has(`remarks/${remoteKey}`)).toBe(false);
  });
});
