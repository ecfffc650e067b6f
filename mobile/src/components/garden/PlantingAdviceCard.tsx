import { findNextOutdoorWindow } from '@plotling/core/calendar/plantingWindows';
import { getDaysToMaturity } from '@plotling/core/care/plantCycle';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Plant } from '@plotling/core/contracts/plants';
import { formatDate } from '@plotling/core/dates/formatDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../api/snapshot';
import { useToday } from '../../hooks/useToday';
import { SpotIllustration } from '../illustrations/SpotIllustration';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const ILLUSTRATION_WIDTH = 180;

export function PlantingAdviceCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('garden');
  const today = useToday();
  const crop = getCrop(plant.cropId);
  const plantingWindow = findNextOutdoorWindow(crop, useClimate(), today);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{t('plant.howToPlant')}</Text>
        {plantingWindow && (
          <Text variant="labelStrong" color="primary">
            {plantingWindow.startDate <= today
              ? t('plant.plantingOpen', { date: formatDate(plantingWindow.endDate) })
              : t('plant.plantingFrom', { date: formatDate(plantingWindow.startDate) })}
          </Text>
        )}
      </Row>
      <Column align="center">
        <SpotIllustration name={`technique-${crop.startsFrom}`} width={ILLUSTRATION_WIDTH} />
      </Column>
      <Text variant="label">{crop.guidance.planting}</Text>
      <Text variant="label" color="textMuted">
        {t('plant.maturityAfterPlanting', { count: getDaysToMaturity(plant) })}
      </Text>
    </Card>
  );
}
