/** A failure that the administrator can correct. It is printed without a stack trace. */
export class CommandError extends Error {}

/** A cell that cannot be parsed. The caller adds the line, the column and the value. */
export class InvalidValueError extends Error {}

export function getErrorMessage(error: unknown): string {
  // A failed connection to a host with several addresses has an empty message of its own.
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
