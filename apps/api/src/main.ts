import { closeDatabase, connectDatabase } from "@novosel/database";
import { pino } from "pino";
import { createApplication } from "./createApplication.ts";
import {
  type Environment,
  parseApiConfiguration,
  parseDatabaseUrl,
  parseJwtSecret,
  parseListenAddress,
  parseMediaSettings,
} from "./infra/configuration/settings.ts";
import { verifyDatabase } from "./infra/database/verifyDatabase.ts";
import { openMediaStorage } from "./infra/media/openMediaStorage.ts";
import { StartupError } from "./infra/startupError.ts";
import { ExpiringAccessTokenService } from "./modules/authentication/accessToken.service.ts";

const POOL_SIZE = 20;
const QUERY_TIMEOUT_MS = 20_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(environment: Environment): Promise<void> {
  const databaseUrl = parseDatabaseUrl(environment);
  const jwtSecret = parseJwtSecret(environment);
  const mediaSettings = parseMediaSettings(environment);
  const configuration = parseApiConfiguration(environment);
  const { host, port } = parseListenAddress(environment);

  const database = connectDatabase(databaseUrl, {
    poolSize: POOL_SIZE,
    timeoutMs: QUERY_TIMEOUT_MS,
  });
  await verifyDatabase(database, databaseUrl);

  const application = await createApplication({
    configuration,
    database,
    mediaStorage: await openMediaStorage(mediaSettings),
    accessTokenService: new ExpiringAccessTokenService(jwtSecret),
    // Batches the lines of concurrent requests into one write, and flushes on exit.
    logStream: pino.destination({ sync: false }),
  });
  await application.init();
  await application.listen(port, host).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on HOST "${host}" and PORT ${port}: ${error.message}`,
    );
  });

  const logger = application.getHttpAdapter().getInstance().log;
  const signal = await waitForShutdownSignal();
  logger.info({ signal }, "shutting down");
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // In this order, so that requests in flight still have their database.
  await application.close();
  await closeDatabase(database);
}

/** The listeners stay: npm forwards a signal that the terminal has already delivered. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
}

try {
  await runServer(process.env);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
