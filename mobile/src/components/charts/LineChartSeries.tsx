import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import type { ChartPoint, ChartSeries, LineChartLayout } from './lineChartLayout';

const STROKE_WIDTH = 2.5;
const MARKER_RADIUS = 4;
const AREA_OPACITY = 0.12;

/** A longer series marks only its selected point. */
const MAXIMUM_MARKER_COUNT = 12;

interface LineChartSeriesProps {
  series: ChartSeries;
  layout: LineChartLayout;
  hasArea: boolean;
  selectedX: number | undefined;
}

export function LineChartSeries({ series, layout, hasArea, selectedX }: LineChartSeriesProps): ReactElement {
  const { colors } = useTheme();
  const { points } = series;
  const color = colors[series.color];
  const getX = ({ x }: ChartPoint): number => layout.scaleX(x);
  const getY = ({ y }: ChartPoint): number => layout.scaleY(y);
  const areaPath = area(getX, layout.bottom, getY).curve(curveMonotoneX)(points);
  const linePath = line(getX, getY).curve(curveMonotoneX)(points);
  const markedPoints = points.filter(({ x }) => points.length <= MAXIMUM_MARKER_COUNT || x === selectedX);

  return (
    <G>
      {hasArea && areaPath !== null && <Path d={areaPath} fill={color} fillOpacity={AREA_OPACITY} />}
      {linePath !== null && (
        <Path d={linePath} fill="none" stroke={color} strokeWidth={STROKE_WIDTH} strokeLinecap="round" />
      )}
      {markedPoints.map((point, index) => (
        <Circle
          key={index}
          cx={getX(point)}
          cy={getY(point)}
          r={MARKER_RADIUS}
          fill={point.x === selectedX ? color : colors.surface}
          stroke={color}
          strokeWidth={STROKE_WIDTH}
        />
      ))}
    </G>
  );
}
