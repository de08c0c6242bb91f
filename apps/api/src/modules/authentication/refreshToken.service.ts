import { Injectable } from "@nestjs/common";
import {
  type Database,
  refreshTokens,
  runTransaction,
  staffMembers,
  type Transaction,
} from "@novosel/database";
import type { Staff } from "@novosel/domain";
import { and, eq, gt, inArray, lt, ne, sql } from "drizzle-orm";
import { createHash, randomBytes, randomUUID } from "node:crypto";
import { STAFF_COLUMNS } from "../../common/staffColumns.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";

const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

type TokenOrigin = Pick<
  typeof refreshTokens.$inferInsert,
  "staffId" | "sessionId" | "predecessorHash"
>;

@Injectable()
export class RefreshTokenService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /**
   * Returns the first token of a new session, or null when the password has changed since it was
   * checked against passwordHash: the change could not revoke a session that did not exist yet.
   */
  createSession(staffId: string, passwordHash: string): Promise<string | null> {
    return runTransaction(this.database, async (transaction) => {
      const [owner] = await transaction
        .select({ passwordHash: staffMembers.passwordHash })
        .from(staffMembers)
        .where(eq(staffMembers.id, staffId))
        .for("no key update");
      if (owner?.passwordHash !== passwordHash) return null;

      await transaction
        .delete(refreshTokens)
        .where(
          and(
            eq(refreshTokens.staffId, staffId),
            lt(refreshTokens.expiresAt, new Date()),
          ),
        );
      return insertToken(transaction, { staffId, sessionId: randomUUID() });
    });
  }

  /**
   * Returns a successor of token, or null when token is not valid. The response may be lost or
   * overtaken, so token and all of its successors stay valid until one successor is used.
   */
  rotateToken(
    token: string,
  ): Promise<{ refreshToken: string; staff: Staff } | null> {
    const tokenHash = digestToken(token);
    return runTransaction(this.database, async (transaction) => {
      const staff = await lockTokenOwner(transaction, tokenHash);
      if (!staff?.active) return null;
      const sessionId = await renewToken(transaction, tokenHash);
      if (!sessionId) return null;

      await transaction
        .delete(refreshTokens)
        .where(
          and(
            eq(refreshTokens.sessionId, sessionId),
            ne(refreshTokens.tokenHash, tokenHash),
            sql`${refreshTokens.predecessorHash} is distinct from ${tokenHash}`,
          ),
        );
      const refreshToken = await insertToken(transaction, {
        staffId: staff.id,
        sessionId,
        predecessorHash: tokenHash,
      });
      return { refreshToken, staff };
    });
  }

  /** Revokes every token of token's session. An unknown token is not an error. */
  revokeSession(token: string): Promise<void> {
    const tokenHash = digestToken(token);
    return runTransaction(this.database, async (transaction) => {
      await lockTokenOwner(transaction, tokenHash);
      const sessionIds = transaction
        .select({ sessionId: refreshTokens.sessionId })
        .from(refreshTokens)
        .where(eq(refreshTokens.tokenHash, tokenHash));
      await transaction
        .delete(refreshTokens)
        .where(inArray(refreshTokens.sessionId, sessionIds));
    });
  }
}

/** The lock keeps a rotation from adding a token while a sign-out or a new password revokes them. */
async function lockTokenOwner(transaction: Transaction, tokenHash: string) {
  const ownerIds = transaction
    .select({ staffId: refreshTokens.staffId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, tokenHash));
  const [staff] = await transaction
    .select(STAFF_COLUMNS)
    .from(staffMembers)
    .where(inArray(staffMembers.id, ownerIds))
    .for("no key update");
  return staff;
}

/** Returns the token's session id, or undefined when the token is revoked or has expired. */
async function renewToken(transaction: Transaction, tokenHash: string) {
  const [token] = await transaction
    .update(refreshTokens)
    .set({ expiresAt: getExpiryTime() })
    .where(
      and(
        eq(refreshTokens.tokenHash, tokenHash),
        gt(refreshTokens.expiresAt, new Date()),
      ),
    )
    .returning();
  return token?.sessionId;
}

async function insertToken(transaction: Transaction, origin: TokenOrigin) {
  const token = randomBytes(32).toString("base64url");
  await transaction.insert(refreshTokens).values({
    ...origin,
    tokenHash: digestToken(token),
    expiresAt: getExpiryTime(),
  });
  return token;
}

function getExpiryTime(): Date {
  return new Date(Date.now() + TOKEN_LIFETIME_MS);
}

function digestToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}
