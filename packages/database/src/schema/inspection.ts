import {
  type DefectFlag,
  INSPECTION_STATUSES,
  ITEM_STATES,
  type TemplateSection,
} from "@novosel/domain";
import { sql } from "drizzle-orm";
import {
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { units, unitType } from "./catalog.ts";
import { defineTimestamp } from "./columns.ts";
import { staffMembers, teams } from "./staff.ts";

export const inspectionStatus = pgEnum(
  "inspection_status",
  INSPECTION_STATUSES,
);
export const itemState = pgEnum("item_state", ITEM_STATES);

/** A row is immutable: a changed checklist is a new version of the same id. */
export const checklistTemplates = pgTable(
  "checklist_templates",
  {
    id: text().notNull(),
    version: integer().notNull(),
    unitType: unitType().notNull(),
    sections: jsonb().$type<TemplateSection[]>().notNull(),
    itemCount: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`jsonb_array_length(jsonb_path_query_array(sections, '$[*].items[*]'))`,
      ),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.version] }),
    check("checklist_templates_version_check", sql`${table.version} >= 1`),
  ],
);

export const inspections = pgTable(
  "inspections",
  {
    id: uuid().primaryKey().defaultRandom(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    inspectorId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    /** Set at completion. An open inspection belongs to its inspector's current team. */
    teamId: uuid().references(() => teams.id),
    templateId: text().notNull(),
    templateVersion: integer().notNull(),
    /** The unit's plan at assignment: pins are relative to this image. */
    planMediaId: text(),
    status: inspectionStatus().notNull().default("assigned"),
    startedAt: defineTimestamp(),
    completedAt: defineTimestamp(),
    responsibleId: uuid().references(() => staffMembers.id),
    /** Every writer increments it, while holding the row lock. */
    revision: integer().notNull().default(1),
    /** The number of remarks that are not deleted. A trigger maintains it. */
    remarkCount: integer().notNull().default(0),
    createdAt: defineTimestamp().notNull().defaultNow(),
    updatedAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    foreignKey({
      name: "inspections_template_fk",
      columns: [table.templateId, table.templateVersion],
      foreignColumns: [checklistTemplates.id, checklistTemplates.version],
    }),
    index("inspections_unit_index").on(table.unitId),
    uniqueIndex("inspections_open_unit_unique")
      .on(table.unitId)
      .where(sql`${table.completedAt} is null`),
    index("inspections_inspector_index").on(
      table.inspectorId,
      table.completedAt,
      table.id,
    ),
    index("inspections_team_index").on(
      table.teamId,
      table.completedAt,
      table.id,
    ),
    check(
      "inspections_completion_check",
      sql`num_nonnulls(${table.completedAt}, ${table.responsibleId}, ${table.teamId}) = case when ${table.status} = 'completed' then 3 else 0 end`,
    ),
    check(
      "inspections_start_check",
      sql`(${table.status} = 'assigned') = (${table.startedAt} is null)`,
    ),
  ],
);

export const itemResults = pgTable(
  "item_results",
  {
    inspectionId: uuid()
      .notNull()
      .references(() => inspections.id),
    itemId: text().notNull(),
    state: itemState().notNull(),
    defectFlags: jsonb().$type<DefectFlag[]>().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.inspectionId, table.itemId] }),
    check(
      "item_results_flags_check",
      sql`${table.state} = 'defect' or ${table.defectFlags} = '[]'`,
    ),
  ],
);
