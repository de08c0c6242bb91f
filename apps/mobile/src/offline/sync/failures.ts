import { ApiError, ConnectionError } from "../../api/errors";
import type { LoadState } from "../workspaceState";

/** A 401 reaches callers only when it persists after a refresh that the API accepted. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** True when the API refused the request and would refuse it again. */
export function isPermanentFailure(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(error.status)
  );
}

export function isAccessDenied(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    ["inspection_not_assigned", "inspection_not_found"].includes(error.code)
  );
}

export function getRetryAfterMs(error: unknown): number | null {
  return error instanceof ApiError ? error.retryAfterMs : null;
}

export function getFailedLoadState(error: unknown): LoadState {
  if (isAccessDenied(error)) return "unavailable";
  return error instanceof ConnectionError ? "offline" : "error";
}
