import { remarks } from "@novosel/database";
import { insertInspection } from "@novosel/database/testing";
import { MAX_REMARKS_PER_INSPECTION } from "@novosel/domain";
import { afterAll, describe, expect, it } from "vitest";
import { DAY_MS, getTimestampIn, MINUTE_MS } from "../../testing/clock.ts";
import {
  arrangeInspection,
  buildRemarkDelete,
  buildRemarkUpsert,
  createDevice,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";

const api = await startTestApi();
afterAll(api.close);

const YEAR_MS = 365 * DAY_MS;

/** A remark, made an hour ago, that both of its author's devices have seen. */
async function arrangeRemark() {
  const context = await arrangeInspection(api);
  const creation = buildRemarkUpsert(context.inspection, {
    updatedAt: getTimestampIn(-60 * MINUTE_MS),
  });
  const { detail } = await context.phone.sync(creation);
  const remarkId = creation.entityId;
  return {
    ...context,
    detail,
    remarkId,
    tablet: createDevice(api, context.inspector),
    buildEdit: (text: string, clockOffsetMs = 0) =>
      buildRemarkUpsert(detail, {
        remarkId,
        text,
        updatedAt: getTimestampIn(clockOffsetMs),
      }),
  };
}

describe("a new remark", () => {
  it("sets its item to Defect", async () => {
    const { detail } = await arrangeRemark();

    expect(detail.itemResults).toEqual([{ itemId: "walls", state: "defect" }]);
  });

  it("keeps its pin and severity", async () => {
    const { inspection, phone } = await arrangeInspection(api);
    const fields = { planX: 0.123456789, planY: 1, severity: "critical" };

    const { detail } = await phone.sync(buildRemarkUpsert(inspection, fields));

    expect(detail.remarks).toMatchObject([fields]);
  });

  it("never reuses the number of a deleted remark", async () => {
    const { inspection, phone, remarkId } = await arrangeRemark();
    await phone.sync(buildRemarkDelete(inspection, remarkId));

    const { detail } = await phone.sync(buildRemarkUpsert(inspection));

    expect(detail).toMatchObject({
      remarks: [{ sequenceNumber: 2 }],
      nextRemarkNumber: 3,
    });
  });

  it("is rejected past 500 remarks", async () => {
    const { inspection, inspector, phone } = await arrangeInspection(api);
    await api.database.insert(remarks).values(
      Array.from({ length: MAX_REMARKS_PER_INSPECTION - 1 }, (_, index) => ({
        inspectionId: inspection.id,
        authorId: inspector.id,
        sequenceNumber: index + 1,
        itemId: "walls",
        text: "Crack",
        severity: "minor" as const,
      })),
    );

    const { results } = await phone.sync(
      buildRemarkUpsert(inspection),
      buildRemarkUpsert(inspection),
    );

    expect(results).toMatchObject([
      { status: "applied" },
      { code: "too_many_remarks" },
    ]);
  });
});

describe("conflicting edits", () => {
  it("keep the later text when it arrives last", async () => {
    const { phone, tablet, buildEdit } = await arrangeRemark();
    await phone.sync(buildEdit("Earlier", -2 * MINUTE_MS));

    const { detail } = await tablet.sync(buildEdit("Later", -MINUTE_MS));

    expect(detail.remarks).toMatchObject([{ text: "Later" }]);
  });

  it("keep the later text when it arrives first", async () => {
    const { phone, tablet, buildEdit } = await arrangeRemark();
    await phone.sync(buildEdit("Later", -MINUTE_MS));

    const { result, detail } = await tablet.sync(
      buildEdit("Earlier", -2 * MINUTE_MS),
    );

    expect(result).toMatchObject({
      status: "superseded",
      code: "newer_edit_exists",
    });
    expect(detail.remarks).toMatchObject([{ text: "Later" }]);
  });

  it("are not all won by a phone whose clock is a year ahead", async () => {
    const { phone, tablet, buildEdit } = await arrangeRemark();
    await phone.sync(buildEdit("From the future", YEAR_MS));

    const { detail } = await tablet.sync(buildEdit("Made afterwards"));

    expect(detail.remarks).toMatchObject([{ text: "Made afterwards" }]);
  });
});

describe("an edit", () => {
  it("of the current remark applies with a clock a year behind", async () => {
    const { tablet, buildEdit } = await arrangeRemark();

    const { detail } = await tablet.sync(buildEdit("Edited", -YEAR_MS));

    expect(detail.remarks).toMatchObject([{ text: "Edited" }]);
  });

  it("applies after the same device's edit although its clock went back", async () => {
    const { phone, buildEdit } = await arrangeRemark();
    await phone.sync(buildEdit("First"));

    const { detail } = await phone.sync(buildEdit("Second", -YEAR_MS));

    expect(detail.remarks).toMatchObject([{ text: "Second" }]);
  });

  it("is rejected from a head who is not the author", async () => {
    const { head, buildEdit } = await arrangeRemark();

    const { result } = await createDevice(api, head).sync(buildEdit("Edited"));

    expect(result).toMatchObject({
      status: "rejected",
      code: "not_remark_author",
    });
  });

  it("is rejected after the deletion", async () => {
    const { inspection, phone, tablet, remarkId, buildEdit } =
      await arrangeRemark();
    await phone.sync(buildRemarkDelete(inspection, remarkId));

    const { result, detail } = await tablet.sync(buildEdit("Edited"));

    expect(result.code).toBe("remark_deleted");
    expect(detail.remarks).toEqual([]);
  });

  it("cannot move the remark to another inspection", async () => {
    const { inspector, phone, remarkId } = await arrangeRemark();
    const other = await insertInspection(api.database, {
      inspectorId: inspector.id,
    });

    const { result } = await phone.sync(buildRemarkUpsert(other, { remarkId }));

    expect(result.code).toBe("invalid_operation");
  });
});

describe("a deletion", () => {
  it("is rejected from a head who is not the author", async () => {
    const { inspection, head, remarkId } = await arrangeRemark();

    const { result } = await createDevice(api, head).sync(
      buildRemarkDelete(inspection, remarkId),
    );

    expect(result.code).toBe("not_remark_author");
  });

  it("succeeds when another device has already deleted the remark", async () => {
    const { inspection, phone, tablet, remarkId } = await arrangeRemark();
    await phone.sync(buildRemarkDelete(inspection, remarkId));

    const { result } = await tablet.sync(
      buildRemarkDelete(inspection, remarkId),
    );

    expect(result.status).toBe("applied");
  });
});
