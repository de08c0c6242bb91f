import {
  checklistTemplates,
  complexes,
  inspections,
  itemResults,
  type QueryExecutor,
  staffMembers,
  units,
} from "@novosel/database";
import type { InspectionSummary } from "@novosel/domain";
import { and, desc, eq, gte, lt, ne, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { MonthRange } from "../../common/businessMonth.ts";
import type { PageDto } from "../../common/page.dto.ts";
import { mapUnit } from "../catalog/mapUnit.ts";

const responsibleStaff = alias(staffMembers, "responsible_staff");

export const LATEST_COMPLETION_FIRST = [
  desc(inspections.completedAt),
  desc(inspections.id),
];

export interface SummaryQuery {
  /** May refer to the inspections table only. */
  where: SQL | undefined;
  orderBy?: SQL[];
  page?: PageDto;
}

export function isCompletedIn({ start, end }: MonthRange): SQL | undefined {
  return and(
    gte(inspections.completedAt, start),
    lt(inspections.completedAt, end),
  );
}

export async function findInspectionSummaries(
  executor: QueryExecutor,
  { where, orderBy = [], page }: SummaryQuery,
): Promise<InspectionSummary[]> {
  const query = selectSummaries(executor)
    .where(where)
    .orderBy(...orderBy);
  const rows = await (page
    ? query.limit(page.limit).offset(page.offset)
    : query);
  return rows.map(mapSummary);
}

function selectSummaries(executor: QueryExecutor) {
  const checkedItemCount = executor.$count(
    itemResults,
    and(
      eq(itemResults.inspectionId, inspections.id),
      ne(itemResults.state, "unchecked"),
    ),
  );
  return executor
    .select({
      inspection: inspections,
      unit: units,
      complexName: complexes.name,
      complexAddress: complexes.address,
      inspectorName: staffMembers.name,
      responsibleName: responsibleStaff.name,
      itemCount: checklistTemplates.itemCount,
      // Completion requires every item to be checked, so the history counts no rows.
      checkedItemCount: sql`case when ${inspections.completedAt} is null
        then ${checkedItemCount} else ${checklistTemplates.itemCount} end`.mapWith(
        Number,
      ),
    })
    .from(inspections)
    .innerJoin(units, eq(units.id, inspections.unitId))
    .innerJoin(complexes, eq(complexes.id, units.complexId))
    .innerJoin(staffMembers, eq(staffMembers.id, inspections.inspectorId))
    .leftJoin(
      responsibleStaff,
      eq(responsibleStaff.id, inspections.responsibleId),
    )
    .innerJoin(
      checklistTemplates,
      and(
        eq(checklistTemplates.id, inspections.templateId),
        eq(checklistTemplates.version, inspections.templateVersion),
      ),
    );
}

function mapSummary({
  inspection,
  unit,
  complexName,
  complexAddress,
  ...namesAndCounts
}: Awaited<ReturnType<typeof selectSummaries>>[number]): InspectionSummary {
  return {
    ...namesAndCounts,
    id: inspection.id,
    unitId: inspection.unitId,
    inspectorId: inspection.inspectorId,
    templateId: inspection.templateId,
    templateVersion: inspection.templateVersion,
    status: inspection.status,
    startedAt: inspection.startedAt?.toISOString() ?? null,
    completedAt: inspection.completedAt?.toISOString() ?? null,
    responsibleId: inspection.responsibleId,
    revision: inspection.revision,
    updatedAt: inspection.updatedAt.toISOString(),
    remarkCount: inspection.remarkCount,
    unit: {
      ...mapUnit({ ...unit, planMediaId: inspection.planMediaId }),
      complexName,
      complexAddress,
    },
  };
}
