import type { AxiosInstance } from "axios";
import type { z } from "zod";
import { ApiError, ConnectionError } from "../../api/errors";
import type { CachedResponse, ResponseCache } from "./responseCache";

/** A GET route whose last response stays available offline. */
export interface Resource<Data = unknown> {
  /** With its query string. */
  path: string;
  schema: z.ZodType<Data>;
  /** Set for a staff route: the request is authenticated and the cache entry is this user's. */
  staffId?: string;
}

export type ResourceFailure =
  | { kind: "offline" }
  | { kind: "server" }
  /** The API's explicit answer that the resource is gone or forbidden. Earlier data is void. */
  | { kind: "refused"; code: string };

const REFUSAL_STATUSES = [403, 404];

export function getResourceKey({ path, staffId }: Resource): string {
  return `${staffId ?? "public"}:${path}`;
}

/** Requests the resource, conditionally when previous has an ETag, and stores the outcome. */
export async function fetchResource<Data>(
  client: AxiosInstance,
  cache: ResponseCache,
  resource: Resource<Data>,
  previous: CachedResponse<Data> | null,
): Promise<{ data: CachedResponse<Data> } | { error: ResourceFailure }> {
  const key = getResourceKey(resource);
  try {
    const headers = previous?.etag ? { "If-None-Match": previous.etag } : {};
    const response = await client.get<unknown>(resource.path, { headers });
    const fetchedAt = new Date().toISOString();

    if (response.status === 304 && previous !== null) {
      void cache.markRevalidated(key, previous.etag, fetchedAt);
      return { data: { ...previous, fetchedAt } };
    }

    const etag =
      typeof response.headers.etag === "string" ? response.headers.etag : null;
    const current = {
      data: resource.schema.parse(response.data),
      etag,
      fetchedAt,
    };
    void cache.write(key, current);
    return { data: current };
  } catch (error) {
    if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
      void cache.remove(key);
      return { error: { kind: "refused", code: error.code } };
    }
    return {
      error: { kind: error instanceof ConnectionError ? "offline" : "server" },
    };
  }
}
