import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** SQLSTATE classes: connection, transaction rollback, resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const NETWORK_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** The driver gives these errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

/** Drizzle's wrapper lists the query's parameters, which must reach neither a log nor a response. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** True when the same request can be expected to succeed later. */
export function isTransientError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? "");
  }
  return (
    cause instanceof Error &&
    (NETWORK_ERROR_CODE_PATTERN.test(getErrorCode(cause) ?? "") ||
      DRIVER_MESSAGE_PATTERN.test(cause.message))
  );
}

export function getErrorCode(error: Error): string | undefined {
  return "code" in error ? String(error.code) : undefined;
}
