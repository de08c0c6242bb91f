import { EXPO_ENVIRONMENT } from "@novosel/dev-launcher/expoEnvironment";
import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, "../../dev/preview");

/** Builds the production web export of the preview and serves it on a free loopback port. */
export async function startPreviewServer() {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), "novosel-preview-"),
  );
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", "web", "--output-dir", outputDirectory],
    {
      cwd: PREVIEW_DIRECTORY,
      // NODE_OPTIONS holds the API's TypeScript loader, which Metro must not inherit.
      env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_OPTIONS: "" },
    },
  );

  const server = createServer(
    sirv(outputDirectory, { single: true, etag: true }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
