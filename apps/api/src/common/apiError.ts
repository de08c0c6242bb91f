import type { ErrorBody, ErrorCode } from "@novosel/domain";

/** The codes that are absent here occur only as the result of a sync operation. */
const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_access_token: 401,
  invalid_refresh_token: 401,
  forbidden: 403,
  inspection_not_assigned: 403,
  not_remark_author: 403,
  not_found: 404,
  complex_not_found: 404,
  unit_not_available: 404,
  inspection_not_found: 404,
  remark_not_found: 404,
  inspection_completed: 409,
  remark_deleted: 409,
  photo_not_attached: 409,
  request_too_large: 413,
  photo_too_large: 413,
  invalid_photo: 422,
  too_many_requests: 429,
  internal_error: 500,
  service_unavailable: 503,
} satisfies Partial<Record<ErrorCode, number>>;

export class ApiError extends Error {
  readonly statusCode: number;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: keyof typeof STATUS_BY_CODE,
    message: string,
    options: { statusCode?: number; retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.statusCode = options.statusCode ?? STATUS_BY_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message } };
  }
}
