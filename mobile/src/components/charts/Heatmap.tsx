import { DAYS_PER_WEEK } from '@plotling/core/dates/durations';
import { formatWeekday } from '@plotling/core/dates/formatDate';
import type { DateRange, LocalDate } from '@plotling/core/dates/localDate';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ChartSurface } from './ChartSurface';
import { HeatmapCells } from './HeatmapCells';
import { findDateAt, getHeatmapLayout, LEVEL_OPACITIES, MONTH_LABEL_HEIGHT } from './heatmapLayout';

interface HeatmapProps {
  /** The text alternative. */
  accessibilityLabel: string;
  range: DateRange;
  countByDate: Map<LocalDate, number>;
  describeDate: (date: LocalDate) => string;
}

/** One cell a day and one column a week. Earlier weeks scroll into view, and a tap describes a day. */
export function Heatmap({
  accessibilityLabel,
  range,
  countByDate,
  describeDate,
}: HeatmapProps): ReactElement {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const layout = getHeatmapLayout(range, viewportWidth);

  return (
    <Column gap="sm">
      <Row gap="xs" align="stretch">
        <Column aria-hidden justify="space-around" style={styles.weekdays}>
          {layout.dates.slice(0, DAYS_PER_WEEK).map((date) => (
            <Text key={date} variant="caption" color="textMuted" align="center" allowFontScaling={false}>
              {formatWeekday(date).charAt(0)}
            </Text>
          ))}
        </Column>
        <ScrollView
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
          onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
          style={styles.viewport}
        >
          {viewportWidth > 0 && (
            <ChartSurface
              accessibilityLabel={accessibilityLabel}
              width={layout.weekCount * layout.cellPitch}
              height={MONTH_LABEL_HEIGHT + DAYS_PER_WEEK * layout.cellPitch}
              onTap={(point) => setSelectedDate(findDateAt(layout, point))}
            >
              <HeatmapCells layout={layout} countByDate={countByDate} selectedDate={selectedDate} />
            </ChartSurface>
          )}
        </ScrollView>
      </Row>
      <Row>
        <Text
          variant={selectedDate ? 'captionStrong' : 'caption'}
          color={selectedDate ? 'text' : 'textMuted'}
          aria-live="polite"
          fill
        >
          {selectedDate ? describeDate(selectedDate) : t('care.tapHint')}
        </Text>
        <Row aria-hidden gap="xs">
          <Text variant="caption" color="textMuted">
            {t('care.less')}
          </Text>
          {LEVEL_OPACITIES.map((opacity) => (
            <View key={opacity} style={[styles.swatch, { opacity, backgroundColor: colors.primary }]} />
          ))}
          <Text variant="caption" color="textMuted">
            {t('care.more')}
          </Text>
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  weekdays: { width: spacing.md, paddingTop: MONTH_LABEL_HEIGHT },
  viewport: { flex: 1 },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
});
