import { z } from "zod";
import { staffSchema } from "./staff.ts";

export const managementContactSchema = z.object({
  teamId: z.string(),
  title: z.string(),
  phone: z.string(),
  email: z.string(),
});
export type ManagementContact = z.infer<typeof managementContactSchema>;

export const rewardRateSchema = z.object({
  perInspection: z.number(),
  perRemark: z.number(),
});
export type RewardRate = z.infer<typeof rewardRateSchema>;

/**
 * One element of GET /team/rewards: an active team member, or anyone who completed an
 * inspection for the team in that month.
 */
export const staffRewardSchema = z.object({
  staff: staffSchema,
  /** "YYYY-MM" in the business time zone. */
  month: z.string(),
  completedCount: z.number(),
  remarkCount: z.number(),
  /** The team's rate for the month; null when none is set. */
  rate: rewardRateSchema.nullable(),
  /** Null when rate is null. */
  reward: z.number().nullable(),
});
export type StaffReward = z.infer<typeof staffRewardSchema>;
