import type { ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/typography';
import { LINE_CHART_HEIGHT, type LineChartData, type LineChartLayout } from './lineChartLayout';
import { useAxisLabelProps } from './useAxisLabelProps';

/** The grid lines, the labels of both axes and the threshold. */
export function LineChartAxes({
  data,
  layout,
}: {
  data: LineChartData;
  layout: LineChartLayout;
}): ReactElement {
  const { colors } = useTheme();
  const { left, right, scaleX, scaleY } = layout;
  const labelProps = useAxisLabelProps();

  return (
    <G>
      {layout.yTicks.map((y) => (
        <G key={y}>
          <Line x1={left} x2={right} y1={scaleY(y)} y2={scaleY(y)} stroke={colors.border} />
          <SvgText {...labelProps} x={left - spacing.sm} y={scaleY(y) + spacing.xs} textAnchor="end">
            {data.formatY(y)}
          </SvgText>
        </G>
      ))}
      {layout.xTicks.map((x) => (
        <SvgText {...labelProps} key={x} x={scaleX(x)} y={LINE_CHART_HEIGHT - spacing.xs} textAnchor="middle">
          {data.formatX(x)}
        </SvgText>
      ))}
      {data.threshold && (
        <G>
          <Line
            x1={left}
            x2={right}
            y1={scaleY(data.threshold.y)}
            y2={scaleY(data.threshold.y)}
            stroke={colors.harvest}
            strokeDasharray={[spacing.xs, spacing.xs]}
          />
          <SvgText
            {...labelProps}
            fontFamily={FONT_FAMILIES.strong}
            fill={colors.harvest}
            x={left + spacing.lg}
            y={scaleY(data.threshold.y) - spacing.xs}
          >
            {data.threshold.label}
          </SvgText>
        </G>
      )}
    </G>
  );
}
