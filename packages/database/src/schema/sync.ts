import { type ErrorCode, SYNC_RESULT_STATUSES } from "@novosel/domain";
import { pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { defineTimestamp } from "./columns.ts";
import { staffMembers } from "./staff.ts";

export const syncResultStatus = pgEnum(
  "sync_result_status",
  SYNC_RESULT_STATUSES,
);

/** The result of each received operation, which is returned again on a replay. */
export const syncOperations = pgTable(
  "sync_operations",
  {
    id: uuid().notNull(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    deviceId: text().notNull(),
    status: syncResultStatus().notNull(),
    code: text().$type<ErrorCode>(),
    receivedAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.id, table.staffId] })],
);
