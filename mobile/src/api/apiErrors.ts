import type { ErrorBody, ErrorCode } from '@plotling/core/contracts/errors';
import { AxiosError, isAxiosError } from 'axios';

/** An API error code, or a failure without an API response. */
export type FailureCode = ErrorCode | 'network' | 'timeout' | 'unknown';

/** 401 is included because the request can succeed after the user signs in again. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function getFailureCode(error: unknown): FailureCode {
  if (!isAxiosError(error)) return 'unknown';
  if (error.response) return getErrorBody(error)?.code ?? 'internal_error';
  return error.code === AxiosError.ECONNABORTED ? 'timeout' : 'network';
}

export function isTransientError(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  const status = error.response?.status;
  return status === undefined || status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status);
}
