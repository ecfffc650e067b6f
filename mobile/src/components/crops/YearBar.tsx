import { getAnnualWindows, splitAtNewYear } from '@plotling/core/calendar/annualWindows';
import { countRangeDays, MEAN_DAYS_PER_MONTH } from '@plotling/core/calendar/dayRange';
import { getCrop } from '@plotling/core/catalogue/crops';
import { getDayOfYear } from '@plotling/core/climate/frostDates';
import { DAYS_PER_YEAR } from '@plotling/core/dates/durations';
import { getMonth } from '@plotling/core/dates/localDate';
import { useMemo, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useClimate } from '../../api/snapshot';
import { useToday } from '../../hooks/useToday';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { createStyleHook, useTheme } from '../../theme/theme';
import { SOW_KIND_STYLES } from './sowKindStyles';

const MARK_WIDTH = 2;
const HIGHLIGHT_OPACITY = 0.14;
const TRACK_GAP = 1;
const STACKED_TRACK_HEIGHT = 6;

function toYearPercentage(dayCount: number): DimensionValue {
  return `${(100 * dayCount) / DAYS_PER_YEAR}%`;
}

interface YearBarProps {
  cropId: string;
  /** From 1 to 12. The current month gets no highlight, as it holds the mark for today. */
  highlightedMonth?: number;
}

/** January to December, with one track per kind of window and a mark for today. Adjacent text gives the dates. */
export function YearBar({ cropId, highlightedMonth }: YearBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const climate = useClimate();
  const today = useToday();
  const dayOfYear = getDayOfYear(today.slice(5));
  const segments = useMemo(
    () => getAnnualWindows(getCrop(cropId), climate).flatMap(splitAtNewYear),
    [cropId, climate],
  );
  const kinds = [...new Set(segments.map(({ kind }) => kind))];

  return (
    <View aria-hidden style={styles.bar}>
      {kinds.length === 0 && <View style={styles.track} />}
      {kinds.map((kind) => (
        <View key={kind} style={[styles.track, kinds.length > 1 && styles.stackedTrack]}>
          {segments
            .filter((segment) => segment.kind === kind)
            .map((segment) => (
              <View
                key={segment.startDay}
                style={[
                  styles.segment,
                  {
                    left: toYearPercentage(segment.startDay - 1),
                    width: toYearPercentage(countRangeDays(segment)),
                    backgroundColor: colors[SOW_KIND_STYLES[kind].color],
                  },
                ]}
              />
            ))}
        </View>
      ))}
      {highlightedMonth !== undefined && highlightedMonth !== getMonth(today) && (
        <View
          style={[styles.highlight, { left: toYearPercentage((highlightedMonth - 1) * MEAN_DAYS_PER_MONTH) }]}
        />
      )}
      <View style={[styles.mark, { left: toYearPercentage(dayOfYear - 1) }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { height: spacing.lg, justifyContent: 'center', gap: TRACK_GAP },
  track: { height: sizes.progressBar, borderRadius: radii.small, backgroundColor: colors.background },
  stackedTrack: { height: STACKED_TRACK_HEIGHT },
  segment: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.small },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: toYearPercentage(MEAN_DAYS_PER_MONTH),
    borderRadius: spacing.xs,
    backgroundColor: colors.text,
    opacity: HIGHLIGHT_OPACITY,
  },
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARK_WIDTH,
    borderRadius: radii.small,
    backgroundColor: colors.text,
  },
}));
