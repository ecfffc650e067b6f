import {
  checkTierLimit,
  hasFeature,
  MINIMUM_TIER_BY_FEATURE,
  TIER_LIMITS,
  type Feature,
  type LimitedResource,
} from '@plotling/core/tiers/tiers';
import { ApiError } from '../../http/apiError';
import type { UserRow } from '../users/userRepository';

export function assertFeature({ tier }: UserRow, feature: Feature): void {
  if (hasFeature(tier, feature)) return;
  throw new ApiError(
    'tier_feature',
    `${feature} requires tier ${MINIMUM_TIER_BY_FEATURE[feature]}; the user has ${tier}`,
    { gate: feature },
  );
}

export function assertTierLimit(
  { tier }: UserRow,
  resource: LimitedResource,
  change: { currentCount: number; nextCount: number },
): void {
  if (checkTierLimit(tier, resource, change)) return;
  throw new ApiError(
    'tier_limit',
    `Tier ${tier} limits ${resource} to ${TIER_LIMITS[resource][tier]}; the request needs ${change.nextCount}`,
    { gate: resource },
  );
}
