import { checklistTemplates, type QueryExecutor } from "@novosel/database";
import type { ChecklistTemplate, UnitType } from "@novosel/domain";
import { desc } from "drizzle-orm";

/** Returns the latest checklist version of each unit type that has one. */
export async function loadCurrentTemplates(
  database: QueryExecutor,
): Promise<Map<UnitType, ChecklistTemplate>> {
  const { unitType, version, id } = checklistTemplates;
  const templates = await database
    .selectDistinctOn([unitType])
    .from(checklistTemplates)
    .orderBy(unitType, desc(version), id);
  return new Map(templates.map((template) => [template.unitType, template]));
}
