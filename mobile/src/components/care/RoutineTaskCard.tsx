import { MAXIMUM_INTERVAL_DAYS, type CareTaskInput } from '@plotling/core/contracts/care';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { spacing } from '../../theme/spacing';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/SwitchRow';

interface RoutineTaskCardProps {
  type: CareTaskInput['type'];
  title: string;
  subtitle: string;
  /** Undefined while the task is switched off. */
  intervalDays: number | undefined;
  onToggle: (isOn: boolean) => void;
  onIntervalChange: (intervalDays: number) => void;
}

export function RoutineTaskCard({
  type,
  title,
  subtitle,
  intervalDays,
  onToggle,
  onIntervalChange,
}: RoutineTaskCardProps): ReactElement {
  const { t } = useTranslation('care');
  return (
    <ListCard>
      <SwitchRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile {...EVENT_STYLES[type]} />}
        isOn={intervalDays !== undefined}
        onChange={onToggle}
      />
      {intervalDays !== undefined && (
        <View style={styles.interval}>
          <Stepper
            accessibilityLabel={t('routine.intervalLabel', { task: title.toLowerCase() })}
            value={intervalDays}
            valueText={t('interval', { count: intervalDays })}
            valueVariant="bodyStrong"
            minimum={1}
            maximum={MAXIMUM_INTERVAL_DAYS}
            onChange={onIntervalChange}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ interval: { paddingVertical: spacing.sm } });
