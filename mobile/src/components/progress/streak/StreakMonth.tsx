import { formatWeekday } from '@plotling/core/dates/formatDate';
import { getIsoWeekRange } from '@plotling/core/dates/localDate';
import { getMonthRange, listDates, type YearMonth } from '@plotling/core/progress/calendarPeriods';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStreakDaysQuery } from '../../../api/progress';
import { useSnapshot } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/spacing';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { StreakDayCell } from './StreakDayCell';

const SKELETON_HEIGHTS = [240];

export function StreakMonth({ month }: { month: YearMonth }): ReactElement {
  const today = useToday();
  const lastActiveOn = useSnapshot(({ user }) => user.streakCheckpoint.lastActiveOn);
  const query = useStreakDaysQuery(month);
  if (!query.data) return <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} isCompact />;

  const statusByDate = new Map(query.data.map(({ localDate, status }) => [localDate, status]));
  // The snapshot includes queued writes, and the response does not.
  if (lastActiveOn) statusByDate.set(lastActiveOn, 'active');
  const { startDate, endDate } = getMonthRange(month);
  const firstWeek = getIsoWeekRange(startDate);

  return (
    <Row wrap gap="none" justify="center">
      {listDates(firstWeek).map((date) => (
        <Text
          key={`weekday-${date}`}
          aria-hidden
          variant="captionStrong"
          color="textMuted"
          align="center"
          style={[styles.column, styles.weekday]}
        >
          {formatWeekday(date).charAt(0)}
        </Text>
      ))}
      {listDates({ startDate: firstWeek.startDate, endDate: getIsoWeekRange(endDate).endDate }).map(
        (date) => (
          <View key={date} style={styles.column}>
            {date.startsWith(month) && (
              <StreakDayCell date={date} status={statusByDate.get(date)} isToday={date === today} />
            )}
          </View>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { width: '14.2%' }, weekday: { paddingBottom: spacing.xs } });
