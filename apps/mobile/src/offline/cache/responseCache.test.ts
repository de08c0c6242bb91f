import { randomUUID } from "node:crypto";
import { z } from "zod";
import { createMemoryKeyValueStorage } from "../../testing/doubles/memoryKeyValueStorage";
import { ResponseCache } from "./responseCache";

const FETCHED_AT = "2027-01-11T09:41:00.000Z";
const LATER = "2027-01-11T10:00:00.000Z";

function createCache(maxTotalLength?: number) {
  const storage = createMemoryKeyValueStorage();
  const cache = new ResponseCache(storage, randomUUID, maxTotalLength);
  return {
    storage,
    cache,
    writeText: (key: string, data: string) =>
      cache.write(key, { data, etag: "v1", fetchedAt: FETCHED_AT }),
    readText: async (key: string) => (await cache.read(key, z.string()))?.data,
  };
}

it("stores a response larger than Android's limit for one value", async () => {
  const { writeText, readText } = createCache();
  const text = "ж".repeat(1_500_000);

  await writeText("units", text);

  expect(await readText("units")).toBe(text);
});

it("keeps a surrogate pair inside one chunk", async () => {
  const { storage, writeText } = createCache();
  const setItem = jest.spyOn(storage, "setItem");

  await writeText("units", "🏠".repeat(300_000));

  expect(setItem.mock.calls.map(([, value]) => value.isWellFormed())).toEqual([
    true,
    true,
    true,
  ]);
});

it("keeps the previous response when a write fails", async () => {
  const { storage, writeText, readText } = createCache();
  await writeText("units", "old");
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));

  await writeText("units", "new");

  expect(await readText("units")).toBe("old");
});

it("treats a response of another shape as a miss", async () => {
  const { cache, writeText } = createCache();
  await writeText("units", "text");

  expect(await cache.read("units", z.number())).toBeNull();
});

it("evicts the least recently fetched response when over budget", async () => {
  const { cache, writeText, readText } = createCache(20);
  await writeText("first", "aaaaaaaa");
  await writeText("second", "bbbbbbbb");
  await cache.markRevalidated("first", "v1", LATER);

  await writeText("third", "cccccccc");

  expect([await readText("first"), await readText("second")]).toEqual([
    "aaaaaaaa",
    undefined,
  ]);
});

it("deletes the chunks of a replaced response", async () => {
  const { storage, writeText } = createCache();
  await writeText("units", "old");
  const keyCount = (await storage.getAllKeys()).length;

  await writeText("units", "new");

  expect(await storage.getAllKeys()).toHaveLength(keyCount);
});

it("leaves other stored data when it evicts everything", async () => {
  const { storage, cache, writeText } = createCache();
  await storage.setItem("staff/record", "work");
  await writeText("units", "text");

  await cache.evictAll();

  expect(await storage.getAllKeys()).toEqual(["staff/record"]);
});
