import {
  parseDatabaseUrl,
  parseListenAddress,
  parseMediaSettings,
} from "@novosel/api/infra/configuration/settings";
import { createMediaStorage } from "@novosel/api/infra/media/createMediaStorage";
import { connectDatabase } from "@novosel/database";
import { SERVER_URL } from "@novosel/database/testing";
import { TEST_LOGINS, TEST_PASSWORD } from "@novosel/dev-fixtures/testLogins";
import path from "node:path";
import { prepareDevDatabase } from "./prepareDevDatabase.ts";
import { startFakeApi } from "./startFakeApi.ts";

const environment = {
  DATABASE_URL: SERVER_URL,
  MEDIA_DIRECTORY: path.join(import.meta.dirname, "../../.data/media"),
  LOG_LEVEL: "warn",
  ...process.env,
};

function formatTestLogins(): string {
  const lines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(25)}${description}`,
  );
  return [`Test logins, with the password ${TEST_PASSWORD}:`, ...lines].join(
    "\n",
  );
}

try {
  const address = parseListenAddress(environment);
  const databaseUrl = parseDatabaseUrl(environment);
  const mediaStorage = createMediaStorage(parseMediaSettings(environment));
  const { hasDemoData } = await prepareDevDatabase(databaseUrl, mediaStorage);
  const api = await startFakeApi({
    database: connectDatabase(databaseUrl),
    mediaStorage,
    environment,
    ...address,
  });

  const loginText = hasDemoData
    ? formatTestLogins()
    : "The database already holds data, so it was not seeded and has no test logins.";
  console.log(`Fake API: ${api.url}\n${loginText}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
