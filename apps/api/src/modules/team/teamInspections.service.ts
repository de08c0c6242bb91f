import { Injectable } from "@nestjs/common";
import { type Database, inspections, staffMembers } from "@novosel/database";
import type { InspectionSummary } from "@novosel/domain";
import { and, desc, eq, inArray, isNull } from "drizzle-orm";
import { getMonthRange } from "../../common/businessMonth.ts";
import { ApiConfiguration } from "../../infra/configuration/settings.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import {
  findInspectionSummaries,
  isCompletedIn,
  LATEST_COMPLETION_FIRST,
} from "../inspections/inspectionSummaries.ts";
import type { TeamInspectionsQueryDto } from "./dto/teamQueries.dto.ts";

const LATEST_ASSIGNMENT_FIRST = [
  desc(inspections.createdAt),
  desc(inspections.id),
];

@Injectable()
export class TeamInspectionsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly configuration: ApiConfiguration,
  ) {}

  /**
   * Pages through the open inspections and then the completed ones. The two are separate queries,
   * because they belong to the team by different columns and each has its own index.
   */
  async listInspections(
    teamId: string,
    query: TeamInspectionsQueryDto,
  ): Promise<InspectionSummary[]> {
    const { status, month, limit, offset } = query;
    const shouldListOpen = status !== "completed" && month === undefined;
    const shouldListCompleted = status === "completed" || status === undefined;

    const openIds = shouldListOpen ? await this.listOpenIds(teamId, query) : [];
    const openPage = await this.findByIds(
      openIds.slice(offset, offset + limit),
    );
    if (!shouldListCompleted || openPage.length === limit) return openPage;

    const completedPage = await this.listCompleted(teamId, {
      ...query,
      limit: limit - openPage.length,
      offset: Math.max(0, offset - openIds.length),
    });
    return [...openPage, ...completedPage];
  }

  private async listOpenIds(
    teamId: string,
    { staffId, status }: TeamInspectionsQueryDto,
  ): Promise<string[]> {
    const rows = await this.database
      .select({ id: inspections.id })
      .from(inspections)
      .innerJoin(staffMembers, eq(staffMembers.id, inspections.inspectorId))
      .where(
        and(
          eq(staffMembers.teamId, teamId),
          isNull(inspections.completedAt),
          staffId ? eq(inspections.inspectorId, staffId) : undefined,
          status && status !== "open"
            ? eq(inspections.status, status)
            : undefined,
        ),
      )
      .orderBy(...LATEST_ASSIGNMENT_FIRST);
    return rows.map(({ id }) => id);
  }

  private async findByIds(ids: string[]): Promise<InspectionSummary[]> {
    if (ids.length === 0) return [];
    return findInspectionSummaries(this.database, {
      where: inArray(inspections.id, ids),
      orderBy: LATEST_ASSIGNMENT_FIRST,
    });
  }

  private listCompleted(
    teamId: string,
    { staffId, month, ...page }: TeamInspectionsQueryDto,
  ): Promise<InspectionSummary[]> {
    const timeZone = this.configuration.businessTimeZone;
    return findInspectionSummaries(this.database, {
      where: and(
        eq(inspections.teamId, teamId),
        staffId ? eq(inspections.inspectorId, staffId) : undefined,
        month ? isCompletedIn(getMonthRange(month, timeZone)) : undefined,
      ),
      orderBy: LATEST_COMPLETION_FIRST,
      page,
    });
  }
}
