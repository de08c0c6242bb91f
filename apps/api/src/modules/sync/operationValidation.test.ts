import { afterAll, expect, it } from "vitest";
import {
  arrangeInspection,
  buildItemResult,
  buildRemarkUpsert,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";

const api = await startTestApi();
afterAll(api.close);

const { inspection, inspector, head, phone } = await arrangeInspection(api);

it.each([
  ["text", "empty", { text: " \n " }],
  ["text", "too long", { text: "я".repeat(1001) }],
  ["text", "with NUL", { text: "a\0b" }],
  ["text", "with a lone surrogate", { text: "a\ud83d" }],
  ["text", "an object", { text: {} }],
  ["severity", "unknown", { severity: "fatal" }],
  ["planX", "over 1", { planX: 1.01, planY: 0 }],
  ["planY", "missing from a pin", { planX: 0.5 }],
  ["inspectionId", "not a UUID", { inspectionId: "42" }],
  ["addedPhotoIds", "not UUIDs", { addedPhotoIds: ["../photo"] }],
  ["removedPhotoIds", "null", { removedPhotoIds: null }],
  ["baseRevision", "huge", { baseRevision: 1e30 }],
  ["updatedAt", "an impossible date", { updatedAt: "2026-02-30T10:00:00Z" }],
  ["updatedAt", "in the year 0", { updatedAt: "0000-01-01T00:00:00Z" }],
])(
  "rejects a remark whose %s is %s, and applies the next operation",
  async (field, _title, overrides) => {
    const { results } = await phone.sync(
      buildRemarkUpsert(inspection, overrides),
      buildItemResult(inspection, "ok"),
    );

    expect(results).toMatchObject([
      {
        status: "rejected",
        code: "invalid_operation",
        message: expect.stringContaining(`payload.${field}`),
      },
      { status: "applied" },
    ]);
  },
);

it.each([
  ["entity", "unit"],
  ["op", "delete"],
  ["entityId", "wa\0lls"],
  ["createdAt", 0],
  ["payload", null],
  ["payload", []],
  ["payload", undefined],
])("rejects an operation whose %s is %j", async (field, value) => {
  const { result } = await phone.sync({
    ...buildItemResult(inspection, "ok"),
    [field]: value,
  });

  expect(result).toMatchObject({
    code: "invalid_operation",
    message: expect.stringContaining(field),
  });
});

it.each([
  ["1,000 emoji", "🧱".repeat(1000)],
  ["quotes and markup", `'); drop table remarks; -- <b>"\\`],
])("stores a text of %s unchanged", async (_title, text) => {
  const { detail } = await phone.sync(buildRemarkUpsert(inspection, { text }));

  expect(detail.remarks.at(-1)?.text).toBe(text);
});

it("takes the author from the token, not from the payload", async () => {
  const { detail } = await phone.sync(
    buildRemarkUpsert(inspection, { authorId: head.id }),
  );

  expect(detail.remarks.at(-1)?.authorId).toBe(inspector.id);
});

it("treats an id in upper case as the same id", async () => {
  const remark = buildRemarkUpsert(inspection);
  await phone.sync(remark);

  const remarkId = remark.entityId.toUpperCase();
  const { detail } = await phone.sync(
    buildRemarkUpsert(inspection, { remarkId, text: "Edited" }),
  );

  expect(detail.remarks.at(-1)).toMatchObject({
    id: remark.entityId,
    text: "Edited",
  });
});
