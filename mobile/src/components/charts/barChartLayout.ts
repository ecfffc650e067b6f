import { scaleLinear } from 'd3-scale';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

export const BAR_CHART_HEIGHT = 136;
export const PLOT_LEFT = spacing.xxl;
const PLOT_TOP = spacing.xl + spacing.xs;
const PLOT_BOTTOM = BAR_CHART_HEIGHT - spacing.xl;
const Y_TICK_COUNT = 3;
const MAXIMUM_GROUP_WIDTH = 40;
const GROUP_WIDTH_RATIO = 0.72;
const MINIMUM_LABELLED_BAND_WIDTH = 30;

export interface Bar {
  label: string;
  value: number;
  /** Drawn as a muted bar beside `value`. */
  comparisonValue?: number;
  /** Shown on tap, and read as part of the text alternative. */
  description: string;
}

export interface BarChartLayout {
  /** The width that each entry has on the x axis. */
  bandWidth: number;
  /** The width that an entry's bars fill within its band. */
  groupWidth: number;
  /** False when the bands are too narrow for whole labels and values. */
  hasFullLabels: boolean;
  scaleY: (value: number) => number;
  yTicks: number[];
}

export function getBarChartLayout(bars: Bar[], width: number): BarChartLayout {
  const maximumValue = Math.max(
    1,
    ...bars.flatMap(({ value, comparisonValue = 0 }) => [value, comparisonValue]),
  );
  const tickCount = Math.min(Y_TICK_COUNT, Math.ceil(maximumValue));
  const scaleY = scaleLinear([0, maximumValue], [PLOT_BOTTOM, PLOT_TOP]).nice(tickCount);
  const bandWidth = (width - PLOT_LEFT) / bars.length;
  return {
    bandWidth,
    groupWidth: Math.min(bandWidth * GROUP_WIDTH_RATIO, MAXIMUM_GROUP_WIDTH),
    hasFullLabels: bandWidth >= MINIMUM_LABELLED_BAND_WIDTH,
    scaleY,
    yTicks: scaleY.ticks(tickCount),
  };
}

/** Returns the outline of a bar that stands on the x axis and has rounded top corners. */
export function getBarPath(left: number, top: number, width: number): string {
  const right = left + width;
  const radius = Math.min(radii.small, width / 2, PLOT_BOTTOM - top);
  return `M${left} ${PLOT_BOTTOM}V${top + radius}Q${left} ${top} ${left + radius} ${top}H${right - radius}Q${right} ${top} ${right} ${top + radius}V${PLOT_BOTTOM}Z`;
}
