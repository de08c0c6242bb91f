import { DrizzleQueryError } from "drizzle-orm";
import { StartupError } from "../infra/startupError.ts";
import { getErrorMessage } from "../infra/getErrorMessage.ts";
import { CommandError } from "./errors.ts";

/** Returns one line for an expected failure and the stack trace for a defect. */
export function describeError(error: unknown): string {
  if (error instanceof CommandError || error instanceof StartupError) {
    return error.message;
  }
  // Its own message lists every query parameter, which may include a password hash.
  if (error instanceof DrizzleQueryError) {
    return `Database error: ${getErrorMessage(error.cause)}`;
  }
  return (error instanceof Error && error.stack) || String(error);
}
