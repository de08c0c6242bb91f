import { insertStaffMember } from "@novosel/database/testing";
import { randomUUID } from "node:crypto";
import { afterAll, expect, it } from "vitest";
import { DAY_MS, getTimestampIn, setClock } from "../../testing/clock.ts";
import {
  arrangeInspection,
  buildCompletion,
  buildCompletionSteps,
  buildItemResult,
  buildRemarkDelete,
  buildRemarkUpsert,
  createDevice,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";

const api = await startTestApi();
afterAll(api.close);

it("completes a marked inspection with its responsible person", async () => {
  const { inspection, head, phone } = await arrangeInspection(api);

  const { detail } = await phone.sync(
    ...buildCompletionSteps(inspection, head.id),
  );

  expect(detail).toMatchObject({ status: "completed", responsibleId: head.id });
});

it("lets the head complete a team member's inspection, which stays the member's", async () => {
  const { inspection, inspector, head } = await arrangeInspection(api);

  const { detail } = await createDevice(api, head).sync(
    ...buildCompletionSteps(inspection, head.id),
  );

  expect(detail).toMatchObject({
    status: "completed",
    inspectorId: inspector.id,
  });
});

it("dates the inspection by the server when the phone's clock is a year behind", async () => {
  const { inspection, head, phone } = await arrangeInspection(api);
  setClock(Date.now() + DAY_MS);
  const createdAt = getTimestampIn(-365 * DAY_MS);
  const steps = buildCompletionSteps(inspection, head.id).map((step) => ({
    ...step,
    createdAt,
  }));

  const { detail } = await phone.sync(...steps);

  expect(detail.startedAt).toBe(inspection.createdAt.toISOString());
  expect(detail.completedAt).toBe(new Date().toISOString());
});

it("is rejected with an unchecked item", async () => {
  const { inspection, head, phone } = await arrangeInspection(api);

  const { result } = await phone.sync(
    buildItemResult(inspection, "ok"),
    buildCompletion(inspection, head.id),
  );

  expect(result).toMatchObject({ status: "rejected", code: "unchecked_items" });
});

it("is rejected when a defect's only remark was deleted", async () => {
  const { inspection, head, phone } = await arrangeInspection(api);
  const remark = buildRemarkUpsert(inspection);
  await phone.sync(remark, buildItemResult(inspection, "ok", "windows"));

  const { result } = await phone.sync(
    buildRemarkDelete(inspection, remark.entityId),
    buildCompletion(inspection, head.id),
  );

  expect(result.code).toBe("defect_without_remark");
});

it("is rejected until the server holds every photo", async () => {
  const { inspection, head, phone } = await arrangeInspection(api);
  const photoId = randomUUID();
  const remark = buildRemarkUpsert(inspection, { addedPhotoIds: [photoId] });
  await phone.sync(remark, buildItemResult(inspection, "ok", "windows"));

  const before = await phone.sync(buildCompletion(inspection, head.id));
  await phone.uploadPhoto(remark.entityId, photoId);
  const after = await phone.sync(buildCompletion(inspection, head.id));

  expect(before.result.code).toBe("photos_pending");
  expect(after.result.status).toBe("applied");
});

it.each([
  ["from another team", { teamId: undefined }],
  ["who is deactivated", { active: false }],
])("is rejected with a responsible person %s", async (_title, overrides) => {
  const { inspection, head, phone } = await arrangeInspection(api);
  const responsible = await insertStaffMember(api.database, {
    teamId: head.teamId,
    ...overrides,
  });

  const { result } = await phone.sync(
    ...buildCompletionSteps(inspection, responsible.id),
  );

  expect(result.code).toBe("invalid_responsible");
});

it("keeps the first of two completions", async () => {
  const { inspection, inspector, head, phone } = await arrangeInspection(api);
  await phone.sync(...buildCompletionSteps(inspection, inspector.id));

  const { result, detail } = await createDevice(api, head).sync(
    buildCompletion(inspection, head.id),
  );

  expect(result.code).toBe("inspection_completed");
  expect(detail.responsibleId).toBe(inspector.id);
});

it("makes the inspection read-only", async () => {
  const { inspection, head, phone } = await arrangeInspection(api);
  const completed = await phone.sync(
    ...buildCompletionSteps(inspection, head.id),
  );

  const { result, detail } = await phone.sync(buildRemarkUpsert(inspection));

  expect(result.code).toBe("inspection_completed");
  expect(detail).toEqual(completed.detail);
});
