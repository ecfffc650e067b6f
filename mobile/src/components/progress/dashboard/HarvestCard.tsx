import type { SeasonFigures } from '@plotling/core/contracts/seasonFigures';
import type { Season } from '@plotling/core/contracts/seasons';
import { getSeasonTotals } from '@plotling/core/progress/seasonTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeasonFiguresQuery } from '../../../api/progress';
import { useUnits } from '../../../api/snapshot';
import { EVENT_STYLES } from '../../../theme/eventStyles';
import { BarChart } from '../../charts/BarChart';
import { HintRow } from '../HintRow';
import { formatTotalYield } from '../seasons/formatTotalYield';
import { useStartedSeasons } from '../seasons/useStartedSeasons';
import { ChartCard } from './ChartCard';
import { describeWeightChange, getHarvestChart } from './harvestChart';

export function HarvestCard({ season, figures }: { season: Season; figures: SeasonFigures }): ReactElement {
  const { t } = useTranslation('progress');
  const units = useUnits();
  const previousSeason = useStartedSeasons().find(({ startDate }) => startDate < season.startDate);
  const previousFigures = useSeasonFiguresQuery(previousSeason?.id).data;

  if (figures.harvestMonths.length === 0) {
    return (
      <ChartCard title={t('harvest.title')}>
        <HintRow {...EVENT_STYLES.harvest} message={t('harvest.empty')} />
      </ChartCard>
    );
  }
  return (
    <ChartCard
      title={t('harvest.title')}
      note={previousFigures && describeWeightChange(figures, previousFigures)}
      headline={formatTotalYield(getSeasonTotals(figures), units)}
    >
      <BarChart
        accessibilityLabel={t('harvest.chartLabel')}
        {...getHarvestChart(figures, previousFigures, units)}
        legend={
          previousSeason && previousFigures && { name: season.name, comparisonName: previousSeason.name }
        }
      />
    </ChartCard>
  );
}
