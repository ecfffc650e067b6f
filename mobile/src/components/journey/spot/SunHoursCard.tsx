import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/spacing';
import { Card } from '../../ui/Card';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { SunArc } from './SunArc';

const MAXIMUM_SUN_HOURS = 14;

export function SunHoursCard({
  hours,
  onChange,
}: {
  hours: number;
  onChange: (hours: number) => void;
}): ReactElement {
  const { t } = useTranslation('journey');
  return (
    <Card gap="xs" style={styles.card}>
      <Text variant="bodyStrong">{t('spot.hoursTitle')}</Text>
      <SunArc sunnyFraction={Math.min(hours / MAXIMUM_SUN_HOURS, 1)} />
      <Stepper
        accessibilityLabel={t('spot.hoursLabel')}
        value={hours}
        valueText={t('hours', { count: hours })}
        minimum={0}
        maximum={MAXIMUM_SUN_HOURS}
        onChange={onChange}
      />
      <Text variant="label" color="textMuted" align="center">
        {t('spot.hoursHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
