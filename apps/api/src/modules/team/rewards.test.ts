import { rewardRates } from "@novosel/database";
import {
  insertCompletedInspection,
  insertRemark,
  insertStaffMember,
  insertTeam,
} from "@novosel/database/testing";
import { staffRewardSchema } from "@novosel/domain";
import { afterAll, expect, it } from "vitest";
import { updateStaff } from "../../testing/accounts.ts";
import { setClock } from "../../testing/clock.ts";
import {
  arrangeInspection,
  buildCompletionSteps,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";

const api = await startTestApi();
const { database } = api;
afterAll(api.close);

const IN_JUNE = { completedAt: new Date("2026-06-10T09:00:00Z") };

/** A team whose rate for June 2026 is 1,000 per inspection and 100 per remark. */
async function arrangeTeam() {
  const context = await arrangeInspection(api);
  const { teamId } = context.head;
  await database
    .insert(rewardRates)
    .values({ teamId, month: "2026-06", perInspection: 1000, perRemark: 100 });
  return context;
}

async function findReward(
  head: { id: string },
  staff: { id: string },
  query = "?month=2026-06",
) {
  const response = await api.get(head, `/team/rewards${query}`);
  const rewards = staffRewardSchema.array().parse(response.json());
  return rewards.find((reward) => reward.staff.id === staff.id);
}

it("pays 4,200 for 3 inspections with 12 remarks", async () => {
  const { head, inspector } = await arrangeTeam();
  for (const remarkCount of [7, 5, 0]) {
    const inspection = await insertCompletedInspection(
      database,
      inspector,
      IN_JUNE,
    );
    for (let index = 0; index < remarkCount; index++)
      await insertRemark(database, inspection);
  }

  expect(await findReward(head, inspector)).toMatchObject({
    completedCount: 3,
    remarkCount: 12,
    reward: 4200,
  });
});

it.each([
  ["00:00", "2026-05-31T21:00:00Z"],
  ["00:30", "2026-05-31T21:30:00Z"],
])(
  "counts a completion at %s Moscow time on the first in the new month only",
  async (_title, time) => {
    const { inspection, head, inspector, phone } = await arrangeTeam();
    setClock(time);

    await phone.sync(...buildCompletionSteps(inspection, head.id));

    expect(
      (await findReward(head, inspector, "?month=2026-05"))?.completedCount,
    ).toBe(0);
    expect(
      (await findReward(head, inspector, "?month=2026-06"))?.completedCount,
    ).toBe(1);
  },
);

it("defaults to the current business month, with a row for the caller", async () => {
  const { head } = await arrangeTeam();
  setClock("2026-05-31T21:30:00Z");

  expect(await findReward(head, head, "")).toMatchObject({
    month: "2026-06",
    rate: { perInspection: 1000, perRemark: 100 },
    reward: 0,
  });
});

it("does not pay for deleted remarks", async () => {
  const { head, inspector } = await arrangeTeam();
  const inspection = await insertCompletedInspection(
    database,
    inspector,
    IN_JUNE,
  );
  await insertRemark(database, inspection);
  await insertRemark(database, inspection, { deleted: true });

  expect((await findReward(head, inspector))?.reward).toBe(1100);
});

it("does not pay for remarks on an open inspection", async () => {
  const { inspection, head, inspector } = await arrangeTeam();
  await insertRemark(database, inspection, { createdAt: IN_JUNE.completedAt });

  expect((await findReward(head, inspector))?.reward).toBe(0);
});

it("pays the assignee for a remark by another author", async () => {
  const { head, inspector } = await arrangeTeam();
  const inspection = await insertCompletedInspection(
    database,
    inspector,
    IN_JUNE,
  );
  await insertRemark(database, inspection, { authorId: head.id });

  expect((await findReward(head, inspector))?.reward).toBe(1100);
});

it("gives no reward, rather than 0, in a month without a rate", async () => {
  const { head, inspector } = await arrangeTeam();
  await insertCompletedInspection(database, inspector, {
    completedAt: new Date("2026-07-10"),
  });

  expect(await findReward(head, inspector, "?month=2026-07")).toMatchObject({
    completedCount: 1,
    rate: null,
    reward: null,
  });
});

it("lists a deactivated employee only in the months in which they worked", async () => {
  const { head, inspector } = await arrangeTeam();
  await insertCompletedInspection(database, inspector, IN_JUNE);

  await updateStaff(database, inspector, { active: false });

  expect((await findReward(head, inspector))?.reward).toBe(1000);
  expect(await findReward(head, inspector, "?month=2026-07")).toBeUndefined();
});

it("keeps completed work with the old team after a change of team", async () => {
  const { inspection, head, inspector, phone } = await arrangeTeam();
  const { id: teamId } = await insertTeam(database);
  const newHead = await insertStaffMember(database, { teamId, role: "head" });
  setClock("2026-06-10T09:00:00Z");
  await phone.sync(...buildCompletionSteps(inspection, head.id));

  await updateStaff(database, inspector, { teamId });

  expect((await findReward(head, inspector))?.completedCount).toBe(1);
  expect((await findReward(newHead, inspector))?.completedCount).toBe(0);
});

it.each(["2026-13", "2026-6", "0000-01", "June", "", "2026-06&month=2026-07"])(
  "refuses the month %j",
  async (month) => {
    const head = await insertStaffMember(database, { role: "head" });

    const response = await api.get(head, `/team/rewards?month=${month}`);

    expect(response.statusCode).toBe(400);
    expect(response.json().error.message).toBe(
      "month must have the form YYYY-MM",
    );
  },
);
