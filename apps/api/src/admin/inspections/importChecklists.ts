import { randomUUID } from "node:crypto";
import { checklistTemplates } from "@novosel/database";
import {
  MAX_REMARK_LENGTH,
  type TemplateSection,
  type UnitType,
} from "@novosel/domain";
import { InvalidValueError } from "../errors.ts";
import { getChangeKind } from "../import/changeKind.ts";
import {
  type ImportJob,
  readNonEmptyTable,
  runImportTransaction,
} from "../import/importJob.ts";
import {
  defineOptionalColumn,
  defineRequiredColumn,
} from "../input/columns.ts";
import { DuplicateDetector } from "../input/duplicateDetector.ts";
import { iterateValidRows, type InputRow } from "../input/inputRow.ts";
import { unitTypeVocabulary } from "../values/keywords.ts";
import { type Cell, foldText, parseList, parseText } from "../values/text.ts";
import { loadCurrentTemplates } from "./currentTemplates.ts";

const CHECKLIST_COLUMNS = {
  unitType: defineRequiredColumn(
    "unit type, type, тип, тип помещения",
    unitTypeVocabulary.parse,
  ),
  section: defineRequiredColumn("section, раздел", parseText),
  item: defineRequiredColumn(
    "item, check, пункт, пункт проверки, проверка",
    parseText,
  ),
  suggestedRemarks: defineOptionalColumn(
    "suggested remarks, типовые замечания, подсказки",
    parseSuggestedRemarks,
  ),
};

/** Each unit type in the file is one checklist. A changed checklist is stored as its next version. */
export async function importChecklists(job: ImportJob): Promise<void> {
  const rows = await readNonEmptyTable(job, CHECKLIST_COLUMNS);
  const sectionsByUnitType = buildChecklists(rows);

  await runImportTransaction(job, async (transaction) => {
    const currentTemplates = await loadCurrentTemplates(transaction);
    for (const [unitType, sections] of sectionsByUnitType) {
      const current = currentTemplates.get(unitType);
      const changeKind = getChangeKind(current, { sections });
      job.report.counts[changeKind]++;
      if (changeKind === "unchanged") continue;

      await transaction.insert(checklistTemplates).values({
        id: current?.id ?? randomUUID(),
        version: (current?.version ?? 0) + 1,
        unitType,
        sections,
      });
    }
  });
}

/** Ids are positions: an inspection keeps its version, so they need not match between versions. */
function buildChecklists(
  rows: InputRow<typeof CHECKLIST_COLUMNS>[],
): Map<UnitType, TemplateSection[]> {
  const sectionsByUnitType = new Map<UnitType, TemplateSection[]>();
  const duplicates = new DuplicateDetector();

  for (const [row, input] of iterateValidRows(rows)) {
    const itemKey = foldText(
      `${input.unitType}\n${input.section}\n${input.item}`,
    );
    if (duplicates.rejectDuplicate(row, "item", itemKey)) continue;

    const sections = sectionsByUnitType.get(input.unitType) ?? [];
    sectionsByUnitType.set(input.unitType, sections);
    let section = sections.find(
      ({ title }) => foldText(title) === foldText(input.section),
    );
    if (!section) {
      section = {
        id: String(sections.length + 1),
        title: input.section,
        items: [],
      };
      sections.push(section);
    }
    section.items.push({
      id: `${section.id}.${section.items.length + 1}`,
      text: input.item,
      ...(input.suggestedRemarks && {
        suggestedRemarks: input.suggestedRemarks,
      }),
    });
  }
  return sectionsByUnitType;
}

function parseSuggestedRemarks(cell: Cell): string[] {
  const remarks = [...new Set(parseList(cell))];
  if (remarks.some((remark) => remark.length > MAX_REMARK_LENGTH)) {
    throw new InvalidValueError(
      `expected at most ${MAX_REMARK_LENGTH} characters per remark`,
    );
  }
  return remarks;
}
