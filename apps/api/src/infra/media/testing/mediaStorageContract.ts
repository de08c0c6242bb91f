import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import type { MediaStorage } from "../mediaStorage.ts";
import { buildRemarkPhotoKey } from "../storageKeys.ts";

const BYTES = Buffer.from([0, 255, 13, 10, 128]);

/** Registers the tests that every MediaStorage implementation must pass. */
export function describeMediaStorageContract(
  name: string,
  createStorage: () => MediaStorage | Promise<MediaStorage>,
) {
  async function arrangeStorage() {
    return {
      storage: await createStorage(),
      key: buildRemarkPhotoKey(randomUUID()),
    };
  }

  describe(`${name} as a MediaStorage`, () => {
    it("reads the bytes that were written", async () => {
      const { storage, key } = await arrangeStorage();

      await storage.write(key, BYTES);

      expect(await storage.read(key)).toEqual(BYTES);
    });

    it("reads an unknown key as null", async () => {
      const { storage, key } = await arrangeStorage();

      expect(await storage.read(key)).toBeNull();
    });

    it("reports whether a key exists", async () => {
      const { storage, key } = await arrangeStorage();

      await storage.write(key, BYTES);

      expect(await storage.has(key)).toBe(true);
      expect(await storage.has(`${key}-other`)).toBe(false);
    });

    it("replaces an existing object", async () => {
      const { storage, key } = await arrangeStorage();
      await storage.write(key, Buffer.from("the previous, longer content"));

      await storage.write(key, BYTES);

      expect(await storage.read(key)).toEqual(BYTES);
    });

    it("keeps one complete object after concurrent writes", async () => {
      const { storage, key } = await arrangeStorage();
      const contents = ["a".repeat(5000), "b".repeat(300), "c"];

      await Promise.all(
        contents.map((content) => storage.write(key, Buffer.from(content))),
      );

      expect(contents).toContain(String(await storage.read(key)));
    });

    it("deletes an object", async () => {
      const { storage, key } = await arrangeStorage();
      await storage.write(key, BYTES);

      await storage.delete(key);

      expect(await storage.read(key)).toBeNull();
    });

    it("accepts the deletion of an unknown key", async () => {
      const { storage, key } = await arrangeStorage();

      await expect(storage.delete(key)).resolves.toBeUndefined();
    });

    it("passes the health check", async () => {
      const { storage } = await arrangeStorage();

      await expect(storage.checkHealth()).resolves.toBeUndefined();
    });
  });
}
