import { STAFF_ROLES } from "@novosel/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

export const staffRole = pgEnum("staff_role", STAFF_ROLES);

export const teams = pgTable("teams", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull().unique(),
});

export const staffMembers = pgTable(
  "staff_members",
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    name: text().notNull(),
    role: staffRole().notNull(),
    phone: text().notNull().default(""),
    /** Trimmed and in lower case. */
    email: text().notNull().unique(),
    /** Null until the back office sets a password. */
    passwordHash: text(),
    active: boolean().notNull().default(true),
  },
  (table) => [index("staff_members_team_index").on(table.teamId)],
);

export const managementContacts = pgTable(
  "management_contacts",
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    title: text().notNull(),
    phone: text().notNull().default(""),
    email: text().notNull().default(""),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.title] })],
);

export const rewardRates = pgTable(
  "reward_rates",
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    month: text().notNull(),
    perInspection: integer().notNull(),
    perRemark: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.month] }),
    check(
      "reward_rates_month_check",
      sql`${table.month} ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'`,
    ),
    check(
      "reward_rates_amount_check",
      sql`${table.perInspection} >= 0 and ${table.perRemark} >= 0`,
    ),
  ],
);
