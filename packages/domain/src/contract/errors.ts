/** Present on every API response, so that the app can tell the API from a Wi-Fi login page. */
export const API_MARKER_HEADER = "x-novosel-api";

export const ERROR_CODES = [
  "invalid_request",
  "request_too_large",
  "not_found",
  "too_many_requests",
  "internal_error",
  "service_unavailable",

  "invalid_credentials",
  "invalid_access_token",
  "invalid_refresh_token",
  "forbidden",

  "complex_not_found",
  "unit_not_available",

  "invalid_operation",
  "inspection_not_found",
  "inspection_not_assigned",
  "inspection_completed",
  "item_not_found",
  "remark_not_found",
  "remark_deleted",
  "not_remark_author",
  "too_many_remarks",
  "defect_conflict",
  "newer_edit_exists",

  "unchecked_items",
  "defect_without_remark",
  "photos_pending",
  "invalid_responsible",

  "too_many_photos",
  "photo_not_attached",
  "photo_too_large",
  "invalid_photo",
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

export interface ErrorBody {
  error: { code: ErrorCode; message: string };
}
