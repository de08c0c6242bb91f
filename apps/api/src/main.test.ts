import { createTestDatabase } from "@novosel/database/testing";
import getPort from "get-port";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { afterAll, expect, it, onTestFinished, vi } from "vitest";
import { ExpiringAccessTokenService } from "./modules/authentication/accessToken.service.ts";
import { holdRowLock } from "./testing/locks.ts";
import { arrangeInspection, buildRemarkUpsert } from "./testing/syncClient.ts";
import { startTestApi, TEST_JWT_SECRET } from "./testing/testApi.ts";

const api = await startTestApi();
afterAll(api.close);

const NODE_ARGUMENTS = [
  "--conditions=@novosel/source",
  "--import=@swc-node/register/esm-register",
  fileURLToPath(new URL("main.ts", import.meta.url)),
];

function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    env: {
      DATABASE_URL: api.databaseUrl,
      JWT_SECRET: TEST_JWT_SECRET,
      MEDIA_DIRECTORY: api.mediaDirectory,
      ...settings,
    },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));

  return {
    child,
    exit: once(child, "close").then(([exitCode]) => ({ exitCode, output })),
    waitForOutput: (text: string) =>
      vi.waitUntil(() => output.includes(text), { timeout: 50_000 }),
  };
}

it("stops with the name of an invalid setting", async () => {
  const { exit } = spawnServer({ PORT: "http" });

  expect(await exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining(
      'Invalid PORT "http": expected an integer from 1 to 65535',
    ),
  });
});

it("refuses to start on an unmigrated database and names the command", async () => {
  const { url, drop } = await createTestDatabase({ isMigrated: false });
  onTestFinished(drop);

  const { exit } = spawnServer({ DATABASE_URL: url });

  expect(await exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining("npm run admin -- migrate"),
  });
});

it("finishes a request in flight before it exits on SIGTERM", async () => {
  const { inspection, inspector } = await arrangeInspection(api);
  const token = new ExpiringAccessTokenService(TEST_JWT_SECRET).issueToken(
    inspector.id,
  );
  const port = await getPort();
  const server = spawnServer({ PORT: String(port) });
  await server.waitForOutput("listening");
  const lock = await holdRowLock(api.database, "inspections", inspection.id);
  const response = fetch(`http://127.0.0.1:${port}/sync`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
    },
    body: JSON.stringify({
      staffId: inspector.id,
      deviceId: "phone",
      operations: [buildRemarkUpsert(inspection)],
    }),
  });
  await lock.waitForBlockedQuery();

  server.child.kill("SIGTERM");
  await server.waitForOutput("shutting down");
  await lock.release();

  expect(await (await response).json()).toMatchObject({
    results: [{ status: "applied" }],
  });
  expect((await server.exit).exitCode).toBe(0);
});
