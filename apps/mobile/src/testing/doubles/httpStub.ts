import { API_MARKER_HEADER } from "@novosel/domain";
import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from "axios";

interface StubResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

const NOT_FOUND = {
  status: 404,
  data: { error: { code: "not_found", message: "No such route" } },
};

/** An axios adapter with fixed responses by path. Other paths go to fallbackAdapter, or get a 404. */
export function createHttpStub(fallbackAdapter?: AxiosAdapter) {
  const responseByPath = new Map<string, StubResponse>();

  const stub = {
    isOffline: false,
    requests: [] as InternalAxiosRequestConfig[],

    /** path includes the query string. */
    setBody(path: string, data: unknown) {
      responseByPath.set(path, { status: 200, data });
    },

    setError(path: string, status: number, code: string) {
      responseByPath.set(path, {
        status,
        data: { error: { code, message: code } },
      });
    },

    setResponse(path: string, response: StubResponse) {
      responseByPath.set(path, response);
    },

    adapter: (async (config) => {
      stub.requests.push(config);
      if (stub.isOffline)
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

      const stubResponse = responseByPath.get(config.url!);
      if (stubResponse === undefined && fallbackAdapter)
        return fallbackAdapter(config);

      const { status, data, headers }: StubResponse = stubResponse ?? NOT_FOUND;
      return {
        status,
        statusText: "",
        data,
        config,
        headers: { [API_MARKER_HEADER]: "1", ...headers },
      };
    }) as AxiosAdapter,
  };
  return stub;
}
