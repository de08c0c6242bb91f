import argon2 from "argon2";

export const MAX_PASSWORD_LENGTH = 1024;

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, { type: argon2.argon2id });
}

/** A null passwordHash costs as much as a real one, so timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return argon2.verify(passwordHash, password);

  await hashPassword(password);
  return false;
}

/** Returns the form in which an email address is stored and compared. */
export function toCanonicalEmail(email: string): string {
  return email.trim().toLowerCase();
}
