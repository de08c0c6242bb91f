import { API_MARKER_HEADER } from "@novosel/domain";
import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

export type RequestConfig = InternalAxiosRequestConfig;

/** For example "POST /sync". */
export function getRoute(config: RequestConfig): string {
  return `${config.method!.toUpperCase()} ${config.url}`;
}

export function createNetworkError() {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

export function createTimeoutError() {
  return new AxiosError("Timeout", AxiosError.ETIMEDOUT);
}

/** A response from a server other than the API: a Wi-Fi login page or a proxy. */
export function buildForeignResponse(
  config: RequestConfig,
  status: number,
): AxiosResponse {
  const data = "<html><body>Sign in to Wi-Fi</body></html>";
  return { status, statusText: "", data, headers: {}, config };
}

export function buildServerErrorResponse(
  config: RequestConfig,
  status: number,
  headers: Record<string, string> = {},
): AxiosResponse {
  const error = { code: "internal_error", message: "Injected fault" };
  return {
    status,
    statusText: "",
    data: JSON.stringify({ error }),
    headers: { [API_MARKER_HEADER]: "1", ...headers },
    config,
  };
}

/** Resolves when the phones have done everything that needs neither the network nor a timer. */
export function waitForIdlePhones(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
