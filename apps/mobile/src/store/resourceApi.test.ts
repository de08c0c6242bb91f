import { z } from "zod";
import { createServices } from "../services";
import { createHttpStub } from "../testing/doubles/httpStub";
import { createTestDevice } from "../testing/renderApp";
import { createStore } from "./createStore";
import { resourceApi } from "./resourceApi";

const RESOURCE = { path: "/resource", schema: z.string() };
const RESPONSE = { status: 200, data: "content", headers: { etag: "v1" } };

/** The resource was loaded once, and the API has refused it since. */
async function arrangeRefusedResource() {
  const http = createHttpStub();
  const services = createServices("", createTestDevice(http.adapter));
  const store = createStore(services);
  const refresh = () =>
    store.dispatch(
      resourceApi.endpoints.refreshResource.initiate(RESOURCE, {
        forceRefetch: true,
      }),
    );

  http.setResponse(RESOURCE.path, RESPONSE);
  await refresh();
  http.setError(RESOURCE.path, 403, "forbidden");
  await refresh();
  return { http, refresh };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it("keeps a refusal when the next refresh finds no network", async () => {
  const { http, refresh } = await arrangeRefusedResource();
  http.isOffline = true;

  const { error } = await refresh();

  expect(error).toEqual({ kind: "refused", code: "forbidden" });
});

it("requests a refused resource without the ETag of its deleted response", async () => {
  const { http, refresh } = await arrangeRefusedResource();
  http.setResponse(RESOURCE.path, RESPONSE);

  await refresh();

  expect(http.requests.at(-1)!.headers["If-None-Match"]).toBeUndefined();
});
