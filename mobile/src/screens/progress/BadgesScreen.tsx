import { BADGE_TIERS } from '@plotling/core/contracts/badges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadgesQuery } from '../../api/progress';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { BadgeTierSection } from '../../components/progress/badges/BadgeTierSection';
import { QueryFallback } from '../../components/ui/QueryFallback';

const SKELETON_HEIGHTS = [420, 260];

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const query = useBadgesQuery();
  const badges = query.data;
  return (
    <Screen header={<StackHeader title={t('badges.title')} />} onRefresh={query.refetch}>
      {badges ? (
        BADGE_TIERS.map((tier) => (
          <BadgeTierSection key={tier} tier={tier} badges={badges.filter((badge) => badge.tier === tier)} />
        ))
      ) : (
        <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}
