import { API_MARKER_HEADER } from "@novosel/domain";
import axios, {
  type AxiosInstance,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from "axios";
import { createHttpClient, type HttpAdapter } from "../api/httpClient";
import type { Credentials } from "./credentials";

interface AuthenticatedClientOptions {
  apiBaseUrl: string;
  httpAdapter: HttpAdapter;
  credentials: Credentials;
  /** Aborts every request when the session ends. It replaces a request's own signal. */
  signal: AbortSignal;
}

/** Returns a client bound to one session. After a 401 it refreshes the token and resends once. */
export function createAuthenticatedClient({
  apiBaseUrl,
  httpAdapter,
  credentials,
  signal,
}: AuthenticatedClientOptions): AxiosInstance {
  // eslint-disable-next-line import/no-named-as-default-member -- axios has no typed named export for it
  const sendRequest = axios.getAdapter(httpAdapter);

  async function sendWithToken(
    config: InternalAxiosRequestConfig,
    accessToken: string,
  ): Promise<AxiosResponse> {
    if (signal.aborted) throw new CanceledError();
    const Authorization = `Bearer ${accessToken}`;
    const headers = config.headers.concat({ Authorization });
    const response = await sendRequest({ ...config, headers, signal });
    if (signal.aborted) throw new CanceledError();
    return response;
  }

  return createHttpClient(apiBaseUrl, async (config) => {
    const accessToken = await credentials.getAccessToken();
    const response = await sendWithToken(config, accessToken);
    if (!isTokenRefused(response)) return response;
    const newAccessToken = await credentials.replaceAccessToken(accessToken);
    return sendWithToken(config, newAccessToken);
  });
}

function isTokenRefused({ status, headers }: AxiosResponse): boolean {
  return status === 401 && headers[API_MARKER_HEADER] !== undefined;
}
