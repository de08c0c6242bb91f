import { writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, it } from "vitest";
import { DiskMediaStorage } from "./diskMediaStorage.ts";
import { describeMediaStorageContract } from "./testing/mediaStorageContract.ts";
import { createTemporaryDirectory } from "./testing/temporaryDirectory.ts";

describeMediaStorageContract(
  "DiskMediaStorage",
  async () => new DiskMediaStorage(await createTemporaryDirectory()),
);

it("fails the health check when the path is not a directory", async () => {
  const filePath = path.join(await createTemporaryDirectory(), "file");
  await writeFile(filePath, "");

  await expect(new DiskMediaStorage(filePath).checkHealth()).rejects.toThrow();
});
