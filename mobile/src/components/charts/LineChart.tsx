import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { Column } from '../ui/Column';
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

  function selectNearestX({ nativeEvent }: GestureResponderEvent): void {
    setTappedX(findNearestX(layout, nativeEvent.locationX));
  }

  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectNearestX}
        style={styles.plot}
      >
        {width > 0 && (
          <Svg width={width} height={LINE_CHART_HEIGHT} style={styles.drawing}>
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
          </Svg>
        )}
      </View>
      {(hasSeveralSeries || selectedX !== undefined) && <LineChartLegend data={data} selectedX={selectedX} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // `box-only` makes `locationX` relative to the plot, not to the shape under the finger.
  plot: { height: LINE_CHART_HEIGHT, pointerEvents: 'box-only' },
  drawing: { position: 'absolute' },
});
