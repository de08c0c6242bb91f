import { insertInspection } from "@novosel/database/testing";
import {
  MAX_SYNC_OPERATIONS,
  MAX_SYNC_REQUEST_BYTES,
  syncResponseSchema,
} from "@novosel/domain";
import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { holdRowLock } from "../../testing/locks.ts";
import {
  arrangeInspection,
  buildItemResult,
  buildRemarkUpsert,
  changeInspector,
  createDevice,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";

const api = await startTestApi();
afterAll(api.close);

describe("a replay", () => {
  it("after a lost response does not undo a later change", async () => {
    const { inspection, phone } = await arrangeInspection(api);
    const defect = buildItemResult(inspection, "defect");
    await phone.sync(defect);
    const { detail: corrected } = await phone.sync(
      buildItemResult(inspection, "ok"),
    );

    const { result, detail } = await phone.sync(defect);

    expect(result).toEqual({ id: defect.id, status: "applied" });
    expect(detail).toEqual(corrected);
  });

  it("applies once when five arrive in parallel", async () => {
    const { inspection, phone } = await arrangeInspection(api);
    const remark = buildRemarkUpsert(inspection);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => phone.sync(remark)),
    );

    expect(responses.map(({ result }) => result.status)).toEqual(
      Array(5).fill("applied"),
    );
    expect(await phone.getDetail(inspection)).toMatchObject({
      revision: inspection.revision + 1,
      remarks: [{ sequenceNumber: 1 }],
    });
  });

  it("within one request applies once", async () => {
    const { inspection, phone } = await arrangeInspection(api);
    const defect = buildItemResult(inspection, "defect");

    const { results, detail } = await phone.sync(
      defect,
      buildItemResult(inspection, "ok"),
      defect,
    );

    expect(results).toHaveLength(3);
    expect(detail.itemResults).toMatchObject([{ state: "ok" }]);
  });

  it("returns the stored result after a reassignment", async () => {
    const { inspection, phone } = await arrangeInspection(api);
    const remark = buildRemarkUpsert(inspection);
    await phone.sync(remark);
    await changeInspector(api, inspection);

    const { result } = await phone.sync(remark);

    expect(result.status).toBe("applied");
  });

  it("does not return another sender's result", async () => {
    const { inspection, phone } = await arrangeInspection(api);
    const { phone: otherPhone } = await arrangeInspection(api);
    const remark = buildRemarkUpsert(inspection);
    await phone.sync(remark);

    const { result } = await otherPhone.sync(remark);

    expect(result.code).toBe("inspection_not_assigned");
  });
});

describe("access", () => {
  it("rejects edits made offline before a reassignment, and reveals nothing", async () => {
    const { inspection, inspector, phone } = await arrangeInspection(api);
    await changeInspector(api, inspection, inspector.teamId);

    const { result, inspections } = await phone.sync(
      buildRemarkUpsert(inspection),
    );

    expect(result).toMatchObject({
      status: "rejected",
      code: "inspection_not_assigned",
    });
    expect(inspections).toEqual([]);
  });

  it("rejects an edit that was waiting while a reassignment committed", async () => {
    const { inspection, head, phone } = await arrangeInspection(api);
    const lock = await holdRowLock(api.database, "inspections", inspection.id);
    const response = phone.sync(buildRemarkUpsert(inspection));
    await lock.waitForBlockedQuery();

    await lock.client.query(
      "update inspections set inspector_id = $1 where id = $2",
      [head.id, inspection.id],
    );
    await lock.release();

    expect((await response).result.code).toBe("inspection_not_assigned");
  });

  it("rejects an operation on an unknown inspection", async () => {
    const { phone } = await arrangeInspection(api);

    const { result } = await phone.sync(
      buildItemResult({ id: randomUUID(), revision: 1 }, "ok"),
    );

    expect(result.code).toBe("inspection_not_found");
  });

  it("refuses a staffId other than the token's", async () => {
    const { inspector, head } = await arrangeInspection(api);

    const body = { staffId: inspector.id, deviceId: "phone", operations: [] };
    const response = await api.post(head, "/sync", body);

    expect(response.statusCode).toBe(403);
  });
});

describe("a request", () => {
  it("with several inspections returns the results in order", async () => {
    const { inspection, inspector, phone } = await arrangeInspection(api);
    const second = await insertInspection(api.database, {
      inspectorId: inspector.id,
    });
    const operations = [inspection, second, inspection].map((target) =>
      buildRemarkUpsert(target),
    );

    const response = syncResponseSchema.parse(
      (await phone.postSync(operations)).json(),
    );

    expect(response.results).toEqual(
      operations.map(({ id }) => ({ id, status: "applied" })),
    );
    expect(response.inspections.map(({ remarks }) => remarks.length)).toEqual([
      2, 1,
    ]);
  });

  it("from each of two devices at once gives distinct remark numbers", async () => {
    const { inspection, head, phone } = await arrangeInspection(api);

    await Promise.all(
      [phone, createDevice(api, head)].map((device) =>
        device.sync(buildRemarkUpsert(inspection)),
      ),
    );

    const { remarks } = await phone.getDetail(inspection);
    expect(remarks.map((remark) => remark.sequenceNumber)).toEqual([1, 2]);
  });

  it.each([
    [MAX_SYNC_OPERATIONS, 200],
    [MAX_SYNC_OPERATIONS + 1, 413],
  ])("with %i operations gives %i", async (length, expectedStatus) => {
    const { inspection, phone } = await arrangeInspection(api);

    const response = await phone.postSync(
      Array.from({ length }, () => buildRemarkUpsert(inspection)),
    );

    expect(response.statusCode).toBe(expectedStatus);
  });

  it("over 1 MB is refused with the limit", async () => {
    const { phone } = await arrangeInspection(api);

    const response = await phone.postSync(["x".repeat(MAX_SYNC_REQUEST_BYTES)]);

    expect(response.json().error).toEqual({
      code: "request_too_large",
      message: "body must be at most 1048576 bytes",
    });
  });
});
