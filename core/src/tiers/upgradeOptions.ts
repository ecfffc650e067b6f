import { isLivingPlant } from '../care/plantCycle';
import type { Bed } from '../contracts/beds';
import { hasFeature, TIER_LIMITS, TIERS, type LimitedResource, type Tier, type TierGate } from './tiers';

interface TierUsage {
  beds: number;
  plants: number;
}

export function countTierUsage(beds: Bed[]): TierUsage {
  return { beds: beds.length, plants: beds.flatMap(({ plants }) => plants).filter(isLivingPlant).length };
}

export function isLimitedResource(gate: TierGate): gate is LimitedResource {
  return gate in TIER_LIMITS;
}

export function getHigherTiers(tier: Tier): Tier[] {
  return TIERS.slice(TIERS.indexOf(tier) + 1);
}

/** Returns the tiers above `tier` that lift `gate`, lowest first. After a downgrade, `usage` can exceed the next limit too. */
export function findUnblockingTiers(tier: Tier, gate: TierGate, usage: TierUsage): Tier[] {
  if (!isLimitedResource(gate))
    return getHigherTiers(tier).filter((higherTier) => hasFeature(higherTier, gate));
  const usedCount = gate === 'dailyQuestions' ? TIER_LIMITS.dailyQuestions[tier] : usage[gate];
  return getHigherTiers(tier).filter((higherTier) => TIER_LIMITS[gate][higherTier] > usedCount);
}
