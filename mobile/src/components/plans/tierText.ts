import { TIER_LIMITS, type Tier, type TierGate } from '@plotling/core/tiers/tiers';
import { isLimitedResource } from '@plotling/core/tiers/upgradeOptions';
import { t } from 'i18next';

export function getTierName(tier: Tier): string {
  return t(`tiers.${tier}`);
}

export function getTierSummary(tier: Tier): string {
  const { beds, plants, dailyQuestions } = TIER_LIMITS;
  return t(`tierSummaries.${tier}`, {
    ns: 'plans',
    beds: beds[tier],
    plants: plants[tier],
    dailyQuestions: dailyQuestions[tier],
  });
}

/** Explains `gate` to a user whose `tier` it blocks. */
export function getGateMessage(gate: TierGate, tier: Tier): string {
  return isLimitedResource(gate)
    ? t(`limitMessages.${gate}`, { ns: 'plans', tier: getTierName(tier), count: TIER_LIMITS[gate][tier] })
    : t(`featureMessages.${gate}`, { ns: 'plans' });
}
