import {
  type Characteristic,
  UNIT_STATUSES,
  UNIT_TYPES,
} from "@novosel/domain";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { defineTimestamp } from "./columns.ts";

export const unitType = pgEnum("unit_type", UNIT_TYPES);
export const unitStatus = pgEnum("unit_status", UNIT_STATUSES);

export const complexes = pgTable("complexes", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** The name in normalised form, by which imports find the complex. */
  nameKey: text().notNull().unique("complexes_name_key_unique"),
  district: text().notNull().default(""),
  address: text().notNull().default(""),
  description: text().notNull().default(""),
  photoMediaIds: text().array().notNull().default([]),
  salesPhone: text(),
  updatedAt: defineTimestamp().notNull().defaultNow(),
});

export const units = pgTable(
  "units",
  {
    id: uuid().primaryKey().defaultRandom(),
    complexId: uuid()
      .notNull()
      .references(() => complexes.id),
    /** The import source that lists the unit, and the unit's identity within that source. */
    sourceName: text().notNull(),
    sourceKey: text().notNull(),
    type: unitType().notNull(),
    rooms: integer(),
    areaM2: numeric("area_m2", {
      precision: 9,
      scale: 2,
      mode: "number",
    }).notNull(),
    floor: integer(),
    buildingFloorCount: integer(),
    building: text().notNull().default(""),
    section: text().notNull().default(""),
    unitNumber: text(),
    price: bigint({ mode: "number" }).notNull(),
    completionQuarter: text(),
    photoMediaIds: text().array().notNull().default([]),
    planMediaId: text(),
    characteristics: jsonb().$type<Characteristic[]>().notNull().default([]),
    status: unitStatus().notNull(),
    /** False once the import source no longer lists the unit. */
    isListed: boolean().notNull().default(true),
    updatedAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    unique("units_source_unique").on(table.sourceName, table.sourceKey),
    index("units_complex_index").on(table.complexId, table.status),
    check("units_price_check", sql`${table.price} >= 0`),
    check("units_area_check", sql`${table.areaM2} >= 0`),
    check("units_rooms_check", sql`${table.rooms} >= 0`),
    check(
      "units_quarter_check",
      sql`${table.completionQuarter} ~ '^[0-9]{4}-Q[1-4]$'`,
    ),
  ],
);

/**
 * One row. A trigger replaces its value in every transaction that writes to complexes or units.
 * The value is random, not a counter, so that restoring a backup cannot repeat an earlier one.
 */
export const catalogVersion = pgTable("catalog_version", {
  value: uuid().primaryKey().defaultRandom(),
});
