import {
  insertCompletedInspection,
  insertInspection,
  insertRemark,
  insertStaffMember,
  insertTemplate,
  insertUnit,
} from "@novosel/database/testing";
import {
  buildMediaPath,
  inspectionDetailSchema,
  inspectionSummarySchema,
} from "@novosel/domain";
import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { setClock } from "../../testing/clock.ts";
import {
  arrangeInspection,
  buildItemResult,
  buildRemarkUpsert,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";

const api = await startTestApi();
const { database } = api;
afterAll(api.close);

describe("GET /me/inspections", () => {
  it("lists only the caller's open inspections", async () => {
    const { inspection, inspector } = await arrangeInspection(api);
    await insertCompletedInspection(database, inspector);
    await insertInspection(database);

    const response = await api.get(inspector, "/me/inspections");

    expect(
      inspectionSummarySchema.array().parse(response.json()),
    ).toMatchObject([{ id: inspection.id }]);
  });

  it("reports each inspection's progress", async () => {
    const { inspection, inspector, phone } = await arrangeInspection(api);
    await phone.sync(
      buildRemarkUpsert(inspection),
      buildItemResult(inspection, "unchecked", "windows"),
    );

    const response = await api.get(inspector, "/me/inspections");

    expect(response.json()).toMatchObject([
      { itemCount: 2, checkedItemCount: 1, remarkCount: 1 },
    ]);
  });

  it("pages through the history, newest first", async () => {
    const { inspector } = await arrangeInspection(api);
    const times = ["01", "02", "03", "04"].map(
      (day) => `2026-05-${day}T10:00:00.000Z`,
    );
    for (const time of times) {
      await insertCompletedInspection(database, inspector, {
        completedAt: new Date(time),
      });
    }

    const response = await api.get(
      inspector,
      "/me/inspections?status=completed&limit=2&offset=1",
    );

    expect(response.json()).toMatchObject([
      { completedAt: times[2] },
      { completedAt: times[1] },
    ]);
  });
});

describe("GET /me/stats", () => {
  it("counts this month's completions and averages remarks over all completed inspections", async () => {
    setClock("2026-06-15T12:00:00Z");
    const { inspection, inspector } = await arrangeInspection(api);
    await insertRemark(database, inspection);
    await insertRemark(
      database,
      await insertCompletedInspection(database, inspector),
    );
    await insertCompletedInspection(database, inspector, {
      completedAt: new Date("2026-05-31T20:59:59Z"),
    });

    expect((await api.get(inspector, "/me/stats")).json()).toEqual({
      completedThisMonthCount: 1,
      completedCount: 2,
      openCount: 1,
      averageRemarkCount: 0.5,
    });
  });

  it("has no average without a completed inspection", async () => {
    const { inspector } = await arrangeInspection(api);

    expect(
      (await api.get(inspector, "/me/stats")).json().averageRemarkCount,
    ).toBeNull();
  });
});

describe("GET /inspections/:id", () => {
  it("shows a sold unit with the plan that it was assigned with", async () => {
    const unit = await insertUnit(database, {
      status: "sold",
      planMediaId: "new",
    });
    const { id, inspectorId } = await insertInspection(database, {
      unitId: unit.id,
      planMediaId: "old",
    });

    const response = await api.get({ id: inspectorId }, `/inspections/${id}`);

    expect(inspectionDetailSchema.parse(response.json()).unit).toMatchObject({
      status: "sold",
      planUrl: buildMediaPath("old"),
      complexName: "Северный парк",
    });
  });

  it("offers the active team members as responsible, without their contact details", async () => {
    const { id, teamId } = await insertStaffMember(database, { name: "Борис" });
    const head = await insertStaffMember(database, {
      teamId,
      name: "Алла",
      role: "head",
    });
    await insertStaffMember(database, { teamId, active: false });
    const inspection = await insertInspection(database, { inspectorId: id });

    const response = await api.get({ id }, `/inspections/${inspection.id}`);

    expect(response.json().responsibleCandidates).toEqual([
      { id: head.id, name: "Алла", role: "head" },
      { id, name: "Борис", role: "inspector" },
    ]);
  });

  it("is refused to a fellow inspector of the team", async () => {
    const { inspection, inspector } = await arrangeInspection(api);
    const colleague = await insertStaffMember(database, {
      teamId: inspector.teamId,
    });

    const response = await api.get(colleague, `/inspections/${inspection.id}`);

    expect(response.json().error.code).toBe("inspection_not_assigned");
  });

  it("answers 404 for an unknown id", async () => {
    const response = await api.get(
      await insertStaffMember(database),
      `/inspections/${randomUUID()}`,
    );

    expect(response.json().error.code).toBe("inspection_not_found");
  });
});

describe("GET /templates/:id", async () => {
  const staff = await insertStaffMember(database);
  const { id } = await insertTemplate(database, {
    id: "квартира/с отделкой",
    version: 1,
  });
  await insertTemplate(database, { id, version: 2 });
  const url = `/templates/${encodeURIComponent(id)}`;

  it("returns the requested version", async () => {
    expect((await api.get(staff, `${url}?version=1`)).json()).toMatchObject({
      id,
      version: 1,
    });
  });

  it("returns the latest version by default", async () => {
    expect((await api.get(staff, url)).json().version).toBe(2);
  });

  it("answers 404 for an unknown version", async () => {
    expect((await api.get(staff, `${url}?version=3`)).statusCode).toBe(404);
  });
});
