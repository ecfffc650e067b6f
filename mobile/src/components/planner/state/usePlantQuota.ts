import type { BedPlan } from '@plotling/core/planner/mergeBedPlans';
import { checkTierLimit, TIER_LIMITS } from '@plotling/core/tiers/tiers';
import { countTierUsage } from '@plotling/core/tiers/upgradeOptions';
import { useSnapshot } from '../../../api/snapshot';
import type { BedDraft } from './useBedDraft';

export interface PlantQuota {
  /** Infinity when the tier has no limit. */
  limit: number;
  /** The plants of the draft and of all other beds. */
  usedCount: number;
  isPlanAllowed: (plan: BedPlan) => boolean;
}

export function usePlantQuota(draft: BedDraft): PlantQuota {
  const { tier, currentCount } = useSnapshot(({ user, beds }) => ({
    tier: user.tier,
    currentCount: countTierUsage(beds).plants,
  }));
  const otherBedsCount = currentCount - draft.storedPlan.plants.length;
  return {
    limit: TIER_LIMITS.plants[tier],
    usedCount: otherBedsCount + draft.plan.plants.length,
    isPlanAllowed: ({ plants }) =>
      checkTierLimit(tier, 'plants', { currentCount, nextCount: otherBedsCount + plants.length }),
  };
}
