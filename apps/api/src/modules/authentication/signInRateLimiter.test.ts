import { rateLimits } from "@novosel/database";
import { afterAll, beforeEach, expect, it, onTestFinished } from "vitest";
import { insertAccount, signIn } from "../../testing/accounts.ts";
import { MINUTE_MS, setClock } from "../../testing/clock.ts";
import { startTestApi, startTestApplication } from "../../testing/testApi.ts";
import {
  MAX_FAILURES_PER_ACCOUNT,
  MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS as MAX_FAILURES,
  MAX_FAILURES_PER_ADDRESS,
  type SignInAttempt,
  SignInRateLimiter,
} from "./signInRateLimiter.ts";

const api = await startTestApi();
const { database, mediaStorage } = api;
afterAll(api.close);
beforeEach(() => database.delete(rateLimits).then(() => {}));

const buildOrigin = (clientAddress: string, remoteAddress = "127.0.0.1") => ({
  remoteAddress,
  headers: { "x-forwarded-for": clientAddress },
});
const OFFICE = buildOrigin("192.0.2.1");
const HOME = buildOrigin("192.0.2.2");

function failSignIns(
  { email }: { email: string },
  count: number,
  origin = OFFICE,
) {
  return Promise.all(
    Array.from({ length: count }, () =>
      signIn(api, { email, password: "wrong" }, origin),
    ),
  );
}

async function arrangeBlockedAccount(origin = OFFICE) {
  const account = await insertAccount(database);
  await failSignIns(account, MAX_FAILURES, origin);
  return account;
}

async function recordFailures(
  count: number,
  buildAttempt: (index: number) => SignInAttempt,
) {
  const limiter = api.application.get(SignInRateLimiter);
  for (let index = 0; index < count; index++) {
    await limiter.recordFailure(buildAttempt(index));
  }
}

it("refuses even the right password after 10 failures, with Retry-After", async () => {
  const account = await arrangeBlockedAccount();

  const response = await signIn(api, account, OFFICE);

  expect(response.statusCode).toBe(429);
  expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
});

it("checks no more than 10 of many parallel attempts", async () => {
  const responses = await failSignIns(await insertAccount(database), 25);

  expect(responses.filter(({ statusCode }) => statusCode === 401)).toHaveLength(
    MAX_FAILURES,
  );
});

it("admits the account again after 15 minutes", async () => {
  const account = await arrangeBlockedAccount();

  setClock(Date.now() + 16 * MINUTE_MS);

  expect((await signIn(api, account, OFFICE)).statusCode).toBe(200);
});

it("does not count successful sign-ins", async () => {
  const account = await insertAccount(database);
  for (let index = 0; index < MAX_FAILURES; index++)
    await signIn(api, account, OFFICE);

  expect((await signIn(api, account, OFFICE)).statusCode).toBe(200);
});

it("admits a colleague at the address of an account that keeps failing", async () => {
  await failSignIns(await insertAccount(database), MAX_FAILURES_PER_ADDRESS);

  const response = await signIn(api, await insertAccount(database), OFFICE);

  expect(response.statusCode).toBe(200);
});

it("tells apart two clients behind a trusted proxy", async () => {
  const account = await arrangeBlockedAccount();

  expect((await signIn(api, account, HOME)).statusCode).toBe(200);
});

it("ignores X-Forwarded-For from a peer that is not a trusted proxy", async () => {
  const account = await arrangeBlockedAccount(
    buildOrigin("192.0.2.1", "198.51.100.7"),
  );

  const response = await signIn(
    api,
    account,
    buildOrigin("192.0.2.2", "198.51.100.7"),
  );

  expect(response.statusCode).toBe(429);
});

it("limits the failures of one account across addresses", async () => {
  const { email } = await insertAccount(database);
  await recordFailures(MAX_FAILURES_PER_ACCOUNT, (index) => ({
    email,
    address: `198.51.100.${index}`,
  }));

  expect((await signIn(api, { email }, HOME)).statusCode).toBe(429);
});

it("limits the failures of one address across accounts", async () => {
  await recordFailures(MAX_FAILURES_PER_ADDRESS, (index) => ({
    email: `${index}@example.test`,
    address: "192.0.2.1",
  }));

  const response = await signIn(api, await insertAccount(database), OFFICE);

  expect(response.statusCode).toBe(429);
});

it("shares the counts between processes", async () => {
  const second = await startTestApplication({ database, mediaStorage });
  onTestFinished(second.close);

  const account = await arrangeBlockedAccount();

  expect((await signIn(second, account, OFFICE)).statusCode).toBe(429);
});
