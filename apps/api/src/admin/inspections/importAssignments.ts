import { inspections, staffMembers, type Transaction } from "@novosel/database";
import { desc, eq, sql } from "drizzle-orm";
import {
  type ImportJob,
  readNonEmptyTable,
  runImportTransaction,
} from "../import/importJob.ts";
import { formatLocation } from "../import/importReport.ts";
import { type ColumnValues, defineRequiredColumn } from "../input/columns.ts";
import { DuplicateDetector } from "../input/duplicateDetector.ts";
import { iterateValidRows, type InputRow } from "../input/inputRow.ts";
import type { StoredUnit } from "../units/storedUnits.ts";
import { UNIT_IDENTITY_COLUMNS } from "../units/unitColumns.ts";
import { parseEmail } from "../values/contacts.ts";
import { loadCurrentTemplates } from "./currentTemplates.ts";
import { createUnitFinder, type UnitFinder } from "./unitFinder.ts";

const ASSIGNMENT_COLUMNS = {
  ...UNIT_IDENTITY_COLUMNS,
  inspector: defineRequiredColumn(
    "inspector, inspector email, email, инспектор, почта инспектора, email инспектора, почта",
    parseEmail,
  ),
};

type AssignmentRow = InputRow<typeof ASSIGNMENT_COLUMNS>;

interface Assignment {
  row: AssignmentRow;
  unit: StoredUnit;
  inspector: typeof staffMembers.$inferSelect;
}

/** Creates an inspection for each unit that has none. It never changes an existing inspection. */
export async function importAssignments(
  job: ImportJob<{ reinspect?: boolean }>,
): Promise<void> {
  const { report, options } = job;
  const rows = await readNonEmptyTable(job, ASSIGNMENT_COLUMNS);

  await runImportTransaction(job, async (transaction) => {
    const templates = await loadCurrentTemplates(transaction);
    for (const { row, unit, inspector } of await resolveAssignments(
      transaction,
      rows,
    )) {
      const latest = await findLatestInspection(transaction, unit.id);
      const template = templates.get(unit.type);

      if (latest && !(latest.status === "completed" && options.reinspect)) {
        if (
          latest.status !== "completed" &&
          latest.inspectorId === inspector.id
        ) {
          report.counts.unchanged++;
        } else {
          report.skippedRows.push({
            ...row.location,
            reason: getSkipReason(latest),
          });
        }
      } else if (!inspector.active) {
        row.reject("inspector", "the staff member is deactivated");
      } else if (!template) {
        row.reject(
          "type",
          `no checklist for "${unit.type}": run import-checklists first`,
        );
      } else {
        await transaction.insert(inspections).values({
          unitId: unit.id,
          inspectorId: inspector.id,
          templateId: template.id,
          templateVersion: template.version,
          planMediaId: unit.planMediaId,
        });
        report.counts.created++;
        if (unit.planMediaId === null) {
          report.addWarning(
            `The unit on ${formatLocation(row.location)} has no plan, so its remarks cannot be pinned`,
          );
        }
      }
    }
  });
}

async function resolveAssignments(
  transaction: Transaction,
  rows: AssignmentRow[],
): Promise<Assignment[]> {
  const findUnits = await createUnitFinder(transaction);
  const staff = await transaction.select().from(staffMembers);
  const staffByEmail = new Map(staff.map((member) => [member.email, member]));
  const duplicates = new DuplicateDetector();

  const assignments: Assignment[] = [];
  for (const [row, values] of iterateValidRows(rows)) {
    const unit = resolveUnit(row, values, findUnits, duplicates);
    const inspector = staffByEmail.get(values.inspector);
    if (!inspector) row.reject("inspector", "no staff member has this email");
    if (unit && inspector) assignments.push({ row, unit, inspector });
  }
  return assignments;
}

function resolveUnit(
  row: AssignmentRow,
  values: ColumnValues<typeof ASSIGNMENT_COLUMNS>,
  findUnits: UnitFinder,
  duplicates: DuplicateDetector,
): StoredUnit | null {
  const column = values.id ? "id" : "unitNumber";
  const foundUnits = findUnits(values);
  const [unit] = foundUnits;
  if (!values.id && !values.unitNumber) {
    row.reject(column, "a number or an id is required");
  } else if (!unit) {
    row.reject(column, `no such unit in "${values.complex}"`);
  } else if (foundUnits.length > 1) {
    row.reject(
      column,
      `${foundUnits.length} units match: add the building, section and type, or the id from list-units`,
    );
  } else if (!duplicates.rejectDuplicate(row, column, unit.id)) {
    return unit;
  }
  return null;
}

/** Returns the unit's open inspection, or else its last completed one. */
async function findLatestInspection(transaction: Transaction, unitId: string) {
  const [inspection] = await transaction
    .select()
    .from(inspections)
    .where(eq(inspections.unitId, unitId))
    .orderBy(sql`${desc(inspections.completedAt)} nulls first`)
    .limit(1);
  return inspection;
}

function getSkipReason({
  id,
  status,
}: typeof inspections.$inferSelect): string {
  return status === "completed"
    ? "the unit's inspection is completed; --reinspect assigns another one"
    : `inspection ${id} is assigned to someone else; reassign-inspection changes that`;
}
