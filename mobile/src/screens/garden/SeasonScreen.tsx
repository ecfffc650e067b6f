import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeasonBedsQuery } from '../../api/seasons';
import { useSnapshot } from '../../api/snapshot';
import { BedList } from '../../components/garden/BedList';
import { SeasonBedCard } from '../../components/garden/SeasonBedCard';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useRouteParams } from '../../navigation/useRouteParams';

const SKELETON_HEIGHTS = [320, 320];

export function SeasonScreen(): ReactElement {
  const { t } = useTranslation('garden');
  const { seasonId } = useRouteParams<'Season'>();
  const name = useSnapshot(({ seasons }) => seasons.find(({ id }) => id === seasonId)?.name);
  const query = useSeasonBedsQuery(seasonId);
  return (
    <Screen isScrollable={false} header={<StackHeader title={name && t('season', { name })} />}>
      <BedList
        beds={query.data}
        CardComponent={SeasonBedCard}
        fallback={
          query.data ? (
            <EmptyState
              illustration="empty-bed"
              title={t('seasons.emptyTitle')}
              message={t('seasons.emptyMessage')}
            />
          ) : (
            <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
          )
        }
      />
    </Screen>
  );
}
