import type { ApiErrorCode } from "@bascule/domain/schemas/apiError";

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  install_not_found: 404,
  bridge_not_found: 404,
  activity_limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** Thrown by a route; the response is `{ code, message }`. */
export class RequestError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_CODES[code];
  }
}
