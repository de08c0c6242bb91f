import { Injectable } from "@nestjs/common";
import { type Database, rateLimits } from "@novosel/database";
import { getTableName } from "drizzle-orm";
import { createHash } from "node:crypto";
import {
  RateLimiterPostgres,
  type RateLimiterRes,
} from "rate-limiter-flexible";
import { ApiError } from "../../common/apiError.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";

const WINDOW_SECONDS = 15 * 60;

export const MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS = 10;
export const MAX_FAILURES_PER_ACCOUNT = 100;
export const MAX_FAILURES_PER_ADDRESS = 500;

export interface SignInAttempt {
  email: string;
  address: string;
}

/**
 * Counts failed sign-ins in the database, so that all processes share the counts. One account adds
 * at most 10 failures to its address, so a colleague's mistakes cannot lock out an office.
 */
@Injectable()
export class SignInRateLimiter {
  private readonly counters: RateLimiterPostgres;

  constructor(@InjectDatabase() database: Database) {
    this.counters = new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: "pool",
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: "sign-in",
      points: MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS,
      duration: WINDOW_SECONDS,
    });
  }

  /** Throws too_many_requests when a limit has been reached. */
  async admitAttempt(attempt: SignInAttempt): Promise<void> {
    const keys = buildKeys(attempt);
    const address = await this.counters.get(keys.address);
    assertCountWithin(address, MAX_FAILURES_PER_ADDRESS - 1);
    const account = await this.counters.get(keys.account);
    assertCountWithin(account, MAX_FAILURES_PER_ACCOUNT - 1);

    // Counted before the password is checked, so that parallel guesses cannot exceed the limit.
    const pair = await this.counters.penalty(keys.accountAndAddress);
    assertCountWithin(pair, MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS);
  }

  async recordFailure(attempt: SignInAttempt): Promise<void> {
    const keys = buildKeys(attempt);
    await this.counters.penalty(keys.address);
    await this.counters.penalty(keys.account);
  }

  async recordSuccess(attempt: SignInAttempt): Promise<void> {
    await this.counters.delete(buildKeys(attempt).accountAndAddress);
  }
}

/** Hashed, because people type passwords into the email field. */
function buildKeys({ email, address }: SignInAttempt) {
  const hashKey = (key: Partial<SignInAttempt>) =>
    createHash("sha256").update(JSON.stringify(key)).digest("hex");
  return {
    account: hashKey({ email }),
    address: hashKey({ address }),
    accountAndAddress: hashKey({ email, address }),
  };
}

function assertCountWithin(counter: RateLimiterRes | null, maxCount: number) {
  if (counter === null || counter.consumedPoints <= maxCount) return;

  const retryAfterSeconds = Math.max(1, Math.ceil(counter.msBeforeNext / 1000));
  throw new ApiError(
    "too_many_requests",
    `Too many failed sign-ins: retry in ${retryAfterSeconds} seconds`,
    { retryAfterSeconds },
  );
}
