import { randomUUID } from "node:crypto";
import { createMemoryKeyValueStorage } from "../testing/doubles/memoryKeyValueStorage";
import { chunkLargeValues } from "./chunkedStorage";

const LARGE_VALUE = "x".repeat(600_000);

it("reads back a value that was written as chunks", async () => {
  const storage = chunkLargeValues(createMemoryKeyValueStorage(), randomUUID);

  await storage.setItem("key", LARGE_VALUE);

  expect(await storage.getItem("key")).toBe(LARGE_VALUE);
});

it("writes an index that is too long for iOS to keep in its manifest", async () => {
  const storage = createMemoryKeyValueStorage();

  await chunkLargeValues(storage, randomUUID).setItem("key", LARGE_VALUE);

  expect(storage.values.get("key")!.length).toBeGreaterThan(1024);
});
