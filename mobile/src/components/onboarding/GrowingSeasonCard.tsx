import { countGrowingDays, type FrostDates } from '@plotling/core/climate/frostDates';
import type { MonthlyNormals } from '@plotling/core/contracts/climate';
import type { UnitSystem } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { FrostDateButton } from './FrostDateButton';
import { SeasonChart } from './SeasonChart';

interface GrowingSeasonCardProps {
  frostDates: FrostDates;
  normals: MonthlyNormals;
  units: UnitSystem;
  onEditFrostDates: () => void;
}

export function GrowingSeasonCard({ onEditFrostDates, ...chartProps }: GrowingSeasonCardProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { frostDates, units } = chartProps;
  return (
    <Card gap="md">
      <Column>
        <Row wrap justify="space-between">
          <Text variant="bodyStrong" role="heading">
            {t('season.title')}
          </Text>
          <Text variant="heading" color="primary">
            {frostDates.lastFrostDate === null
              ? t('season.allYear')
              : t('season.days', { count: countGrowingDays(frostDates) })}
          </Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {t(`season.legend.${units}`)}
        </Text>
      </Column>
      <SeasonChart {...chartProps} />
      <Row align="stretch">
        <FrostDateButton
          label={t('frost.last')}
          monthDay={frostDates.lastFrostDate}
          onPress={onEditFrostDates}
        />
        <FrostDateButton
          label={t('frost.first')}
          monthDay={frostDates.firstFrostDate}
          onPress={onEditFrostDates}
        />
      </Row>
    </Card>
  );
}
