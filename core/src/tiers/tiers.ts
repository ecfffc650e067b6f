export const TIERS = ['free', 'grower', 'cultivator'] as const;
export type Tier = (typeof TIERS)[number];

/** The maximum count of each resource. Plants count while planned or growing. */
export const TIER_LIMITS = {
  beds: { free: 1, grower: 3, cultivator: Infinity },
  plants: { free: 8, grower: 16, cultivator: Infinity },
  dailyQuestions: { free: 3, grower: 10, cultivator: Infinity },
} as const satisfies Record<string, Record<Tier, number>>;

export const MINIMUM_TIER_BY_FEATURE = {
  photoPestId: 'grower',
  droughtAlerts: 'grower',
  harvestPredictions: 'grower',
  growthMonitoring: 'grower',
  frostAlerts: 'cultivator',
  pestAlerts: 'cultivator',
  fertiliserAlerts: 'cultivator',
  anomalyAlerts: 'cultivator',
  seasonSummary: 'cultivator',
  export: 'cultivator',
  prioritySupport: 'cultivator',
} as const satisfies Record<string, Tier>;

export type LimitedResource = keyof typeof TIER_LIMITS;
export type Feature = keyof typeof MINIMUM_TIER_BY_FEATURE;

/** A limit or feature that can block an action. */
export type TierGate = LimitedResource | Feature;

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(MINIMUM_TIER_BY_FEATURE[feature]);
}

/**
 * Returns whether `tier` allows the count of `resource` to change to `nextCount`.
 * A count that does not grow is always allowed, so data above the limit stays editable after a downgrade.
 */
export function checkTierLimit(
  tier: Tier,
  resource: LimitedResource,
  change: { currentCount: number; nextCount: number },
): boolean {
  return change.nextCount <= Math.max(change.currentCount, TIER_LIMITS[resource][tier]);
}
