import type { ErrorCode } from "@novosel/domain";
import type { LocalErrorCode } from "../../offline/errors";

export const errors = {
  unknown: "The server refused this request. Try again, or update the app.",
  invalid_request:
    "The server could not accept this request. Try again, or update the app.",
  request_too_large: "This is too large to send.",
  not_found: "This no longer exists.",
  too_many_requests: "Too many attempts. Wait a few minutes and try again.",
  internal_error: "The server is having trouble. Try again in a moment.",
  service_unavailable: "The server is unavailable. Try again in a moment.",
  invalid_credentials: "Wrong email or password.",
  invalid_access_token: "Your session has expired. Sign in again.",
  invalid_refresh_token: "Your session has expired. Sign in again.",
  forbidden: "Your account has no access to this.",
  complex_not_found: "This complex is no longer in the catalogue.",
  unit_not_available: "This unit is no longer available.",
  invalid_operation: "The server could not accept this change.",
  inspection_not_found: "This inspection no longer exists.",
  inspection_not_assigned:
    "This unit was reassigned to another inspector. Ask the back office to return it, then retry.",
  inspection_completed:
    "This inspection was already completed, so it can no longer be changed.",
  item_not_found: "This item is not in the inspection's checklist.",
  remark_not_found: "The server does not have this remark.",
  remark_deleted: "This remark was deleted on another device.",
  not_remark_author: "Only its author can change this remark.",
  too_many_remarks: "An inspection can hold at most 500 remarks.",
  defect_conflict:
    "This item was marked as a defect on another device, so it stays a defect.",
  newer_edit_exists:
    "This remark was edited later on another device, so that text was kept.",
  unchecked_items: "Some items are not checked yet.",
  defect_without_remark: "A defect has no remark.",
  photos_pending: "Photos still uploading",
  invalid_responsible:
    "The responsible person is no longer on the team. Choose someone else.",
  too_many_photos: "A remark can hold at most 10 photos.",
  photo_not_attached: "This photo is no longer attached to its remark.",
  photo_too_large: "This photo is too large to send.",
  invalid_photo: "The server could not read this photo.",
  photo_file_missing:
    "This photo's file is no longer on the phone. Remove it and take it again.",
  upload_failed: "This photo could not be sent after five attempts.",
  recovered_change:
    "This change was recovered from the phone's storage. Retry to send it.",
} as const satisfies Record<ErrorCode | LocalErrorCode | "unknown", string>;
