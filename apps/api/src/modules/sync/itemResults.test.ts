import { afterAll, expect, it } from "vitest";
import {
  arrangeInspection,
  buildItemResult,
  createDevice,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";

const api = await startTestApi();
afterAll(api.close);

it("starts the inspection with the first item change", async () => {
  const { inspection, phone } = await arrangeInspection(api);

  const { detail } = await phone.sync(buildItemResult(inspection, "ok"));

  expect(detail).toMatchObject({
    status: "in_progress",
    startedAt: expect.any(String),
    revision: inspection.revision + 1,
    itemResults: [{ itemId: "walls", state: "ok" }],
  });
});

it("lets a mistaken Defect be corrected to OK before the phone has seen a response", async () => {
  const { inspection, phone } = await arrangeInspection(api);
  await phone.sync(buildItemResult(inspection, "defect"));

  const { result, detail } = await phone.sync(
    buildItemResult(inspection, "ok"),
  );

  expect(result.status).toBe("applied");
  expect(detail.itemResults).toMatchObject([{ state: "ok" }]);
});

it("supersedes an OK from a device that had not seen the Defect", async () => {
  const { inspection, inspector, phone } = await arrangeInspection(api);
  await phone.sync(buildItemResult(inspection, "defect"));

  const tablet = createDevice(api, inspector);
  const { result, detail } = await tablet.sync(
    buildItemResult(inspection, "ok"),
  );

  expect(result).toMatchObject({
    status: "superseded",
    code: "defect_conflict",
  });
  expect(detail.itemResults).toMatchObject([{ state: "defect" }]);
});

it("takes a Defect that arrives after another device's OK", async () => {
  const { inspection, head, phone } = await arrangeInspection(api);
  await phone.sync(buildItemResult(inspection, "ok"));

  const { detail } = await createDevice(api, head).sync(
    buildItemResult(inspection, "defect"),
  );

  expect(detail.itemResults).toMatchObject([{ state: "defect" }]);
});

it("applies an OK from a device that had seen the Defect", async () => {
  const { inspection, head, phone } = await arrangeInspection(api);
  const { detail: seen } = await phone.sync(
    buildItemResult(inspection, "defect"),
  );

  const { detail } = await createDevice(api, head).sync(
    buildItemResult(seen, "ok"),
  );

  expect(detail.itemResults).toMatchObject([{ state: "ok" }]);
});

it("undoes an OK", async () => {
  const { inspection, phone } = await arrangeInspection(api);

  const { detail } = await phone.sync(
    buildItemResult(inspection, "ok"),
    buildItemResult(inspection, "unchecked"),
  );

  expect(detail.itemResults).toMatchObject([{ state: "unchecked" }]);
});

it("rejects an item that the checklist lacks, without starting the inspection", async () => {
  const { inspection, phone } = await arrangeInspection(api);

  const { result, detail } = await phone.sync(
    buildItemResult(inspection, "ok", "roof"),
  );

  expect(result).toMatchObject({ status: "rejected", code: "item_not_found" });
  expect(detail).toMatchObject({
    status: "assigned",
    revision: inspection.revision,
  });
});
