import { Injectable } from "@nestjs/common";
import { type Database, inspections, runTransaction } from "@novosel/database";
import type {
  ChecklistTemplate,
  InspectionDetail,
  InspectionSummary,
  Staff,
  StaffStats,
} from "@novosel/domain";
import { and, asc, count, eq, isNotNull, isNull, sql } from "drizzle-orm";
import assert from "node:assert";
import { ApiError } from "../../common/apiError.ts";
import { getBusinessMonth, getMonthRange } from "../../common/businessMonth.ts";
import type { PageDto } from "../../common/page.dto.ts";
import { ApiConfiguration } from "../../infra/configuration/settings.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { findTemplate } from "./findTemplate.ts";
import { requireInspectionAccess } from "./inspectionAccess.ts";
import { readInspectionDetail } from "./inspectionDetail.ts";
import {
  findInspectionSummaries,
  isCompletedIn,
  LATEST_COMPLETION_FIRST,
} from "./inspectionSummaries.ts";

@Injectable()
export class InspectionsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly configuration: ApiConfiguration,
  ) {}

  listOpenInspections(caller: Staff): Promise<InspectionSummary[]> {
    return findInspectionSummaries(this.database, {
      where: and(
        eq(inspections.inspectorId, caller.id),
        isNull(inspections.completedAt),
      ),
      orderBy: [asc(inspections.createdAt), asc(inspections.id)],
    });
  }

  listHistory(caller: Staff, page: PageDto): Promise<InspectionSummary[]> {
    return findInspectionSummaries(this.database, {
      where: and(
        eq(inspections.inspectorId, caller.id),
        isNotNull(inspections.completedAt),
      ),
      orderBy: LATEST_COMPLETION_FIRST,
      page,
    });
  }

  async getStats(caller: Staff): Promise<StaffStats> {
    const timeZone = this.configuration.businessTimeZone;
    const month = getMonthRange(
      getBusinessMonth(new Date(), timeZone),
      timeZone,
    );
    const { completedAt, remarkCount } = inspections;

    const [stats] = await this.database
      .select({
        completedThisMonthCount: sql<number>`count(*) filter (where ${isCompletedIn(month)})::integer`,
        completedCount: count(completedAt),
        openCount: sql<number>`count(*) filter (where ${isNull(completedAt)})::integer`,
        averageRemarkCount: sql<
          number | null
        >`avg(${remarkCount}) filter (where ${isNotNull(completedAt)})::float8`,
      })
      .from(inspections)
      .where(eq(inspections.inspectorId, caller.id));
    assert(stats, "An aggregate query returned no row");
    return stats;
  }

  getDetail(caller: Staff, inspectionId: string): Promise<InspectionDetail> {
    return runTransaction(
      this.database,
      async (transaction) =>
        readInspectionDetail(
          transaction,
          await requireInspectionAccess(transaction, caller, inspectionId),
        ),
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
  }

  async getTemplate(id: string, version?: number): Promise<ChecklistTemplate> {
    const template = await findTemplate(this.database, id, version);
    if (!template) {
      throw new ApiError(
        "not_found",
        `No template has id "${id}" and version ${version ?? "(any)"}`,
      );
    }
    return template;
  }
}
