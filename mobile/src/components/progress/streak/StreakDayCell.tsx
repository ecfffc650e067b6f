import type { StreakDay } from '@plotling/core/contracts/streakDays';
import { formatDate } from '@plotling/core/dates/formatDate';
import { parseLocalDate, type LocalDate } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { STREAK_DAY_STYLES } from './streakDayStyles';

interface StreakDayCellProps {
  date: LocalDate;
  status: StreakDay['status'] | undefined;
  isToday: boolean;
}

export function StreakDayCell({ date, status, isToday }: StreakDayCellProps): ReactElement {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const dayStyle = status && STREAK_DAY_STYLES[status];
  return (
    <Column
      accessible
      role="img"
      aria-label={status ? `${formatDate(date)}, ${t(`streak.statuses.${status}`)}` : formatDate(date)}
      align="center"
      justify="center"
      style={[
        styles.cell,
        dayStyle && { backgroundColor: colors[`${dayStyle.tone}Tint`] },
        isToday && { borderColor: colors.primary },
      ]}
    >
      <Text variant={dayStyle ? 'captionStrong' : 'caption'} color={dayStyle?.tone ?? 'textMuted'}>
        {parseLocalDate(date).getDate()}
      </Text>
      {dayStyle && <Icon name={dayStyle.icon} color={dayStyle.tone} size={spacing.md} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.touchTarget - spacing.xs,
    margin: spacing.xs / 2,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
