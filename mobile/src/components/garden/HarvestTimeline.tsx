import {
  addLocalDays,
  countDaysBetween,
  getLaterDate,
  type DateRange,
  type LocalDate,
} from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { radii } from '../../theme/radii';
import { sizes } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';

/** Keeps the window of an old perennial visible. */
const MAXIMUM_SPAN_DAYS = 365;

interface HarvestTimelineProps {
  plantedOn: LocalDate | null;
  harvestWindow: DateRange;
  today: LocalDate;
}

/** A bar from planting to the end of the window, filled up to today. The adjacent text carries its meaning. */
export function HarvestTimeline({ plantedOn, harvestWindow, today }: HarvestTimelineProps): ReactElement {
  const styles = useStyles();
  const firstDate = getLaterDate(addLocalDays(harvestWindow.endDate, -MAXIMUM_SPAN_DAYS), plantedOn);

  function getOffset(date: LocalDate): DimensionValue {
    const fraction = countDaysBetween(firstDate, date) / countDaysBetween(firstDate, harvestWindow.endDate);
    return `${Math.min(Math.max(fraction, 0), 1) * 100}%`;
  }

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.segment, styles.window, { left: getOffset(harvestWindow.startDate) }]} />
      <View style={[styles.segment, styles.elapsed, { width: getOffset(today) }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: sizes.progressBar, borderRadius: radii.round, backgroundColor: colors.primaryTint },
  segment: {
    position: 'absolute',
    height: sizes.progressBar,
    minWidth: sizes.progressBar,
    borderRadius: radii.round,
  },
  window: { right: 0, backgroundColor: colors.terracotta },
  elapsed: { backgroundColor: colors.primary },
}));
