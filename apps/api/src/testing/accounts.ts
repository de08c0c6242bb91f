import { type Database, staffMembers } from "@novosel/database";
import { insertStaffMember } from "@novosel/database/testing";
import argon2 from "argon2";
import { eq } from "drizzle-orm";
import type { TestApplication } from "./testApi.ts";

export const PASSWORD = "correct horse battery";

// The lowest cost, which verification reads from the hash, keeps repeated sign-ins quick.
const passwordHash = await argon2.hash(PASSWORD, {
  memoryCost: 1024,
  timeCost: 2,
});

export function insertAccount(database: Database, overrides = {}) {
  return insertStaffMember(database, { passwordHash, ...overrides });
}

export function updateStaff(
  database: Database,
  staff: { id: string },
  changes: object,
) {
  return database
    .update(staffMembers)
    .set(changes)
    .where(eq(staffMembers.id, staff.id));
}

export function signIn(
  api: TestApplication,
  { email, password = PASSWORD }: { email: string; password?: string },
  origin: { remoteAddress?: string; headers?: Record<string, string> } = {},
) {
  const body = { email, password };
  return api.request(null, {
    method: "POST",
    url: "/auth/login",
    body,
    ...origin,
  });
}
