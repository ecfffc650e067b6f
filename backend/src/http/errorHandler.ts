import { STATUS_BY_ERROR_CODE, type ErrorBody, type ErrorCode } from '@plotling/core/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './apiError';

const ERROR_CODE_BY_FRAMEWORK_STATUS: Record<number, ErrorCode> = { 413: 'too_large', 429: 'rate_limited' };

function toErrorBody(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError) return error.body;
  const status = error.statusCode ?? 500;
  if (status >= 500) return { code: 'internal_error', message: 'The server could not complete the request' };
  return { code: ERROR_CODE_BY_FRAMEWORK_STATUS[status] ?? 'invalid_request', message: error.message };
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = toErrorBody(error);
  const status = STATUS_BY_ERROR_CODE[body.code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  void reply.code(status).type('application/json').send(body);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
}
