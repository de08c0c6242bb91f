import {
  type InspectionStatus,
  type InspectionSummary,
  type ManagementContact,
  managementContactSchema,
  type Staff,
  type StaffReward,
  staffRewardSchema,
  staffSchema,
} from "@novosel/domain";
import type { AxiosInstance } from "axios";
import type { Resource } from "../offline/cache/resource";
import { inspectionSummariesSchema, type PageRange } from "./staffOverview";

const rewardsSchema = staffRewardSchema.array();
const staffListSchema = staffSchema.array();
const contactsSchema = managementContactSchema.array();

export interface TeamInspectionQuery extends PageRange {
  staffId?: string;
  /** Selects by the time of completion, so it gives completed inspections only. */
  month?: string;
  status?: InspectionStatus | "open";
}

/** Without month, the server answers for its current business month. */
export function getTeamRewardsResource(
  headId: string,
  month?: string,
): Resource<StaffReward[]> {
  return {
    path: buildRewardsPath(month),
    schema: rewardsSchema,
    staffId: headId,
  };
}

export function getTeamStaffResource(headId: string): Resource<Staff[]> {
  return { path: "/team/staff", schema: staffListSchema, staffId: headId };
}

export function getTeamContactsResource(
  headId: string,
): Resource<ManagementContact[]> {
  return { path: "/team/contacts", schema: contactsSchema, staffId: headId };
}

export function getTeamInspectionsResource(
  headId: string,
  query: TeamInspectionQuery,
): Resource<InspectionSummary[]> {
  const parameters = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  );
  return {
    path: `/team/inspections?${parameters}`,
    schema: inspectionSummariesSchema,
    staffId: headId,
  };
}

/** Never answers from the cache. */
export async function fetchTeamRewards(
  client: AxiosInstance,
  month: string,
): Promise<StaffReward[]> {
  const response = await client.get<unknown>(buildRewardsPath(month));
  return rewardsSchema.parse(response.data);
}

function buildRewardsPath(month: string | undefined): string {
  return month === undefined ? "/team/rewards" : `/team/rewards?month=${month}`;
}
