import { mkdir, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { beforeEach, describe, expect, it } from "vitest";
import { createTemporaryDirectory } from "../../infra/media/testing/temporaryDirectory.ts";
import { startImageServer } from "../testing/imageServer.ts";
import { readImage } from "./imageReader.ts";

describe("a local path", () => {
  let options;
  let privatePath;

  beforeEach(async () => {
    const directory = await createTemporaryDirectory();
    const localDirectory = path.join(directory, "input");
    options = { localDirectory, allowedAddresses: [] };
    privatePath = path.join(directory, "input-private.jpg");
    await mkdir(path.join(localDirectory, "plans"), { recursive: true });
    await writeFile(path.join(localDirectory, "plans/a.png"), "plan");
    await writeFile(privatePath, "private");
    await symlink(privatePath, path.join(localDirectory, "link.jpg"));
  });

  it.each(["plans/a.png", "plans\\a.png"])(
    "is read as %s",
    async (reference) => {
      expect(String(await readImage(reference, options))).toBe("plan");
    },
  );

  it.each(["../input-private.jpg", "link.jpg"])(
    "cannot leave the directory as %s",
    async (reference) => {
      await expect(readImage(reference, options)).rejects.toThrow("outside");
    },
  );

  it("cannot leave the directory as an absolute path", async () => {
    await expect(readImage(privatePath, options)).rejects.toThrow("outside");
  });
});

describe("a URL", () => {
  const options = { localDirectory: null, allowedAddresses: ["127.0.0.1"] };

  it("is downloaded through a redirect", async () => {
    const server = await startImageServer((request, response) =>
      request.url === "/old"
        ? response.writeHead(302, { location: "/new" }).end()
        : response.end("image"),
    );

    expect(String(await readImage(`${server.url}/old`, options))).toBe("image");
  });

  it.each(["127.0.0.1", "localhost"])(
    "is not requested from %s by default",
    async (host) => {
      const server = await startImageServer((_request, response) =>
        response.end(),
      );

      await expect(
        readImage(`http://${host}:${server.port}/`, {
          ...options,
          allowedAddresses: [],
        }),
      ).rejects.toThrow("--allow-image-address");
      expect(server.requestedPaths).toEqual([]);
    },
  );

  // Only Linux routes all of 127.0.0.0/8 to the loopback interface.
  it.runIf(process.platform === "linux")(
    "is not redirected to a non-public address",
    async () => {
      const privateServer = await startImageServer(
        (_request, response) => response.end(),
        "127.0.0.2",
      );
      const server = await startImageServer((_request, response) =>
        response.writeHead(302, { location: privateServer.url }).end(),
      );

      await expect(readImage(server.url, options)).rejects.toThrow(
        "non-public",
      );
      expect(privateServer.requestedPaths).toEqual([]);
    },
  );

  it("fails on an error status", async () => {
    const server = await startImageServer((_request, response) =>
      response.writeHead(404).end(),
    );

    await expect(readImage(server.url, options)).rejects.toThrow("404");
  });

  it("fails past the size limit", async () => {
    const server = await startImageServer((_request, response) =>
      response.write(Buffer.alloc(21 * 1024 * 1024)),
    );

    await expect(readImage(server.url, options)).rejects.toThrow("20 MB");
  });

  it("fails when the body never ends", async () => {
    const server = await startImageServer((_request, response) =>
      response.write("a"),
    );

    await expect(
      readImage(server.url, { ...options, timeoutMs: 50 }),
    ).rejects.toThrow("Timeout");
  });
});
