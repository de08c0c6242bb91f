import type { SerializedError } from "@reduxjs/toolkit";
import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";
import {
  fetchResource,
  getResourceKey,
  type Resource,
  type ResourceFailure,
} from "../offline/cache/resource";
import type { CachedResponse } from "../offline/cache/responseCache";
import type { Services } from "../services";

type StoredResponse = CachedResponse<unknown> | null;

/**
 * Each resource is two queries that run side by side: its response on disk, and its refresh.
 * Responses are frozen at the top level, which spares Immer a walk through thousands of units.
 */
export const resourceApi = createApi({
  reducerPath: "resources",
  baseQuery: fakeBaseQuery<ResourceFailure>(),
  serializeQueryArgs: ({ endpointName, queryArgs }) =>
    `${endpointName}:${getResourceKey(queryArgs as Resource)}`,
  keepUnusedDataFor: 300,
  endpoints: (build) => ({
    readStoredResponse: build.query<StoredResponse, Resource>({
      async queryFn(resource, { extra }) {
        const { responseCache } = extra as Services;
        return {
          data: Object.freeze(
            await responseCache.read(getResourceKey(resource), resource.schema),
          ),
        };
      },
    }),

    refreshResource: build.query<CachedResponse<unknown>, Resource>({
      structuralSharing: false,
      async queryFn(
        resource,
        { extra, dispatch, getState },
      ): Promise<
        { data: CachedResponse<unknown> } | { error: ResourceFailure }
      > {
        const { publicClient, responseCache, staff } = extra as Services;
        const { readStoredResponse, refreshResource } = resourceApi.endpoints;

        const client =
          resource.staffId === undefined
            ? publicClient
            : staff.getClient(resource.staffId);
        const { data, error } = refreshResource.select(resource)(
          getState() as ResourceApiState,
        );
        // RTK Query keeps the last data after an error, so a refusal stands until a request succeeds.
        const refusal = isRefusal(error) ? error : null;
        const readFromDisk = () =>
          dispatch(
            readStoredResponse.initiate(resource, { subscribe: false }),
          ).unwrap();
        const previous = refusal ? null : (data ?? (await readFromDisk()));

        const result = await fetchResource(
          client,
          responseCache,
          resource,
          previous,
        );
        return "data" in result
          ? { data: Object.freeze(result.data) }
          : { error: refusal ?? result.error };
      },
    }),
  }),
});

function isRefusal(
  error: ResourceFailure | SerializedError | undefined,
): error is ResourceFailure {
  return error !== undefined && "kind" in error && error.kind === "refused";
}

type ResourceApiState = Parameters<
  ReturnType<typeof resourceApi.endpoints.readStoredResponse.select>
>[0];
