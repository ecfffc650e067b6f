import type { TierGate } from '../tiers/tiers';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  expired_code: 400,
  future_date: 400,
  invalid_image: 400,
  social_sign_in_failed: 400,
  unauthenticated: 401,
  tier_limit: 403,
  tier_feature: 403,
  not_found: 404,
  unknown_postcode: 404,
  conflict: 409,
  stale_version: 409,
  too_large: 413,
  unusable_photo: 422,
  rate_limited: 429,
  internal_error: 500,
  ai_unavailable: 503,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export interface ErrorBody {
  code: ErrorCode;
  /** Technical English, for developers. The app shows its own text for `code`. */
  message: string;
  /** The limit or feature behind a `tier_limit` or `tier_feature` error. */
  gate?: TierGate;
  /** A stable identifier that narrows `code`. */
  reason?: string;
}
