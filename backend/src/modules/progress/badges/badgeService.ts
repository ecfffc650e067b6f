import type { Badge } from '@plotling/core/contracts/badges';
import { MINIMUM_TIER_BY_FEATURE } from '@plotling/core/tiers/tiers';
import { formatWeight } from '@plotling/core/units/units';
import type { Dependencies } from '../../../dependencies';
import type { UserRow } from '../../users/userRepository';
import type { UserTransaction } from '../../users/userTransaction';
import { insertCelebration } from '../celebrations/celebrationRepository';
import { BADGES } from './badgeDefinitions';
import { findMetrics, findUserBadges, insertUserBadges } from './badgeRepository';
import type { Metrics } from './metrics';

/** Omits each Secret badge that the user has not earned. */
export async function listBadges(user: UserRow, { database }: Dependencies): Promise<Badge[]> {
  const [metrics, userBadges] = await Promise.all([
    findMetrics(database, user.id),
    findUserBadges(database, user.id),
  ]);
  const badges = BADGES.map(({ metric, feature, rule, ...badge }): Badge => {
    const earnedAt = userBadges.find(({ badgeId }) => badgeId === badge.id)?.earnedAt ?? null;
    return {
      ...badge,
      rule: rule.replace('{weight}', formatWeight(badge.target, user.units)),
      minimumPlan: feature ? MINIMUM_TIER_BY_FEATURE[feature] : 'free',
      unit: metric === 'harvestWeightG' ? 'grams' : 'count',
      progress: earnedAt ? badge.target : (metrics[metric] ?? 0),
      earnedAt,
    };
  });
  return badges.filter(({ tier, earnedAt }) => tier !== 'secret' || earnedAt !== null);
}

/** Grants and celebrates each badge whose target `changedMetrics` reaches. A badge is never taken back. */
export async function awardBadges(
  { database, user, now }: UserTransaction,
  changedMetrics: Metrics,
): Promise<void> {
  const reachedBadges = BADGES.filter(({ metric, target }) => (changedMetrics[metric] ?? 0) >= target);
  const newBadgeIds = await insertUserBadges(
    database,
    user.id,
    reachedBadges.map(({ id }) => id),
    now.toISOString(),
  );
  for (const { id, name } of reachedBadges.filter((badge) => newBadgeIds.includes(badge.id))) {
    await insertCelebration(database, user.id, { id: `badge-${id}`, type: 'badge', badgeId: id, name });
  }
}
