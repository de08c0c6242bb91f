import { File, Paths } from "expo-file-system";
import { nativeFileStorage } from "./nativeFileStorage";

// The preset supplies the library's own in-memory replacement of its native module.

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => nativeFileStorage.deleteDirectory("staff"));

it("moves a file from the cache into a new document directory", async () => {
  const source = new File(Paths.cache, "resized.jpg");
  source.write(BYTES);

  await nativeFileStorage.moveFile(source.uri, "staff/photos/1.jpg");

  expect(await new File(Paths.document, "staff/photos/1.jpg").bytes()).toEqual(
    BYTES,
  );
  expect(source.exists).toBe(false);
});

it("leaves only the complete file after a write", async () => {
  await nativeFileStorage.writeFile("staff/plan.webp", BYTES);

  expect(await nativeFileStorage.listFiles("staff")).toEqual([
    "staff/plan.webp",
  ]);
});

it("describes an upload by its URI, so that the file is streamed", async () => {
  await nativeFileStorage.writeFile("staff/1.jpg", BYTES);

  expect(await nativeFileStorage.getUploadPart("staff/1.jpg")).toEqual({
    uri: new File(Paths.document, "staff/1.jpg").uri,
    name: "1.jpg",
    type: "image/jpeg",
  });
});

it("returns no URI for a deleted file", async () => {
  await nativeFileStorage.writeFile("staff/1.jpg", BYTES);

  await nativeFileStorage.deleteFile("staff/1.jpg");

  expect(await nativeFileStorage.getUri("staff/1.jpg")).toBeNull();
});

it("accepts the deletion of a missing file", async () => {
  await expect(
    nativeFileStorage.deleteFile("staff/x"),
  ).resolves.toBeUndefined();
});

it("lists no files for a missing directory", async () => {
  expect(await nativeFileStorage.listFiles("staff/missing")).toEqual([]);
});
