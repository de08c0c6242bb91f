import type { RewardRate } from "../contract/team.ts";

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
