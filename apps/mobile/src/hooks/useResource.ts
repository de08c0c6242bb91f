import { skipToken } from "@reduxjs/toolkit/query";
import { useCallback } from "react";
import type { Resource, ResourceFailure } from "../offline/cache/resource";
import { resourceApi } from "../store/resourceApi";

export interface ResourceState<Data> {
  /** From the disk until the refresh succeeds. Undefined while loading and after a refusal. */
  data: Data | undefined;
  fetchedAt: string | undefined;
  /** Why the last refresh failed. */
  failure: ResourceFailure | undefined;
  isRefreshing: boolean;
  /** Never rejects. */
  refresh: () => Promise<unknown>;
}

const REFRESH_OPTIONS = {
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
};

/**
 * Shows the stored response at once and refreshes it on mount, on foreground and on reconnect.
 * A null resource loads nothing.
 */
export function useResource<Data>(
  resource: Resource<Data> | null,
): ResourceState<Data> {
  const stored = resourceApi.useReadStoredResponseQuery(resource ?? skipToken);
  const { currentData, error, isFetching, isUninitialized, refetch } =
    resourceApi.useRefreshResourceQuery(resource ?? skipToken, REFRESH_OPTIONS);

  const failure = error && "kind" in error ? error : undefined;
  const response =
    failure?.kind === "refused"
      ? undefined
      : (currentData ?? stored.currentData);
  const refresh = useCallback(
    async () => isUninitialized || refetch(),
    [isUninitialized, refetch],
  );

  // Both queries parsed their data with resource.schema.
  return {
    data: response?.data as Data | undefined,
    fetchedAt: response?.fetchedAt,
    failure,
    isRefreshing: isFetching,
    refresh,
  };
}
