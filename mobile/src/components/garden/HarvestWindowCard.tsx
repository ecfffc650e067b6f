import { getPlantHarvestWindow } from '@plotling/core/care/plantCycle';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Plant } from '@plotling/core/contracts/plants';
import { countDaysBetween } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../api/snapshot';
import { useHemisphere } from '../../hooks/useHemisphere';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../locales/formatDates';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { Card } from '../ui/Card';
import { LockedTeaser } from '../ui/LockedTeaser';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { GrowthCard } from './GrowthCard';
import { HarvestTimeline } from './HarvestTimeline';

/** The predicted dates, or the days to maturity with a teaser. */
export function HarvestWindowCard({ plant }: { plant: Plant }): ReactElement | null {
  const { t } = useTranslation('garden');
  const today = useToday();
  const hasPredictions = useHasFeature('harvestPredictions');
  const harvestWindow = getPlantHarvestWindow(plant, today, useHemisphere());
  if (!harvestWindow) return null;

  if (!hasPredictions) {
    return (
      <>
        <GrowthCard plant={plant} />
        <LockedTeaser
          {...EVENT_STYLES.harvest}
          feature="harvestPredictions"
          title={t('plant.harvestWindow')}
          message={t('plant.harvestTeaser')}
        />
      </>
    );
  }

  const remainingDays = countDaysBetween(today, harvestWindow.startDate);
  const advice =
    today > harvestWindow.endDate ? t('plant.windowPassed') : getCrop(plant.cropId).guidance.ripeness;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{t('plant.harvestWindow')}</Text>
        <Text variant="bodyStrong" color="harvest">
          {formatDateRange(harvestWindow)}
        </Text>
      </Row>
      <HarvestTimeline plantedOn={plant.plantedOn} harvestWindow={harvestWindow} today={today} />
      <Text variant="label" color="textMuted">
        {remainingDays > 0 ? t('plant.daysToGo', { count: remainingDays }) : advice}
      </Text>
    </Card>
  );
}
