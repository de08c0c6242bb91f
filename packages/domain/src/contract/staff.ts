import { z } from "zod";

export const STAFF_ROLES = ["inspector", "head"] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const staffSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(STAFF_ROLES),
});
export type StaffSummary = z.infer<typeof staffSummarySchema>;

export const staffSchema = staffSummarySchema.extend({
  teamId: z.string(),
  phone: z.string(),
  email: z.string(),
  active: z.boolean(),
});
export type Staff = z.infer<typeof staffSchema>;

/** The response of POST /auth/login and POST /auth/refresh. */
export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  staff: staffSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const staffStatsSchema = z.object({
  completedThisMonthCount: z.number(),
  completedCount: z.number(),
  openCount: z.number(),
  /** Over the staff member's completed inspections; null when there are none. */
  averageRemarkCount: z.number().nullable(),
});
export type StaffStats = z.infer<typeof staffStatsSchema>;
