import { managementContacts, type Transaction } from "@novosel/database";
import { eq } from "drizzle-orm";
import { getChangeKind } from "../import/changeKind.ts";
import {
  type ImportJob,
  readNonEmptyTable,
  runImportTransaction,
} from "../import/importJob.ts";
import type { Counts } from "../import/importReport.ts";
import {
  defineOptionalColumn,
  defineRequiredColumn,
} from "../input/columns.ts";
import { DuplicateDetector } from "../input/duplicateDetector.ts";
import { iterateValidRows } from "../input/inputRow.ts";
import { parseEmail, parsePhone } from "../values/contacts.ts";
import { foldText, parseText } from "../values/text.ts";
import {
  loadTeamIdsByName,
  TEAM_COLUMN,
  UNKNOWN_TEAM_MESSAGE,
} from "./teamDirectory.ts";

type ContactRow = typeof managementContacts.$inferSelect;

const CONTACT_COLUMNS = {
  team: TEAM_COLUMN,
  title: defineRequiredColumn(
    "title, position, должность, название",
    parseText,
  ),
  phone: defineOptionalColumn("phone, телефон", parsePhone),
  email: defineOptionalColumn(
    "email, почта, электронная почта, эл почта",
    parseEmail,
  ),
};

/** Replaces the management contacts of each team that the file names. */
export async function importContacts(job: ImportJob): Promise<void> {
  const rows = await readNonEmptyTable(job, CONTACT_COLUMNS);
  await runImportTransaction(job, async (transaction) => {
    const teamIds = await loadTeamIdsByName(transaction);
    const duplicates = new DuplicateDetector();
    const contactsByTeamId = new Map<string, ContactRow[]>();

    for (const [row, { team, title, phone, email }] of iterateValidRows(rows)) {
      const teamId = teamIds.get(foldText(team));
      if (!teamId) {
        row.reject("team", UNKNOWN_TEAM_MESSAGE);
      } else if (!phone && !email) {
        row.reject("phone", "a phone or an email is required");
      } else if (
        !duplicates.rejectDuplicate(
          row,
          "title",
          `${teamId} ${foldText(title)}`,
        )
      ) {
        contactsByTeamId.set(teamId, [
          ...(contactsByTeamId.get(teamId) ?? []),
          { teamId, title, phone: phone ?? "", email: email ?? "" },
        ]);
      }
    }
    for (const [teamId, contacts] of contactsByTeamId) {
      await replaceContacts(transaction, teamId, contacts, job.report.counts);
    }
  });
}

async function replaceContacts(
  transaction: Transaction,
  teamId: string,
  contacts: ContactRow[],
  counts: Counts,
): Promise<void> {
  const storedContacts = await transaction
    .delete(managementContacts)
    .where(eq(managementContacts.teamId, teamId))
    .returning();
  await transaction.insert(managementContacts).values(contacts);

  const remainingContacts = new Map(
    storedContacts.map((contact) => [contact.title, contact]),
  );
  for (const contact of contacts) {
    counts[getChangeKind(remainingContacts.get(contact.title), contact)]++;
    remainingContacts.delete(contact.title);
  }
  counts.removed = (counts.removed ?? 0) + remainingContacts.size;
}
