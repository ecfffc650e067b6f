import { getPlantingWindows, isYearRound } from '@plotling/core/calendar/plantingWindows';
import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { formatDateRange } from '../../../locales/formatDates';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SowKindLabel } from '../SowKindLabel';
import { UnsuitableBanner } from '../UnsuitableBanner';
import { YearBar } from '../YearBar';
import { MonthAxis } from './MonthAxis';

export function CropSchedule({ crop }: { crop: Crop }): ReactElement {
  const { t } = useTranslation('crops');
  const windows = getPlantingWindows(crop, useClimate(), useToday());

  if (windows.length === 0) return <UnsuitableBanner crop={crop} />;
  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {t('schedule.title')}
      </Text>
      <Column gap="xs">
        <YearBar cropId={crop.id} />
        <MonthAxis />
      </Column>
      {windows.map((window) => (
        <Row key={window.kind + window.startDate} wrap gap="none" justify="space-between">
          <SowKindLabel kind={window.kind} text={t(`kinds.${window.kind}`)} />
          <Text variant="labelStrong">
            {isYearRound(window) ? t('window.allYear') : formatDateRange(window)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
