import * as v from 'valibot';
import { CLASS_ERROR_STATUSES } from './classes/errors';

/** Every error code with its HTTP status. Codes are stable; clients choose the words. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  image_invalid: 400,
  unauthenticated: 401,
  account_deleted: 401,
  quota_exceeded: 402,
  plan_required: 402,
  payment_declined: 402,
  forbidden: 403,
  school_mode: 403,
  purchase_not_owned: 403,
  not_found: 404,
  request_in_progress: 409,
  session_ended: 409,
  payment_pending: 409,
  payload_too_large: 413,
  storage_full: 413,
  content_blocked: 422,
  app_outdated: 426,
  rate_limited: 429,
  internal_error: 500,
  coach_busy: 503,
  coach_unavailable: 503,
  mail_unavailable: 503,
  store_unavailable: 503,
  ...CLASS_ERROR_STATUSES,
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

/** The server was not reached, or its answer did not arrive whole. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The same request can succeed later. */
export function isTemporaryError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && ERROR_STATUSES[error.code] >= 500);
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ApiError('not_found');
  return value;
}
