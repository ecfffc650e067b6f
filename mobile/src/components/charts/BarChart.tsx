import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { BarChartBand, COMPARISON_OPACITY } from './BarChartBand';
import { BAR_CHART_HEIGHT, getBarChartLayout, PLOT_LEFT, type Bar } from './barChartLayout';
import { ChartSurface } from './ChartSurface';
import { useAxisLabelProps } from './useAxisLabelProps';

interface BarChartProps {
  /** The start of the text alternative. The description of each bar follows it. */
  accessibilityLabel: string;
  bars: Bar[];
  /** The label of the y axis. */
  unit: string;
  /** The names of the two series, when the bars have a `comparisonValue`. */
  legend?: { name: string; comparisonName: string };
}

/** Fills the available width. A tap shows the description of a bar. */
export function BarChart({ accessibilityLabel, bars, unit, legend }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const labelProps = useAxisLabelProps();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const layout = getBarChartLayout(bars, width);
  const selectedBar = bars[selectedIndex];

  return (
    <Column gap="xs">
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
        {width > 0 && (
          <ChartSurface
            accessibilityLabel={`${accessibilityLabel} ${bars.map(({ description }) => description).join('. ')}`}
            width={width}
            height={BAR_CHART_HEIGHT}
            onTap={({ x }) => setSelectedIndex(Math.floor((x - PLOT_LEFT) / layout.bandWidth))}
          >
            <SvgText {...labelProps} x={0} y={spacing.md}>
              {unit}
            </SvgText>
            {layout.yTicks.map((tick) => (
              <G key={tick}>
                <Line
                  x1={PLOT_LEFT}
                  x2={width}
                  y1={layout.scaleY(tick)}
                  y2={layout.scaleY(tick)}
                  stroke={colors.border}
                  opacity={0.6}
                />
                <SvgText {...labelProps} x={0} y={layout.scaleY(tick) + spacing.xs}>
                  {String(tick)}
                </SvgText>
              </G>
            ))}
            {bars.map((bar, index) => (
              <BarChartBand
                key={index}
                bar={bar}
                index={index}
                layout={layout}
                isSelected={bar === selectedBar}
              />
            ))}
          </ChartSurface>
        )}
      </View>
      {selectedBar && (
        <Text variant="captionStrong" align="center" aria-live="polite">
          {selectedBar.description}
        </Text>
      )}
      {legend && (
        <Row wrap gap="xs" justify="center">
          <View style={[styles.swatch, { backgroundColor: colors.textMuted, opacity: COMPARISON_OPACITY }]} />
          <Text variant="caption" color="textMuted">
            {legend.comparisonName}
          </Text>
          <View style={[styles.swatch, { backgroundColor: colors.terracotta }]} />
          <Text variant="caption" color="textMuted">
            {legend.name}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: BAR_CHART_HEIGHT, overflow: 'hidden' },
  swatch: { width: spacing.sm, height: spacing.sm, marginLeft: spacing.sm, borderRadius: radii.round },
});
