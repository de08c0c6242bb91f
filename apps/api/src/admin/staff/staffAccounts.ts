import {
  type Database,
  inspections,
  type QueryExecutor,
  refreshTokens,
  staffMembers,
} from "@novosel/database";
import { and, eq, ne } from "drizzle-orm";
import {
  hashPassword,
  MAX_PASSWORD_LENGTH,
  toCanonicalEmail,
} from "../../modules/authentication/password.ts";
import { runExclusiveTransaction } from "../database.ts";
import { CommandError } from "../errors.ts";

const MIN_PASSWORD_LENGTH = 8;

export async function getStaffMember(database: QueryExecutor, email: string) {
  const [staffMember] = await database
    .select()
    .from(staffMembers)
    .where(eq(staffMembers.email, toCanonicalEmail(email)));
  if (!staffMember) {
    throw new CommandError(`No staff member has the email "${email}"`);
  }
  return staffMember;
}

export async function setPassword(
  database: Database,
  staffId: string,
  password: string,
): Promise<void> {
  if (
    password.length < MIN_PASSWORD_LENGTH ||
    password.length > MAX_PASSWORD_LENGTH
  ) {
    throw new CommandError(
      `The password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
    );
  }
  const passwordHash = await hashPassword(password);
  await runExclusiveTransaction(database, async (transaction) => {
    await transaction
      .update(staffMembers)
      .set({ passwordHash })
      .where(eq(staffMembers.id, staffId));
    await revokeRefreshTokens(transaction, staffId);
  });
}

export function setStaffActive(
  database: Database,
  staffId: string,
  active: boolean,
): Promise<void> {
  return runExclusiveTransaction(database, async (transaction) => {
    await transaction
      .update(staffMembers)
      .set({ active })
      .where(eq(staffMembers.id, staffId));
    if (!active) await revokeRefreshTokens(transaction, staffId);
  });
}

export async function revokeRefreshTokens(
  database: QueryExecutor,
  staffId: string,
): Promise<void> {
  await database
    .delete(refreshTokens)
    .where(eq(refreshTokens.staffId, staffId));
}

/** Returns the warning for a deactivated staff member, or null when nothing is assigned to them. */
export async function describeOpenInspections(
  database: QueryExecutor,
  { id, email }: { id: string; email: string },
): Promise<string | null> {
  const openCount = await database.$count(
    inspections,
    and(eq(inspections.inspectorId, id), ne(inspections.status, "completed")),
  );
  return openCount === 0
    ? null
    : `Open inspections of ${email}: ${openCount}; see list-inspections and reassign-inspection`;
}
