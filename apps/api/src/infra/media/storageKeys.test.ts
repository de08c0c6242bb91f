import { expect, it } from "vitest";
import { buildCatalogImageKey, buildRemarkPhotoKey } from "./storageKeys.ts";

it.each(["../remarks/a", "..", "a/b", ""])("rejects the segment %j", (id) => {
  expect(() => buildCatalogImageKey(id, "full")).toThrow("Invalid storage key");
  expect(() => buildRemarkPhotoKey(id)).toThrow("Invalid storage key");
});
