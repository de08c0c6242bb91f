import type { RewardRate, StaffReward } from "../contract/team.ts";

export interface CompletedWork {
  completedCount: number;
  remarkCount: number;
}

/** Returns null when rate is null: a month without a rate has no reward, not a reward of 0. */
export function calculateReward(
  work: CompletedWork,
  rate: RewardRate | null,
): number | null {
  if (rate === null) return null;
  return (
    work.completedCount * rate.perInspection + work.remarkCount * rate.perRemark
  );
}

export type RewardSummary = Omit<StaffReward, "staff" | "month">;

/** rows belong to one team and one month, so they share a rate. */
export function sumRewards(rows: readonly StaffReward[]): RewardSummary {
  const rate = rows[0]?.rate ?? null;
  const work = {
    completedCount: rows.reduce((sum, row) => sum + row.completedCount, 0),
    remarkCount: rows.reduce((sum, row) => sum + row.remarkCount, 0),
  };
  return { ...work, rate, reward: calculateReward(work, rate) };
}

/** The highest reward first, then the most inspections. Ties keep their order. */
export function sortRewards(rows: readonly StaffReward[]): StaffReward[] {
  return [...rows].sort(
    (left, right) =>
      (right.reward ?? 0) - (left.reward ?? 0) ||
      right.completedCount - left.completedCount,
  );
}
