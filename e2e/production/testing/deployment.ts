import { exec, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { createTestDatabase } from "@novosel/database/testing";
import axios from "axios";
import getPort from "get-port";
import { vi } from "vitest";

const REPOSITORY_DIRECTORY = fileURLToPath(
  new URL("../../..", import.meta.url),
);

export function readRepositoryFile(filePath: string) {
  return readFile(path.join(REPOSITORY_DIRECTORY, filePath), "utf8");
}

/** Returns the lines of the first shell block under heading. */
export async function readDocumentedCommands(
  filePath: string,
  heading: string,
) {
  const section = (await readRepositoryFile(filePath)).split(
    `## ${heading}\n`,
  )[1]!;
  return /```sh\n(.*?)\n```/s.exec(section)![1]!.split("\n");
}

/** An empty database, an empty media directory and the production settings for them. */
export async function createDeployment() {
  const testDatabase = await createTestDatabase({ isMigrated: false });
  const directory = await mkdtemp(path.join(tmpdir(), "novosel-production-"));
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const processOptions = {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      npm_config_update_notifier: "false",
      DATABASE_URL: testDatabase.url,
      JWT_SECRET: randomUUID(),
      MEDIA_DIRECTORY: path.join(directory, "media"),
      PORT: String(port),
    },
  };
  let stopServer = async () => {};

  return {
    url,
    directory,

    /** Rejects when the exit code is not 0. */
    async runCommand(command: string, input = "") {
      const result = promisify(exec)(command, processOptions);
      result.child.stdin!.end(input);
      await result.catch((error) => {
        throw new Error(`${error.message}${error.stdout}`);
      });
    },

    async startServer() {
      // Its own process group, so that one signal reaches npm, its shell and the API.
      const server = spawn("npm", ["start"], {
        ...processOptions,
        detached: true,
        stdio: ["ignore", "ignore", "inherit"],
      });
      const exit = once(server, "exit");
      stopServer = async () => {
        if (server.exitCode === null) process.kill(-server.pid!, "SIGTERM");
        await exit;
      };
      await vi.waitFor(
        () => axios.get(`${url}/health/ready`, { proxy: false }),
        {
          timeout: 60_000,
          interval: 200,
        },
      );
    },

    async remove() {
      await stopServer();
      await testDatabase.drop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
