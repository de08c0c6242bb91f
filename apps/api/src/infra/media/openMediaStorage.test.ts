import { writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, it } from "vitest";
import { openMediaStorage } from "./openMediaStorage.ts";
import { createTemporaryDirectory } from "./testing/temporaryDirectory.ts";

it("names MEDIA_DIRECTORY when it is not a directory", async () => {
  const directory = path.join(await createTemporaryDirectory(), "file");
  await writeFile(directory, "");

  await expect(openMediaStorage({ kind: "disk", directory })).rejects.toThrow(
    "check MEDIA_DIRECTORY",
  );
});
