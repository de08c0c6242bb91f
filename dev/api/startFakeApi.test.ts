import { JwtService } from "@nestjs/jwt";
import { createTestDatabase } from "@novosel/database/testing";
import { loadDemoMedia } from "@novosel/dev-fixtures/demoMedia";
import { seedDemoData } from "@novosel/dev-fixtures/seedDemoData";
import { TEST_LOGINS, TEST_PASSWORD } from "@novosel/dev-fixtures/testLogins";
import { sessionSchema } from "@novosel/domain";
import { beforeAll, beforeEach, expect, it } from "vitest";
import { FAULTS_PATH, NO_FAULTS, REFUSAL_STATUSES } from "./faults.ts";
import { type FakeApi, startFakeApi } from "./startFakeApi.ts";

let api: FakeApi;

beforeAll(async () => {
  const { database, drop } = await createTestDatabase();
  await seedDemoData(database, await loadDemoMedia());
  api = await startFakeApi({ database });
  return () => api.close().then(drop);
});

beforeEach(() => api.setFaults(NO_FAULTS));

function sendJson(method: string, path: string, body: unknown) {
  return fetch(api.url + path, {
    method,
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });
}

async function signIn() {
  const credentials = {
    email: TEST_LOGINS.inspector.email,
    password: TEST_PASSWORD,
  };
  const response = await sendJson("POST", "/auth/login", credentials);
  return sessionSchema.parse(await response.json());
}

it("issues an access token with no timestamp or expiry", async () => {
  const { accessToken, staff } = await signIn();

  expect(new JwtService().decode(accessToken)).toEqual({ sub: staff.id });
});

it("accepts the fixed token on a staff route", async () => {
  const { accessToken } = await signIn();

  const response = await fetch(`${api.url}/me/stats`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });

  expect(await response.json()).toMatchObject({
    completedCount: 41,
    openCount: 6,
  });
});

it.each(REFUSAL_STATUSES)(
  "refuses with %i in a way that a browser can read",
  async (status) => {
    api.setFaults({ refusalStatus: status });

    const response = await fetch(`${api.url}/complexes`, {
      headers: { origin: "http://localhost" },
    });

    expect(response.status).toBe(status);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "x-novosel-api": "1",
      "access-control-allow-origin": "*",
      "access-control-expose-headers": "x-novosel-api, etag, retry-after",
    });
  },
);

it("refuses a token refresh explicitly under a 401 refusal", async () => {
  const { refreshToken } = await signIn();
  api.setFaults({ refusalStatus: 401 });

  const response = await sendJson("POST", "/auth/refresh", { refreshToken });

  expect(await response.json()).toMatchObject({
    error: { code: "invalid_refresh_token" },
  });
});

it("drops the connection while offline", async () => {
  api.setFaults({ isOffline: true });

  await expect(fetch(`${api.url}/complexes`)).rejects.toThrow("fetch failed");
});

it("holds a response back for latencyMs", async () => {
  api.setFaults({ latencyMs: 600_000 });

  const response = fetch(`${api.url}/health/live`, {
    signal: AbortSignal.timeout(200),
  });

  await expect(response).rejects.toMatchObject({ name: "TimeoutError" });
});

it("fails only the next failingUploadCount uploads", async () => {
  const upload = async () =>
    (await fetch(`${api.url}/photos`, { method: "POST" })).status;
  api.setFaults({ failingUploadCount: 2 });

  const statuses = [await upload(), await upload(), await upload()];

  // The third upload reaches the API, which asks for a token.
  expect(statuses).toEqual([500, 500, 401]);
});

it("changes a switch over HTTP while offline", async () => {
  api.setFaults({ isOffline: true, latencyMs: 5 });

  const response = await sendJson("PATCH", FAULTS_PATH, { isOffline: false });

  expect(await response.json()).toEqual({ ...NO_FAULTS, latencyMs: 5 });
});

it("names the invalid field of a switch change", async () => {
  const response = await sendJson("PATCH", FAULTS_PATH, { refusalStatus: 418 });

  expect(response.status).toBe(400);
  expect(await response.text()).toContain("refusalStatus");
});
