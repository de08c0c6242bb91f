import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { defineTimestamp } from "./columns.ts";
import { staffMembers } from "./staff.ts";

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    /** SHA-256 of the token, in hexadecimal. */
    tokenHash: text().primaryKey(),
    /** Shared by all tokens that descend from one sign-in. */
    sessionId: uuid().notNull(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    /** The hash of the token that was exchanged for this one. */
    predecessorHash: text(),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [
    index("refresh_tokens_session_index").on(table.sessionId),
    index("refresh_tokens_staff_index").on(table.staffId),
  ],
);

/** The column names and their order are those that rate-limiter-flexible requires. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
