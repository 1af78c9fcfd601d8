import { ApiError, ERROR_STATUSES, type ErrorBody } from '@coach/contract';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code } = error as FastifyError;
  if (statusCode === 413) return new ApiError('payload_too_large');
  if (statusCode < 500) return new ApiError('invalid_request', code);
  return new ApiError('internal_error');
}

/** Logs a server-side failure and returns the body that the client may see. */
export function reportError(error: unknown, logger: FastifyBaseLogger): ErrorBody {
  const { code, message } = toApiError(error);
  if (ERROR_STATUSES[code] >= 500) logger.error({ err: error }, code);
  return { error: { code, message } };
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const body = reportError(error, request.log);
  reply.status(ERROR_STATUSES[body.error.code]).send(body);
}
