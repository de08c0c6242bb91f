import { Injectable } from "@nestjs/common";
import {
  type Database,
  inspections,
  managementContacts,
  rewardRates,
  staffMembers,
} from "@novosel/database";
import {
  calculateReward,
  type ManagementContact,
  type RewardRate,
  type Staff,
  type StaffReward,
} from "@novosel/domain";
import { and, count, eq, inArray, or, sum } from "drizzle-orm";
import { getBusinessMonth, getMonthRange } from "../../common/businessMonth.ts";
import { compareByName } from "../../common/compareByName.ts";
import { STAFF_COLUMNS } from "../../common/staffColumns.ts";
import { ApiConfiguration } from "../../infra/configuration/settings.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { isCompletedIn } from "../inspections/inspectionSummaries.ts";

const ZERO_COUNTS = { completedCount: 0, remarkCount: 0 };

@Injectable()
export class TeamService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly configuration: ApiConfiguration,
  ) {}

  async listStaff(teamId: string): Promise<Staff[]> {
    const staff = await this.database
      .select(STAFF_COLUMNS)
      .from(staffMembers)
      .where(eq(staffMembers.teamId, teamId));
    return staff.sort(compareByName);
  }

  listContacts(teamId: string): Promise<ManagementContact[]> {
    return this.database
      .select()
      .from(managementContacts)
      .where(eq(managementContacts.teamId, teamId))
      .orderBy(managementContacts.title);
  }

  /** Lists the active members, and anyone else who completed an inspection for the team in month. */
  async listRewards(
    teamId: string,
    month = getBusinessMonth(new Date(), this.configuration.businessTimeZone),
  ): Promise<StaffReward[]> {
    const rate = await this.findRate(teamId, month);
    const countsByStaffId = await this.countCompletions(teamId, month);
    const listedStaff = await this.database
      .select(STAFF_COLUMNS)
      .from(staffMembers)
      .where(
        or(
          and(eq(staffMembers.teamId, teamId), eq(staffMembers.active, true)),
          inArray(staffMembers.id, [...countsByStaffId.keys()]),
        ),
      );

    return listedStaff.sort(compareByName).map((staff) => {
      const counts = countsByStaffId.get(staff.id) ?? ZERO_COUNTS;
      return {
        staff,
        month,
        ...counts,
        rate,
        reward: calculateReward(counts, rate),
      };
    });
  }

  private async findRate(
    teamId: string,
    month: string,
  ): Promise<RewardRate | null> {
    const { perInspection, perRemark } = rewardRates;
    const [rate] = await this.database
      .select({ perInspection, perRemark })
      .from(rewardRates)
      .where(and(eq(rewardRates.teamId, teamId), eq(rewardRates.month, month)));
    return rate ?? null;
  }

  private async countCompletions(teamId: string, month: string) {
    const range = getMonthRange(month, this.configuration.businessTimeZone);
    const rows = await this.database
      .select({
        staffId: inspections.inspectorId,
        completedCount: count(),
        remarkCount: sum(inspections.remarkCount).mapWith(Number),
      })
      .from(inspections)
      .where(and(eq(inspections.teamId, teamId), isCompletedIn(range)))
      .groupBy(inspections.inspectorId);
    return new Map(rows.map(({ staffId, ...counts }) => [staffId, counts]));
  }
}
