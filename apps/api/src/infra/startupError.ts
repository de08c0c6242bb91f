/** A failure that the operator can fix. Its message names the remedy, so no stack trace is printed. */
export class StartupError extends Error {}
