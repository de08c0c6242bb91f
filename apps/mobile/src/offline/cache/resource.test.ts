import { randomUUID } from "node:crypto";
import { z } from "zod";
import { createHttpClient } from "../../api/httpClient";
import { createHttpStub } from "../../testing/doubles/httpStub";
import { createMemoryKeyValueStorage } from "../../testing/doubles/memoryKeyValueStorage";
import { fetchResource, getResourceKey } from "./resource";
import { ResponseCache } from "./responseCache";

const resource = { path: "/names", schema: z.array(z.string()) };
const previous = {
  data: ["old"],
  etag: "v1",
  fetchedAt: "2020-01-01T00:00:00.000Z",
};

async function createFetcher() {
  const http = createHttpStub();
  const cache = new ResponseCache(createMemoryKeyValueStorage(), randomUUID);
  await cache.write(getResourceKey(resource), previous);
  return {
    http,
    fetchNames: () =>
      fetchResource(
        createHttpClient("", http.adapter),
        cache,
        resource,
        previous,
      ),
    readStored: () => cache.read(getResourceKey(resource), resource.schema),
  };
}

it("stores a new response with its ETag", async () => {
  const { http, fetchNames, readStored } = await createFetcher();
  http.setResponse("/names", {
    status: 200,
    data: ["new"],
    headers: { etag: "v2" },
  });

  await fetchNames();

  expect(await readStored()).toMatchObject({ data: ["new"], etag: "v2" });
});

it("updates fetchedAt on a 304", async () => {
  const { http, fetchNames, readStored } = await createFetcher();
  http.setResponse("/names", { status: 304 });

  await fetchNames();

  expect(await readStored()).toEqual({
    ...previous,
    fetchedAt: expect.not.stringContaining("2020"),
  });
});

it("treats a Wi-Fi login page as no connection", async () => {
  const client = createHttpClient("", async (config) => ({
    status: 200,
    statusText: "",
    data: "<html>",
    headers: {},
    config,
  }));
  const cache = new ResponseCache(createMemoryKeyValueStorage(), randomUUID);

  expect(await fetchResource(client, cache, resource, null)).toEqual({
    error: { kind: "offline" },
  });
});

it("keeps the stored response on a server error", async () => {
  const { http, fetchNames, readStored } = await createFetcher();
  http.setError("/names", 500, "internal_error");

  await fetchNames();

  expect(await readStored()).toEqual(previous);
});

it("removes the stored response when the API says that the resource is gone", async () => {
  const { http, fetchNames, readStored } = await createFetcher();
  http.setError("/names", 404, "complex_not_found");

  await fetchNames();

  expect(await readStored()).toBeNull();
});

it("keeps each user's responses under separate keys", () => {
  expect(getResourceKey({ ...resource, staffId: "a" })).not.toBe(
    getResourceKey({ ...resource, staffId: "b" }),
  );
});
