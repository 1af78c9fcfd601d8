import * as v from 'valibot';

/** Every error code with its HTTP status. Codes are stable; clients choose the words. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  unauthenticated: 401,
  quota_exceeded: 402,
  not_found: 404,
  request_in_progress: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  coach_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = v.object({
  error: v.object({ code: v.picklist(Object.keys(ERROR_STATUSES) as ErrorCode[]), message: v.string() }),
});

export type ErrorBody = v.InferOutput<typeof errorBodySchema>;

export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
