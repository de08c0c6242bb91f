import {
  closeDatabase,
  connectDatabase,
  runTransaction,
} from "@novosel/database";
import { sql } from "drizzle-orm";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { startDatabaseProxy } from "./testing/databaseProxy.ts";
import { holdRowLock } from "./testing/locks.ts";
import {
  arrangeInspection,
  buildRemarkUpsert,
  createDevice,
} from "./testing/syncClient.ts";
import { startTestApi, startTestApplication } from "./testing/testApi.ts";

const directApi = await startTestApi();
afterAll(directApi.close);

/** A pool of one connection, so that a single leaked connection would fail the test. */
async function startProxiedApi() {
  const proxy = await startDatabaseProxy(directApi.databaseUrl);
  const database = connectDatabase(proxy.url, { poolSize: 1 });
  const api = await startTestApplication({
    database,
    mediaStorage: directApi.mediaStorage,
  });
  onTestFinished(async () => {
    await api.close();
    await closeDatabase(database);
    proxy.stop();
  });
  await api.get(null, "/complexes");
  return { api, proxy };
}

describe("while PostgreSQL is down", () => {
  it.each([
    ["/complexes", 503],
    ["/health/ready", 503],
    ["/health/live", 200],
  ])("%s gives %i", async (url, expectedStatus) => {
    const { api, proxy } = await startProxiedApi();

    proxy.stop();

    expect((await api.get(null, url)).statusCode).toBe(expectedStatus);
  });

  it("a staff request gives 503, not the 401 that would sign the user out", async () => {
    const { api, proxy } = await startProxiedApi();
    const { inspector } = await arrangeInspection(directApi);

    proxy.stop();

    expect((await api.get(inspector, "/me/stats")).json().error.code).toBe(
      "service_unavailable",
    );
  });
});

describe("after PostgreSQL restarts", () => {
  it("the catalog is served again", async () => {
    const { api, proxy } = await startProxiedApi();
    proxy.stop();
    await api.get(null, "/complexes");

    await proxy.start();

    expect((await api.get(null, "/complexes")).statusCode).toBe(200);
  });

  it("an interrupted sync applies once when it is sent again", async () => {
    const { api, proxy } = await startProxiedApi();
    const { inspection, inspector } = await arrangeInspection(directApi);
    const phone = createDevice(api, inspector);
    const remark = buildRemarkUpsert(inspection);
    const lock = await holdRowLock(
      directApi.database,
      "inspections",
      inspection.id,
    );
    const interrupted = phone
      .postSync([remark])
      .then(({ statusCode }) => statusCode);
    await lock.waitForBlockedQuery();
    proxy.stop();
    expect(await interrupted).toBe(503);
    await lock.release();

    await proxy.start();

    expect((await phone.sync(remark)).detail.remarks).toHaveLength(1);
  });

  it("a connection that failed at BEGIN is not lost to the pool", async () => {
    const { api, proxy } = await startProxiedApi();
    proxy.stop();
    const transaction = runTransaction(api.database, (executor) =>
      executor.execute(sql`select`),
    );
    await expect(transaction).rejects.toThrow("begin");

    await proxy.start();

    expect((await api.get(null, "/health/ready")).statusCode).toBe(200);
  });
});

it("is not ready while media storage is unavailable", async () => {
  vi.spyOn(directApi.mediaStorage, "checkHealth").mockRejectedValueOnce(
    new Error("Read-only"),
  );

  const response = await directApi.get(null, "/health/ready");

  expect(response.json().error).toEqual({
    code: "service_unavailable",
    message: "The media storage is unavailable",
  });
});
