import type { SeasonFigures } from '@plotling/core/contracts/seasonFigures';
import { getSeasonTotals } from '@plotling/core/progress/seasonTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../../api/snapshot';
import { EVENT_STYLES } from '../../../theme/eventStyles';
import { LockedTeaser } from '../../ui/LockedTeaser';
import { HintRow } from '../HintRow';
import { ChartCard } from './ChartCard';
import { HealthTrendChart } from './HealthTrendChart';

/** Scores from before a downgrade stay visible. */
export function HealthCard({ figures }: { figures: SeasonFigures }): ReactElement {
  const { t } = useTranslation('progress');
  const hasGrowthMonitoring = useHasFeature('growthMonitoring');
  const { meanScore } = getSeasonTotals(figures);

  if (meanScore !== null) {
    return (
      <ChartCard title={t('health.title')} note={t('health.average')} headline={String(meanScore)}>
        <HealthTrendChart healthWeeks={figures.healthWeeks} />
      </ChartCard>
    );
  }
  if (!hasGrowthMonitoring)
    return (
      <LockedTeaser
        feature="growthMonitoring"
        icon="pulse"
        title={t('health.title')}
        message={t('health.teaser')}
      />
    );
  return (
    <ChartCard title={t('health.title')}>
      <HintRow {...EVENT_STYLES.photo} message={t('health.empty')} />
    </ChartCard>
  );
}
