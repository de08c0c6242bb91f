import { managementContacts, staffMembers } from "@novosel/database";
import {
  insertCompletedInspection,
  insertInspection,
  insertStaffMember,
} from "@novosel/database/testing";
import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { arrangeInspection } from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";

const api = await startTestApi();
const { database } = api;
afterAll(api.close);

async function listIds(head: { id: string }, url: string) {
  const response = await api.get(head, url);
  return response.json<{ id: string }[]>().map(({ id }) => id);
}

it("lists the own team's staff by name, without password hashes", async () => {
  const { passwordHash: _, ...head } = await insertStaffMember(database, {
    name: "Яна",
    role: "head",
    passwordHash: "hash",
  });
  const former = await insertStaffMember(database, {
    name: "Ёлкин",
    teamId: head.teamId,
    active: false,
  });
  await insertStaffMember(database);

  const response = await api.get(head, "/team/staff");

  expect(response.json()).toEqual([
    expect.objectContaining({ id: former.id }),
    head,
  ]);
});

it("lists the own team's contacts", async () => {
  const { head } = await arrangeInspection(api);
  const { teamId: otherTeamId } = await insertStaffMember(database);
  const contact = {
    teamId: head.teamId,
    title: "Payments",
    phone: "+7 495 000-00-00",
    email: "",
  };
  await database
    .insert(managementContacts)
    .values([contact, { ...contact, teamId: otherTeamId }]);

  expect((await api.get(head, "/team/contacts")).json()).toEqual([contact]);
});

describe("GET /team/inspections", async () => {
  const {
    inspection: assigned,
    inspector,
    head,
  } = await arrangeInspection(api);
  const started = await insertInspection(database, {
    inspectorId: head.id,
    status: "in_progress",
    createdAt: new Date("2026-01-01"),
  });
  const june = await insertCompletedInspection(database, inspector, {
    completedAt: new Date("2026-06-10"),
  });
  const may = await insertCompletedInspection(database, head, {
    completedAt: new Date("2026-05-10"),
  });
  const otherTeam = await arrangeInspection(api);
  await insertCompletedInspection(database, otherTeam.inspector);

  it.each([
    ["no filter", "", [assigned, started, june, may]],
    ["status=open", "status=open", [assigned, started]],
    ["status=in_progress", "status=in_progress", [started]],
    ["status=completed", "status=completed", [june, may]],
    ["a month", "month=2026-05", [may]],
    ["a month and status=open", "month=2026-05&status=open", []],
    ["a staff member", `staffId=${inspector.id}`, [assigned, june]],
    ["another team's staff member", `staffId=${otherTeam.inspector.id}`, []],
    ["a page of open ones", "limit=1", [assigned]],
    ["a page of open and completed ones", "limit=2&offset=1", [started, june]],
    ["a page of completed ones", "limit=2&offset=3", [may]],
  ])("lists the team's inspections for %s", async (_title, query, expected) => {
    expect(await listIds(head, `/team/inspections?${query}`)).toEqual(
      expected.map(({ id }) => id),
    );
  });
});

it("moves open inspections, but not completed ones, with an inspector who changes team", async () => {
  const { inspection: open, inspector, head } = await arrangeInspection(api);
  const completed = await insertCompletedInspection(database, inspector);
  const newHead = await insertStaffMember(database, { role: "head" });

  await database
    .update(staffMembers)
    .set({ teamId: newHead.teamId })
    .where(eq(staffMembers.id, inspector.id));

  expect(await listIds(head, "/team/inspections")).toEqual([completed.id]);
  expect(await listIds(newHead, "/team/inspections")).toEqual([open.id]);
  expect(
    (await api.get(newHead, `/inspections/${completed.id}`)).statusCode,
  ).toBe(403);
});
