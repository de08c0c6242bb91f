import { checklistTemplates, type QueryExecutor } from "@novosel/database";
import type { ChecklistTemplate } from "@novosel/domain";
import { and, desc, eq } from "drizzle-orm";

/** Without templateVersion, returns the latest version. */
export async function findTemplate(
  executor: QueryExecutor,
  templateId: string,
  templateVersion?: number,
): Promise<ChecklistTemplate | undefined> {
  const { id, version, unitType, sections } = checklistTemplates;
  const [template] = await executor
    .select({ id, version, unitType, sections })
    .from(checklistTemplates)
    .where(
      and(
        eq(id, templateId),
        templateVersion === undefined
          ? undefined
          : eq(version, templateVersion),
      ),
    )
    .orderBy(desc(version))
    .limit(1);
  return template;
}
