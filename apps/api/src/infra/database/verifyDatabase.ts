import {
  countPendingMigrations,
  type Database,
  redactDatabaseUrl,
} from "@novosel/database";
import { getErrorMessage } from "../getErrorMessage.ts";
import { StartupError } from "../startupError.ts";

/** Rejects unless the database is reachable and has every migration of this release. */
export async function verifyDatabase(
  database: Database,
  databaseUrl: string,
): Promise<void> {
  const address = redactDatabaseUrl(databaseUrl);
  const pendingCount = await countPendingMigrations(database).catch(
    (error: unknown) => {
      throw new StartupError(
        `Cannot use the database at ${address} (${getErrorMessage(error)}): check DATABASE_URL and that PostgreSQL is running`,
      );
    },
  );
  if (pendingCount > 0) {
    throw new StartupError(
      `The database at ${address} has ${pendingCount} pending migration(s): run "npm run admin -- migrate"`,
    );
  }
}
