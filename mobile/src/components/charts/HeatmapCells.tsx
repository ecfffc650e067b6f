import { DAYS_PER_WEEK } from '@plotling/core/dates/durations';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { getMonth, type LocalDate } from '@plotling/core/dates/localDate';
import { Fragment, type ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { getCellOpacity, MONTH_LABEL_HEIGHT, type HeatmapLayout } from './heatmapLayout';
import { useAxisLabelProps } from './useAxisLabelProps';

const CELL_GAP = 3;

interface HeatmapCellsProps {
  layout: HeatmapLayout;
  countByDate: Map<LocalDate, number>;
  selectedDate: LocalDate | undefined;
}

/** The cells, with a month label above each week in which a month starts. */
export function HeatmapCells({
  layout: { dates, weekCount, cellPitch },
  countByDate,
  selectedDate,
}: HeatmapCellsProps): ReactElement {
  const { colors } = useTheme();
  const labelProps = useAxisLabelProps();
  const maximumCount = Math.max(1, ...countByDate.values());
  const cellSize = cellPitch - CELL_GAP;

  return (
    <G>
      {dates.map((date, index) => {
        const weekIndex = Math.floor(index / DAYS_PER_WEEK);
        const left = weekIndex * cellPitch + CELL_GAP / 2;
        const isLastWeek = weekIndex === weekCount - 1;
        return (
          <Fragment key={date}>
            {date.endsWith('-01') && (
              <SvgText
                {...labelProps}
                x={isLastWeek ? left + cellSize : left}
                y={spacing.md}
                textAnchor={isLastWeek ? 'end' : 'start'}
              >
                {formatMonth(getMonth(date), 'short')}
              </SvgText>
            )}
            <Rect
              x={left}
              y={MONTH_LABEL_HEIGHT + (index % DAYS_PER_WEEK) * cellPitch + CELL_GAP / 2}
              width={cellSize}
              height={cellSize}
              rx={spacing.xs}
              fill={colors.primary}
              fillOpacity={getCellOpacity(countByDate.get(date) ?? 0, maximumCount)}
              stroke={colors.terracotta}
              strokeWidth={date === selectedDate ? CELL_GAP : 0}
            />
          </Fragment>
        );
      })}
    </G>
  );
}
