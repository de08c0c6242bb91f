import { createTestDatabase } from "@novosel/database/testing";
import type { InjectOptions } from "fastify";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import {
  type ApplicationOptions,
  createApplication,
} from "../createApplication.ts";
import { parseApiConfiguration } from "../infra/configuration/settings.ts";
import { DiskMediaStorage } from "../infra/media/diskMediaStorage.ts";
import { ExpiringAccessTokenService } from "../modules/authentication/accessToken.service.ts";

export const TEST_JWT_SECRET = "a-secret-of-32-characters-or-more";

/** A staff member, or null for a guest. */
export type TestCaller = { id: string } | null;

export type TestApplication = Awaited<ReturnType<typeof startTestApplication>>;
export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

type TestOptions = Partial<ApplicationOptions>;

/** Starts the application in this process, on a database and a media directory of its own. */
export async function startTestApi(options: TestOptions = {}) {
  const { database, url, drop } = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "novosel-"));
  const api = await startTestApplication({
    database,
    mediaStorage: new DiskMediaStorage(mediaDirectory),
    ...options,
  });

  return {
    ...api,
    databaseUrl: url,
    mediaDirectory,
    async close() {
      await api.close();
      await drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Starts a further application on an existing database, as a second process would be. */
export async function startTestApplication(
  options: TestOptions & Pick<ApplicationOptions, "database" | "mediaStorage">,
) {
  const accessTokenService = new ExpiringAccessTokenService(TEST_JWT_SECRET);
  const application = await createApplication({
    configuration: parseApiConfiguration({ LOG_LEVEL: "silent" }),
    accessTokenService,
    ...options,
  });
  const server = application.getHttpAdapter().getInstance();
  await application.init();
  await server.ready();

  function request(caller: TestCaller, { headers, ...rest }: InjectOptions) {
    const authorization = caller && {
      authorization: `Bearer ${accessTokenService.issueToken(caller.id)}`,
    };
    return server.inject({
      ...rest,
      headers: { ...authorization, ...headers },
    });
  }

  return {
    application,
    database: options.database,
    mediaStorage: options.mediaStorage,
    request,
    get: (caller: TestCaller, url: string) => request(caller, { url }),
    post: (caller: TestCaller, url: string, body: InjectOptions["body"]) =>
      request(caller, { method: "POST", url, body }),
    close: () => application.close(),
  };
}
