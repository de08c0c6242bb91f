import { calculateReward, type StaffReward } from "@novosel/domain";
import { buildStaff } from "../workspace/builders";

export const HEAD = buildStaff({
  id: "head-1",
  name: "Mikhail Gromov",
  role: "head",
  email: "head@example.test",
});

/** A month that the test's own clock is not in. */
export const SERVER_MONTH = "2031-03";

export function buildStaffReward(
  overrides: Partial<StaffReward> = {},
): StaffReward {
  const row = {
    staff: buildStaff(),
    month: SERVER_MONTH,
    completedCount: 3,
    remarkCount: 12,
    rate: { perInspection: 1000, perRemark: 100 },
    ...overrides,
  };
  return { ...row, reward: calculateReward(row, row.rate) };
}
