import { rewardRates } from "@novosel/database";
import { insertTeam } from "@novosel/database/testing";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const admin = setUpTestAdmin();

beforeEach(async () => {
  // It is already February in the default business time zone.
  vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-01-31T22:00:00Z") });
  await insertTeam(admin.database, { name: "North" });
});
afterEach(() => vi.useRealTimers());

function importRate(row, ...options) {
  return admin.importCsv(
    "import-rates",
    ["team,month,per inspection,per remark", row],
    ...options,
  );
}

function getRates() {
  return admin.database.select().from(rewardRates);
}

it("sets the first rate of a past month", async () => {
  await importRate("North,2027-01,1 000 ₽,100");

  expect(await getRates()).toMatchObject([
    { month: "2027-01", perInspection: 1000, perRemark: 100 },
  ]);
});

it("changes the rate of the current month", async () => {
  await importRate("North,2027-02,1000,100");

  await importRate("North,2027-02,1200,100");

  expect(await getRates()).toMatchObject([{ perInspection: 1200 }]);
});

it("accepts the same rate of a past month again", async () => {
  await importRate("North,2027-01,1000,100");

  expect(await importRate("North,2027-01,1000,100")).toMatchObject({
    exitCode: 0,
    unchanged: 1,
  });
});

it("refuses to change the rate of a past month", async () => {
  await importRate("North,2027-01,1000,100");

  const report = await importRate("North,2027-01,1200,100");

  expect(report.problems[0].message).toContain("--overwrite-past-rate");
  expect(await getRates()).toMatchObject([{ perInspection: 1000 }]);
});

it("changes the rate of a past month with --overwrite-past-rate", async () => {
  await importRate("North,2027-01,1000,100");

  await importRate("North,2027-01,1200,100", "--overwrite-past-rate");

  expect(await getRates()).toMatchObject([{ perInspection: 1200 }]);
});

it("rejects a rate with kopecks", async () => {
  const report = await importRate("North,2027-02,1000,99.50");

  expect(report.problems).toMatchObject([{ column: "per remark" }]);
});
