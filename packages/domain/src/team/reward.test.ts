import { describe, expect, it } from "vitest";
import { calculateReward, sortRewards, sumRewards } from "./reward.ts";

const RATE = { perInspection: 1000, perRemark: 100 };

function buildRow(name, completedCount, remarkCount, rate = RATE) {
  const work = { completedCount, remarkCount };
  return {
    ...work,
    staff: { name },
    month: "2027-01",
    rate,
    reward: calculateReward(work, rate),
  };
}

describe("calculateReward", () => {
  it("adds the amounts for inspections and for remarks", () => {
    expect(calculateReward({ completedCount: 3, remarkCount: 12 }, RATE)).toBe(
      4200,
    );
  });

  it("returns null without a rate", () => {
    expect(
      calculateReward({ completedCount: 3, remarkCount: 12 }, null),
    ).toBeNull();
  });
});

describe("sumRewards", () => {
  it("adds up the team's work and rewards", () => {
    const rows = [buildRow("Anna", 7, 24), buildRow("Daria", 3, 12)];

    expect(sumRewards(rows)).toEqual({
      completedCount: 10,
      remarkCount: 36,
      rate: RATE,
      reward: 13_600,
    });
  });

  it("gives no total reward without a rate", () => {
    expect(sumRewards([buildRow("Anna", 7, 24, null)]).reward).toBeNull();
  });
});

describe("sortRewards", () => {
  const getNames = (rows) => rows.map(({ staff }) => staff.name);

  it("puts the highest reward first", () => {
    const rows = [buildRow("Anna", 2, 0), buildRow("Daria", 1, 20)];

    expect(getNames(sortRewards(rows))).toEqual(["Daria", "Anna"]);
  });

  it("orders by completed inspections without a rate", () => {
    const rows = [buildRow("Anna", 1, 20, null), buildRow("Daria", 2, 0, null)];

    expect(getNames(sortRewards(rows))).toEqual(["Daria", "Anna"]);
  });
});
