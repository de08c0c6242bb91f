/** A failure that the administrator can correct. It is printed without a stack trace. */
export class CommandError extends Error {}

/** A cell that cannot be parsed. The caller adds the line, the column and the value. */
export class InvalidValueError extends Error {}
