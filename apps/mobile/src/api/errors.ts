/** The API itself answered with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** From the Retry-After header; null when the response has none. */
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

/** No answer from the API: no network, a timeout, an abort, or a response from another server. */
export class ConnectionError extends Error {
  constructor(
    readonly reason: "network" | "timeout" | "aborted" | "foreign_response",
    options?: ErrorOptions,
  ) {
    super(`The API is unreachable: ${reason}`, options);
    this.name = "ConnectionError";
  }
}
