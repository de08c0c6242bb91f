import { API_MARKER_HEADER } from "@novosel/domain";
import {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  create,
  type CreateAxiosDefaults,
  isAxiosError,
} from "axios";
import { z } from "zod";
import { ApiError, ConnectionError } from "./errors";

export type HttpAdapter = NonNullable<CreateAxiosDefaults["adapter"]>;

const READ_TIMEOUT_MS = 10_000;

const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

/** Requests of the returned client reject with ApiError or ConnectionError. A 304 resolves. */
export function createHttpClient(
  apiBaseUrl: string,
  adapter: HttpAdapter,
): AxiosInstance {
  const client = create({
    baseURL: apiBaseUrl,
    adapter,
    timeout: READ_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });
  client.interceptors.response.use(checkResponse, throwConnectionError);
  return client;
}

function checkResponse(response: AxiosResponse<unknown>): AxiosResponse {
  if (response.headers[API_MARKER_HEADER] === undefined) {
    throw new ConnectionError("foreign_response");
  }
  if (response.status < 400) return response;

  const error = errorBodySchema.safeParse(response.data).data?.error;
  const retryAfterSeconds = Number(response.headers["retry-after"]);
  throw new ApiError(
    response.status,
    error?.code ?? "internal_error",
    error?.message ?? `HTTP status ${response.status}`,
    retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null,
  );
}

function throwConnectionError(cause: unknown): never {
  if (!isAxiosError(cause)) throw cause;
  if (cause.code === AxiosError.ERR_CANCELED)
    throw new ConnectionError("aborted", { cause });
  if (cause.code === AxiosError.ETIMEDOUT)
    throw new ConnectionError("timeout", { cause });
  throw new ConnectionError("network", { cause });
}
