import { randomUUID } from "node:crypto";
import { staffMembers, teams, type Transaction } from "@novosel/database";
import { eq, sql } from "drizzle-orm";
import { getChangeKind } from "../import/changeKind.ts";
import {
  type ImportJob,
  readNonEmptyTable,
  runImportTransaction,
} from "../import/importJob.ts";
import {
  defineOptionalColumn,
  defineRequiredColumn,
  replaceBlank,
} from "../input/columns.ts";
import { DuplicateDetector } from "../input/duplicateDetector.ts";
import { iterateValidRows } from "../input/inputRow.ts";
import { loadTeamIdsByName, TEAM_COLUMN } from "../teams/teamDirectory.ts";
import { parseEmail, parsePhone } from "../values/contacts.ts";
import { parseBoolean, staffRoleVocabulary } from "../values/keywords.ts";
import { foldText, parseText } from "../values/text.ts";
import {
  describeOpenInspections,
  revokeRefreshTokens,
} from "./staffAccounts.ts";

const STAFF_COLUMNS = {
  name: defineRequiredColumn("name, full name, фио, имя, сотрудник", parseText),
  email: defineRequiredColumn(
    "email, почта, электронная почта, эл почта",
    parseEmail,
  ),
  role: defineRequiredColumn("role, роль", staffRoleVocabulary.parse),
  team: TEAM_COLUMN,
  phone: defineOptionalColumn("phone, телефон", parsePhone),
  active: defineOptionalColumn("active, активен, работает", parseBoolean),
};

/** Creates and updates staff members by email. Those whom the file omits stay as they are. */
export async function importStaff(job: ImportJob): Promise<void> {
  const { report } = job;
  const rows = await readNonEmptyTable(job, STAFF_COLUMNS);

  await runImportTransaction(job, async (transaction) => {
    const teamIds = await loadTeamIdsByName(transaction);
    const storedStaff = await transaction.select().from(staffMembers);
    const staffByEmail = new Map(
      storedStaff.map((member) => [member.email, member]),
    );
    const duplicates = new DuplicateDetector();

    for (const [row, input] of iterateValidRows(rows)) {
      if (duplicates.rejectDuplicate(row, "email", input.email)) continue;

      // A blank cell or "-" may mean "no", and guessing "yes" would keep a former employee's access.
      if (input.active === null) {
        row.reject("active", "expected yes or no");
        continue;
      }

      const stored = staffByEmail.get(input.email);
      const values = {
        name: input.name,
        email: input.email,
        role: input.role,
        teamId: await ensureTeam(transaction, teamIds, input.team),
        phone: replaceBlank(input.phone, ""),
        active: input.active,
      };
      const changeKind = getChangeKind(stored, values);
      report.counts[changeKind]++;
      if (changeKind === "unchanged") continue;

      await transaction
        .insert(staffMembers)
        .values(values)
        .onConflictDoUpdate({ target: staffMembers.email, set: values });
      if (stored && input.active === false) {
        await revokeRefreshTokens(transaction, stored.id);
        const warning = await describeOpenInspections(transaction, stored);
        if (warning) report.addWarning(warning);
      }
    }

    for (const name of await listTeamsWithoutHead(transaction)) {
      report.addWarning(
        `Team ${JSON.stringify(name)} has no active head, so nobody sees its rewards: check the spelling of its name`,
      );
    }
  });
}

/** A misspelt team name creates such a team. */
async function listTeamsWithoutHead(
  transaction: Transaction,
): Promise<string[]> {
  const rows = await transaction
    .select({ name: teams.name })
    .from(teams)
    .innerJoin(staffMembers, eq(staffMembers.teamId, teams.id))
    .where(eq(staffMembers.active, true))
    .groupBy(teams.id)
    .having(sql`not bool_or(${eq(staffMembers.role, "head")})`);
  return rows.map(({ name }) => name);
}

async function ensureTeam(
  transaction: Transaction,
  teamIds: Map<string, string>,
  name: string,
): Promise<string> {
  const storedId = teamIds.get(foldText(name));
  if (storedId) return storedId;

  const id = randomUUID();
  await transaction.insert(teams).values({ id, name });
  teamIds.set(foldText(name), id);
  return id;
}
