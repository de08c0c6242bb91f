import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createMediaStorage } from "./createMediaStorage.ts";
import { describeMediaStorageContract } from "./testing/mediaStorageContract.ts";
import { startMinioServer } from "./testing/minioServer.ts";

const binaryPath = process.env.MINIO_BINARY;

describe.runIf(binaryPath)("with the server that MINIO_BINARY names", () => {
  let server;

  beforeAll(async () => {
    server = await startMinioServer(binaryPath!);
  });
  afterAll(() => server?.stop());

  describeMediaStorageContract("S3MediaStorage", () =>
    createMediaStorage({ kind: "s3", ...server.settings }),
  );

  it("fails the health check when the bucket does not exist", async () => {
    const storage = createMediaStorage({
      kind: "s3",
      ...server.settings,
      bucket: "missing",
    });

    await expect(storage.checkHealth()).rejects.toThrow('bucket "missing"');
  });
});
