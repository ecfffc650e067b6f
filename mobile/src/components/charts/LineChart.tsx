import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { Column } from '../ui/Column';
import { ChartSurface } from './ChartSurface';
import { LineChartAxes } from './LineChartAxes';
import { findNearestX, getLineChartLayout, LINE_CHART_HEIGHT, type LineChartData } from './lineChartLayout';
import { LineChartLegend } from './LineChartLegend';
import { LineChartSeries } from './LineChartSeries';

interface LineChartProps extends LineChartData {
  /** The text alternative. */
  accessibilityLabel: string;
  /** The x value that is selected until the user taps another. */
  initialX?: number;
}

/** Fills the available width. A tap shows the nearest values. Without points it renders nothing. */
export function LineChart({ accessibilityLabel, initialX, ...data }: LineChartProps): ReactElement | null {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [tappedX, setTappedX] = useState(initialX);
  if (data.series.every(({ points }) => points.length === 0)) return null;

  const layout = getLineChartLayout(data, width);
  const selectedX =
    layout.xValues.length === 1 ? layout.xValues[0] : layout.xValues.find((x) => x === tappedX);
  const hasSeveralSeries = data.series.length > 1;

  return (
    <Column gap="sm">
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
        <ChartSurface
          accessibilityLabel={accessibilityLabel}
          width={width}
          height={LINE_CHART_HEIGHT}
          onTap={({ x }) => setTappedX(findNearestX(layout, x))}
        >
          {width > 0 && (
            <>
              <LineChartAxes data={data} layout={layout} />
              {selectedX !== undefined && (
                <Line
                  x1={layout.scaleX(selectedX)}
                  x2={layout.scaleX(selectedX)}
                  y1={layout.top}
                  y2={layout.bottom}
                  stroke={colors.border}
                />
              )}
              {data.series.map((series, index) => (
                <LineChartSeries
                  key={index}
                  series={series}
                  layout={layout}
                  hasArea={!hasSeveralSeries}
                  selectedX={selectedX}
                />
              ))}
            </>
          )}
        </ChartSurface>
      </View>
      {(hasSeveralSeries || selectedX !== undefined) && <LineChartLegend data={data} selectedX={selectedX} />}
    </Column>
  );
}

const styles = StyleSheet.create({ plot: { height: LINE_CHART_HEIGHT, overflow: 'hidden' } });
