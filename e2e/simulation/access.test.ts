import { reassignInspection } from "@novosel/api/admin/inspections/inspectionOperations";
import { describe, expect, it } from "vitest";
import { waitForIdlePhones } from "./testing/httpFaults.ts";
import { useScenario } from "./testing/scenario.ts";
import { type Member, PASSWORD } from "./testing/server.ts";

const arrangeScenario = useScenario();

const RECEIVED_PHOTO = { remoteKey: expect.any(String) };

describe("reassignment", () => {
  async function arrangeReassignment() {
    const scenario = await arrangeScenario();
    const { server, inspectionId } = scenario;
    const reassignTo = ({ email }: Member) =>
      reassignInspection(server.database, inspectionId, email);
    return { ...scenario, reassignTo };
  }

  async function arrangeRejectedRemark() {
    const scenario = await arrangeReassignment();
    const { phone, inspectionId, colleague } = scenario;
    await scenario.editOffline(() =>
      phone.saveRemark(inspectionId, { text: "Crack", photoCount: 1 }),
    );
    await scenario.reassignTo(colleague);
    await scenario.reconnect();
    return scenario;
  }

  it("keeps a remark made offline, with its photo, and shows it as rejected", async () => {
    const { phone, getView } = await arrangeRejectedRemark();

    expect(phone.queue).toMatchObject([
      {
        status: "rejected",
        errorCode: "inspection_not_assigned",
        text: "Crack",
      },
    ]);
    expect(phone.listPhotoFiles()).toHaveLength(1);
    expect(getView().readOnlyReason).toBe("not_assigned");
  });

  it("delivers the rejected remark on Retry once the inspection is returned", async () => {
    const { phone, inspector, reassignTo, getServerDetail } =
      await arrangeRejectedRemark();
    await reassignTo(inspector);

    await phone.workspace.retryQueueEntry(phone.queue[0]!);
    await phone.workspace.sync();

    expect((await getServerDetail()).remarks).toMatchObject([
      { text: "Crack", photos: [RECEIVED_PHOTO] },
    ]);
  });

  it("attaches a detached photo again on Retry", async () => {
    const { phone, connection, inspectionId, inspector, ...scenario } =
      await arrangeReassignment();
    const upload = connection.holdNextRequest("POST /photos");
    await phone.saveRemark(inspectionId, { photoCount: 1 });
    const { release } = await upload;
    await scenario.reassignTo(inspector);
    await release();
    await phone.workspace.sync();
    expect(phone.queue).toMatchObject([{ errorCode: "photo_not_attached" }]);

    await phone.workspace.retryQueueEntry(phone.queue[0]!);
    await phone.workspace.sync();

    expect((await scenario.getServerDetail()).remarks).toMatchObject([
      { photos: [RECEIVED_PHOTO] },
    ]);
  });
});

describe("a user switch during an upload", () => {
  async function arrangeSwitch() {
    const scenario = await arrangeScenario();
    const { phone, connection, inspectionId, colleague } = scenario;
    const upload = connection.holdNextRequest("POST /photos");
    await phone.saveRemark(inspectionId, { photoCount: 2 });
    const { release } = await upload;
    await phone.services.signOut();
    await phone.signIn(colleague.email, PASSWORD);
    return { ...scenario, release };
  }

  it("keeps the late response and the first user's work from the second user", async () => {
    const { phone, release } = await arrangeSwitch();
    const secondUserState = phone.state;

    await release();
    await waitForIdlePhones();

    expect(phone.state).toBe(secondUserState);
    expect(phone.state.viewsById).toEqual({});
  });

  it("finishes the uploads when the first user signs in again", async () => {
    const { phone, inspector, getServerDetail } = await arrangeSwitch();

    await phone.services.signOut();
    await phone.signIn(inspector.email, PASSWORD);

    expect((await getServerDetail()).remarks).toMatchObject([
      { authorId: inspector.id, photos: [RECEIVED_PHOTO, RECEIVED_PHOTO] },
    ]);
  });
});

describe("completion", () => {
  it("completes an inspection that was finished offline", async () => {
    const { phone, inspectionId, head, setItemState, ...scenario } =
      await arrangeScenario();
    await scenario.editOffline(async () => {
      await setItemState("ok", "windows");
      await phone.saveRemark(inspectionId, { itemId: "walls" });
      await phone.workspace.completeInspection(inspectionId, head.id);
    });

    await scenario.reconnect();

    expect(await scenario.getServerDetail()).toMatchObject({
      status: "completed",
      responsibleId: head.id,
    });
    expect(scenario.getView().readOnlyReason).toBe("completed");
  });
});
