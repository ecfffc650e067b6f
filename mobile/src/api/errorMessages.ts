import { t } from 'i18next';
import { getFailureCode, type FailureCode } from './apiErrors';

export function getFailureMessage(code: FailureCode): string {
  return t([code, 'unknown'], { ns: 'errors' });
}

/** Returns the cause of `error` in the user's words. */
export function getErrorMessage(error: unknown): string {
  return getFailureMessage(getFailureCode(error));
}
