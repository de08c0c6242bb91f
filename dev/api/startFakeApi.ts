import { createApplication } from "@novosel/api/createApplication";
import { parseApiConfiguration } from "@novosel/api/infra/configuration/settings";
import type { MediaStorage } from "@novosel/api/infra/media/mediaStorage";
import type { AccessTokenService } from "@novosel/api/modules/authentication/accessToken.service";
import type { Database } from "@novosel/database";
import { API_MARKER_HEADER } from "@novosel/domain";
import { type Faults, NO_FAULTS } from "./faults.ts";
import { FixedAccessTokenService } from "./fixedAccessTokenService.ts";
import { MemoryMediaStorage } from "./memoryMediaStorage.ts";
import { registerFaults } from "./registerFaults.ts";

export interface FakeApiOptions {
  /** Must be migrated. The caller closes it. */
  database: Database;
  mediaStorage?: MediaStorage;
  accessTokenService?: AccessTokenService;
  /** The API's optional settings, such as LOG_LEVEL. */
  environment?: Record<string, string | undefined>;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
}

export interface FakeApi {
  url: string;
  mediaStorage: MediaStorage;
  /** Changes the given switches and keeps the others. */
  setFaults(changes: Partial<Faults>): void;
  close(): Promise<void>;
}

/** Starts the real application with CORS and fault switches. */
export async function startFakeApi({
  database,
  mediaStorage = new MemoryMediaStorage(),
  accessTokenService = new FixedAccessTokenService(),
  environment = { LOG_LEVEL: "silent" },
  host = "127.0.0.1",
  port = 0,
}: FakeApiOptions): Promise<FakeApi> {
  const application = await createApplication({
    configuration: parseApiConfiguration(environment),
    database,
    mediaStorage,
    accessTokenService,
  });
  application.enableCors({
    methods: ["GET", "POST", "PATCH", "DELETE"],
    exposedHeaders: [API_MARKER_HEADER, "etag", "retry-after"],
    maxAge: 600,
  });

  const server = application.getHttpAdapter().getInstance();
  const faults = { ...NO_FAULTS };
  registerFaults(server, faults);

  await application.listen(port, host);
  return {
    url: await application.getUrl(),
    mediaStorage,
    setFaults: (changes) => void Object.assign(faults, changes),
    async close() {
      // A request that latencyMs is delaying would otherwise delay the shutdown too.
      server.server.closeAllConnections();
      await application.close();
    },
  };
}
