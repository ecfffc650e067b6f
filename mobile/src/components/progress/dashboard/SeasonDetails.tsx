import type { Season } from '@plotling/core/contracts/seasons';
import { hasCareOrHarvest } from '@plotling/core/progress/seasonTotals';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeasonFiguresQuery } from '../../../api/progress';
import { Section } from '../../layout/Section';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { CropYieldCard } from './CropYieldCard';
import { HealthCard } from './HealthCard';
import { SeasonSummaryCard } from './SeasonSummaryCard';

/** Renders nothing without figures, because `SeasonHighlights` shows the state of that request. */
export function SeasonDetails({ season }: { season: Season }): ReactElement | null {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const figures = useSeasonFiguresQuery(season.id).data;
  if (!figures) return null;

  const harvestedCrops = figures.crops.filter(({ harvestCount }) => harvestCount > 0);
  return (
    <>
      <Section title={t('seasonTitle', { name: season.name })} />
      {!hasCareOrHarvest(figures) && (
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
      )}
      {harvestedCrops.length > 0 && <CropYieldCard crops={harvestedCrops} />}
      <HealthCard figures={figures} />
      <SeasonSummaryCard season={season} />
    </>
  );
}
