import { refreshTokens } from "@novosel/database";
import { sessionSchema } from "@novosel/domain";
import { afterAll, describe, expect, it } from "vitest";
import { insertAccount, signIn, updateStaff } from "../../testing/accounts.ts";
import { DAY_MS, MINUTE_MS, setClock } from "../../testing/clock.ts";
import { holdRowLock } from "../../testing/locks.ts";
import { startTestApi } from "../../testing/testApi.ts";
import { ExpiringAccessTokenService } from "./accessToken.service.ts";
import { hashPassword } from "./password.ts";

const api = await startTestApi();
const { database } = api;
afterAll(api.close);

async function startSession(overrides = {}) {
  const response = await signIn(api, await insertAccount(database, overrides));
  return sessionSchema.parse(response.json());
}

function refreshSession({ refreshToken }: { refreshToken: string }) {
  return api.post(null, "/auth/refresh", { refreshToken });
}

async function getStatus(
  { accessToken }: { accessToken: string },
  url = "/me/stats",
) {
  const headers = { authorization: `Bearer ${accessToken}` };
  return (await api.request(null, { url, headers })).statusCode;
}

describe("sign-in", () => {
  it("ignores the email's case and surrounding spaces", async () => {
    const { passwordHash, ...staff } = await insertAccount(database);

    const response = await signIn(api, {
      email: ` ${staff.email.toUpperCase()} `,
    });

    expect(response.json().staff).toEqual(staff);
  });

  it("is refused when the password changes while it is being checked", async () => {
    const account = await insertAccount(database);
    const lock = await holdRowLock(database, "staff_members", account.id);
    const response = signIn(api, account).then(({ statusCode }) => statusCode);
    await lock.waitForBlockedQuery();

    await lock.client.query(
      "update staff_members set password_hash = 'new' where id = $1",
      [account.id],
    );
    await lock.release();

    expect(await response).toBe(401);
  });

  it("hashes passwords with argon2id", async () => {
    expect(await hashPassword("пароль")).toMatch(/^\$argon2id\$/);
  });

  it.each([
    ["an unknown email", {}, { email: "nobody@example.test" }],
    ["a wrong password", {}, { password: "wrong" }],
    ["a deactivated account", { active: false }, {}],
    ["an account without a password", { passwordHash: null }, {}],
  ])("gives the same refusal for %s", async (_title, account, credentials) => {
    const { email } = await insertAccount(database, account);

    const response = await signIn(api, { email, ...credentials });

    expect(response.statusCode).toBe(401);
    expect(response.json()).toEqual({
      error: {
        code: "invalid_credentials",
        message: "Incorrect email or password",
      },
    });
  });
});

describe("an access token", () => {
  it.each([
    [14, 200],
    [16, 401],
  ])("after %i minutes gives %i", async (minutes, expectedStatus) => {
    const session = await startSession();

    setClock(Date.now() + minutes * MINUTE_MS);

    expect(await getStatus(session)).toBe(expectedStatus);
  });

  it("is refused when it was signed with another secret", async () => {
    const { id } = await insertAccount(database);

    const accessToken = new ExpiringAccessTokenService("other").issueToken(id);

    expect(await getStatus({ accessToken })).toBe(401);
  });

  it("loses the head's routes as soon as the role changes", async () => {
    const session = await startSession({ role: "head" });

    await updateStaff(database, session.staff, { role: "inspector" });

    expect(await getStatus(session, "/team/staff")).toBe(403);
  });
});

describe("a refresh token", () => {
  it("gives a working access token", async () => {
    const response = await refreshSession(await startSession());

    expect(await getStatus(response.json())).toBe(200);
  });

  it("works again after its response was lost", async () => {
    const session = await startSession();
    await refreshSession(session);

    const retried = await refreshSession(session);

    expect((await refreshSession(retried.json())).statusCode).toBe(200);
  });

  it("stays valid when a delayed request with its predecessor arrives", async () => {
    const session = await startSession();
    const successor = (await refreshSession(session)).json();

    await refreshSession(session);

    expect((await refreshSession(successor)).statusCode).toBe(200);
  });

  it("is refused once its successor has been used", async () => {
    const session = await startSession();
    await refreshSession((await refreshSession(session)).json());

    const response = await refreshSession(session);

    expect(response.statusCode).toBe(401);
    expect(response.json().error.code).toBe("invalid_refresh_token");
  });

  it.each([
    [29, 200],
    [31, 401],
  ])("unused for %i days gives %i", async (days, expectedStatus) => {
    const session = await startSession();

    setClock(Date.now() + days * DAY_MS);

    expect((await refreshSession(session)).statusCode).toBe(expectedStatus);
  });

  it("is refused for a deactivated staff member", async () => {
    const session = await startSession();

    await updateStaff(database, session.staff, { active: false });

    expect((await refreshSession(session)).statusCode).toBe(401);
  });

  it("is not stored in a usable form", async () => {
    const { refreshToken } = await startSession();

    const rows = await database.select().from(refreshTokens);

    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });
});

describe("sign-out", () => {
  it("revokes every token of the session", async () => {
    const session = await startSession();
    const successor = (await refreshSession(session)).json();

    await api.post(null, "/auth/logout", {
      refreshToken: session.refreshToken,
    });

    expect((await refreshSession(successor)).statusCode).toBe(401);
  });

  it("keeps the session on another phone", async () => {
    const session = await startSession();
    const otherSession = (await signIn(api, session.staff)).json();

    await api.post(null, "/auth/logout", {
      refreshToken: session.refreshToken,
    });

    expect((await refreshSession(otherSession)).statusCode).toBe(200);
  });
});
