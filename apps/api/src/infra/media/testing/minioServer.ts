import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import getPort from "get-port";
import { vi } from "vitest";
import { createS3Client } from "../s3MediaStorage.ts";

/** Starts a MinIO server on loopback with one empty bucket. */
export async function startMinioServer(binaryPath: string) {
  const directory = await mkdtemp(path.join(tmpdir(), "novosel-minio-"));
  const address = `127.0.0.1:${await getPort()}`;
  const settings = {
    endpoint: `http://${address}`,
    bucket: "media",
    accessKey: "novosel",
    secretKey: randomUUID(),
  };
  const server = spawn(
    binaryPath,
    ["server", "--address", address, path.join(directory, "data")],
    {
      stdio: "ignore",
      env: {
        HOME: directory,
        MINIO_ROOT_USER: settings.accessKey,
        MINIO_ROOT_PASSWORD: settings.secretKey,
        MINIO_BROWSER: "off",
        MINIO_UPDATE: "off",
      },
    },
  );
  await once(server, "spawn");
  const exit = once(server, "exit");

  async function stop() {
    server.kill();
    await exit;
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await vi.waitFor(
      () => createS3Client(settings).makeBucket(settings.bucket),
      { timeout: 60_000, interval: 200 },
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return { settings, stop };
}
