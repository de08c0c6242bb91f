import { MAX_REMARK_LENGTH, SEVERITIES } from "@novosel/domain";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { defineTimestamp } from "./columns.ts";
import { inspections } from "./inspection.ts";
import { staffMembers } from "./staff.ts";

export const remarkSeverity = pgEnum("remark_severity", SEVERITIES);

export const remarks = pgTable(
  "remarks",
  {
    id: uuid().primaryKey().defaultRandom(),
    inspectionId: uuid()
      .notNull()
      .references(() => inspections.id),
    itemId: text().notNull(),
    sequenceNumber: integer().notNull(),
    text: text().notNull(),
    severity: remarkSeverity().notNull(),
    planX: doublePrecision(),
    planY: doublePrecision(),
    authorId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    /** The inspection revision and the device of the last applied edit. */
    revision: integer().notNull().default(0),
    deviceId: text(),
    deleted: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull().defaultNow(),
    updatedAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    unique("remarks_sequence_unique").on(
      table.inspectionId,
      table.sequenceNumber,
    ),
    check(
      "remarks_text_check",
      sql`char_length(${table.text}) between 1 and ${sql.raw(String(MAX_REMARK_LENGTH))}`,
    ),
    check(
      "remarks_pin_check",
      sql`(${table.planX} is null) = (${table.planY} is null) and ${table.planX} between 0 and 1 and ${table.planY} between 0 and 1`,
    ),
  ],
);

/** Detaching a photo deletes its row. */
export const remarkPhotos = pgTable(
  "remark_photos",
  {
    id: uuid().primaryKey().defaultRandom(),
    remarkId: uuid()
      .notNull()
      .references(() => remarks.id),
    sortOrder: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    /** Null until the file has been received. */
    remoteKey: uuid().unique("remark_photos_remote_key_unique"),
  },
  (table) => [index("remark_photos_remark_index").on(table.remarkId)],
);

/**
 * Received photos that were detached, which is final. A trigger adds the rows, and remoteKey is
 * cleared once the file has been deleted from media storage.
 */
export const deletedPhotos = pgTable(
  "deleted_photos",
  { id: uuid().primaryKey(), remoteKey: uuid() },
  (table) => [
    index("deleted_photos_pending_index")
      .on(table.remoteKey)
      .where(sql`${table.remoteKey} is not null`),
  ],
);
