import {
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from "@novosel/domain";
import type { AxiosInstance } from "axios";

const SYNC_TIMEOUT_MS = 30_000;

export async function sendOperations(
  client: AxiosInstance,
  request: SyncRequest,
): Promise<SyncResponse> {
  const config = { timeout: SYNC_TIMEOUT_MS };
  const response = await client.post("/sync", request, config);
  return syncResponseSchema.parse(response.data);
}

export async function isApiReachable(client: AxiosInstance): Promise<boolean> {
  return client.get("/health/live").then(
    () => true,
    () => false,
  );
}
