import type { ColorName } from '../../theme/colors';
import type { ReactElement } from 'react';

interface LineChartProps {
  /** The text alternative. */
  accessibilityLabel: string;
  series: { name: string; color: ColorName; points: { x: number; y: number }[] }[];
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** Defaults to the range of the data. */
  yDomain?: [number, number];
  threshold?: { y: number; label: string };
}

// SCAFFOLD: fills the available width.
export function LineChart(_props: LineChartProps): ReactElement | null {
  return null;
}
