import { describe, expect, it } from "vitest";
import { useScenario } from "./testing/scenario.ts";

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const arrangeScenario = useScenario();

/** Two phones of one inspector, both of which have the same remark. */
async function arrangeSharedRemark() {
  const scenario = await arrangeScenario();
  const { phone, inspectionId, inspector } = scenario;
  const { remarkId } = await phone.saveRemark(inspectionId);
  await phone.workspace.sync();
  const second = await scenario.signInOnNewPhone(inspector);

  const editOn = (device: typeof second, text: string, photoCount = 0) =>
    device.editOffline(() =>
      device.phone.saveRemark(inspectionId, { remarkId, text, photoCount }),
    );
  const getServerRemark = async () =>
    (await scenario.getServerDetail()).remarks[0]!;
  return { first: scenario, second, editOn, getServerRemark };
}

describe("item states", () => {
  it("corrects a mistaken Defect to OK", async () => {
    const { phone, setItemState, getServerDetail } = await arrangeScenario();
    await setItemState("defect");
    await phone.workspace.sync();

    await setItemState("ok");
    await phone.workspace.sync();

    const { itemResults } = await getServerDetail();
    expect(itemResults).toEqual([{ itemId: "walls", state: "ok" }]);
    expect(phone.queue).toEqual([]);
  });

  it("keeps a Defect over an OK from another device, and tells the sender of the OK", async () => {
    const inspector = await arrangeScenario();
    const head = await inspector.signInOnNewPhone(inspector.head);
    await inspector.editOffline(() => inspector.setItemState("ok"));
    await head.setItemState("defect");
    await head.phone.workspace.sync();

    await inspector.reconnect();

    expect(inspector.getView().itemsById.walls!.state).toBe("defect");
    expect(inspector.phone.queue).toMatchObject([
      { kind: "items", status: "superseded", errorCode: "defect_conflict" },
    ]);
  });

  it("applies an OK from a user who has seen the other device's Defect", async () => {
    const inspector = await arrangeScenario();
    const head = await inspector.signInOnNewPhone(inspector.head);
    await head.setItemState("defect");
    await head.phone.workspace.sync();
    await inspector.phone.workspace.sync();

    await inspector.setItemState("ok");
    await inspector.phone.workspace.sync();

    const { itemResults } = await inspector.getServerDetail();
    expect(itemResults).toEqual([{ itemId: "walls", state: "ok" }]);
  });
});

describe("remark edits from two devices", () => {
  it("keeps the later text, and shows the earlier one in the sync queue", async () => {
    const { first, second, editOn, getServerRemark } =
      await arrangeSharedRemark();
    await editOn(first, "Earlier");
    second.phone.clock.advance(60_000);
    await editOn(second, "Later");

    await second.reconnect();
    await first.reconnect();

    expect((await getServerRemark()).text).toBe("Later");
    expect(first.phone.queue).toMatchObject([
      { status: "superseded", text: "Earlier" },
    ]);
  });

  it("uploads the photo of a superseded edit", async () => {
    const { first, second, editOn, getServerRemark } =
      await arrangeSharedRemark();
    const { photoIds } = await editOn(first, "Earlier", 1);
    second.phone.clock.advance(60_000);
    await editOn(second, "Later");

    await second.reconnect();
    await first.reconnect();

    expect((await getServerRemark()).photos).toEqual([
      { id: photoIds[0], remoteKey: expect.any(String) },
    ]);
  });

  it("applies an edit from a phone whose clock is a year behind", async () => {
    const { second, editOn, getServerRemark } = await arrangeSharedRemark();
    second.phone.clock.skewMs = -YEAR_MS;

    await editOn(second, "From last year");
    await second.reconnect();

    expect((await getServerRemark()).text).toBe("From last year");
  });

  it("does not let a clock that is a year ahead win a later conflict", async () => {
    const { first, second, editOn, getServerRemark } =
      await arrangeSharedRemark();
    first.phone.clock.skewMs = YEAR_MS;
    await editOn(first, "From next year");
    await first.reconnect();
    second.phone.clock.skewMs = Date.now() + 1 - second.phone.clock.getTime();

    await editOn(second, "Made afterwards");
    await second.reconnect();

    expect((await getServerRemark()).text).toBe("Made afterwards");
  });
});
