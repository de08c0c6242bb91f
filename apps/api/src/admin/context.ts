import type { Readable } from "node:stream";
import type { Database } from "@novosel/database";
import type { Environment } from "../infra/configuration/settings.ts";

export interface Terminal {
  input: Readable & { isTTY?: boolean };
  writeOutput(text: string): void;
  writeError(text: string): void;
}

export interface CommandContext {
  environment: Environment;
  terminal: Terminal;
}

export interface DatabaseContext extends CommandContext {
  database: Database;
}
