import { STATUS_BY_ERROR_CODE, type ErrorBody, type ErrorCode } from '@plotling/core/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/databaseErrors';
import { ApiError } from './apiError';

const ERROR_CODE_BY_FRAMEWORK_STATUS: Record<number, ErrorCode> = { 413: 'too_large', 429: 'rate_limited' };

/** A message can quote the request, or list a problem for each item of an array. */
export const MAXIMUM_MESSAGE_LENGTH = 500;

function toErrorBody(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError) return error.body;
  if (isDatabaseUnavailable(error))
    return { code: 'service_unavailable', message: 'The database is unavailable' };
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
  const message = body.message.slice(0, MAXIMUM_MESSAGE_LENGTH);
  void reply
    .code(status)
    .type('application/json')
    .send({ ...body, message });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
}
