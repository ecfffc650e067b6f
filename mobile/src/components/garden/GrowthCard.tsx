import { getGrowthProgress } from '@plotling/core/care/growthProgress';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Plant } from '@plotling/core/contracts/plants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Progress towards the catalogue's days to maturity, for tiers without harvest predictions. */
export function GrowthCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('garden');
  const { dayNumber, daysToMaturity, fraction, stage } = getGrowthProgress(plant, useToday());
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{t('plant.growth')}</Text>
        <Text variant="labelStrong" color="primary">
          {stage === 'mature' ? t('plant.fullyGrown') : t('plant.growthDay', { dayNumber, daysToMaturity })}
        </Text>
      </Row>
      <ProgressBar accessibilityLabel={t('plant.growth')} progress={fraction} />
      <Text variant="label" color="textMuted">
        {getCrop(plant.cropId).guidance.ripeness}
      </Text>
    </Card>
  );
}
