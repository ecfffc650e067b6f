import { roundToDecimals } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/typography';
import { BAR_CHART_HEIGHT, getBarPath, PLOT_LEFT, type Bar, type BarChartLayout } from './barChartLayout';
import { useAxisLabelProps } from './useAxisLabelProps';

export const COMPARISON_OPACITY = 0.3;
const COMPARISON_WIDTH_RATIO = 0.44;
const BAR_GAP = 2;

interface BarChartBandProps {
  bar: Bar;
  index: number;
  layout: BarChartLayout;
  isSelected: boolean;
}

/** One entry of a bar chart: its bars, its value and its axis label. */
export function BarChartBand({ bar, index, layout, isSelected }: BarChartBandProps): ReactElement {
  const { colors } = useTheme();
  const labelProps = useAxisLabelProps();
  const { bandWidth, groupWidth, hasFullLabels, scaleY } = layout;
  const bandLeft = PLOT_LEFT + index * bandWidth;
  const groupLeft = bandLeft + (bandWidth - groupWidth) / 2;
  const comparisonWidth = bar.comparisonValue === undefined ? 0 : groupWidth * COMPARISON_WIDTH_RATIO;
  const barLeft = groupLeft + comparisonWidth;
  const barWidth = groupWidth - comparisonWidth;

  return (
    <G>
      {isSelected && (
        <Rect
          x={bandLeft}
          y={0}
          width={bandWidth}
          height={BAR_CHART_HEIGHT}
          rx={radii.small}
          fill={colors.terracotta}
          opacity={0.12}
        />
      )}
      {bar.comparisonValue !== undefined && (
        <Path
          d={getBarPath(groupLeft, scaleY(bar.comparisonValue), comparisonWidth - BAR_GAP)}
          fill={colors.textMuted}
          opacity={COMPARISON_OPACITY}
        />
      )}
      <Path d={getBarPath(barLeft, scaleY(bar.value), barWidth)} fill={colors.terracotta} />
      {hasFullLabels && bar.value > 0 && (
        <SvgText
          {...labelProps}
          fontFamily={FONT_FAMILIES.strong}
          x={barLeft + barWidth / 2}
          y={scaleY(bar.value) - spacing.xs}
          textAnchor="middle"
        >
          {String(roundToDecimals(bar.value, 1))}
        </SvgText>
      )}
      <SvgText
        {...labelProps}
        x={bandLeft + bandWidth / 2}
        y={BAR_CHART_HEIGHT - spacing.sm}
        textAnchor="middle"
      >
        {hasFullLabels ? bar.label : bar.label.charAt(0)}
      </SvgText>
    </G>
  );
}
