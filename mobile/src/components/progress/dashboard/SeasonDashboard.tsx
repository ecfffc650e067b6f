import type { Season } from '@plotling/core/contracts/seasons';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeasonFiguresQuery } from '../../../api/progress';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryFallback } from '../../ui/QueryFallback';
import { CareActivityCard } from './CareActivityCard';
import { CropYieldCard } from './CropYieldCard';
import { HarvestCard } from './HarvestCard';
import { HealthCard } from './HealthCard';
import { SeasonSummaryCard } from './SeasonSummaryCard';

const SKELETON_HEIGHTS = [220, 220, 220];

export function SeasonDashboard({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const query = useSeasonFiguresQuery(season.id);
  if (!query.data) return <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} isCompact />;

  const figures = query.data;
  const harvestedCrops = figures.crops.filter(({ harvestCount }) => harvestCount > 0);
  const isEmpty = harvestedCrops.length === 0 && figures.careDays.length === 0;
  return (
    <>
      {isEmpty ? (
        <Card>
          <EmptyState
            illustration="no-data"
            title={t('dashboard.emptyTitle')}
            message={t('dashboard.emptyMessage')}
            action={{
              label: t('dashboard.emptyAction'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Garden' }, { pop: true }),
            }}
            isCompact
          />
        </Card>
      ) : (
        <>
          <HarvestCard season={season} figures={figures} />
          {harvestedCrops.length > 0 && <CropYieldCard crops={harvestedCrops} />}
          <CareActivityCard season={season} figures={figures} />
        </>
      )}
      <HealthCard figures={figures} />
      <SeasonSummaryCard season={season} />
    </>
  );
}
