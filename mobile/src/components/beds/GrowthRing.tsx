import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { DISC_RATIO } from './CropDisc';

const STROKE_RATIO = 0.06;

/** An arc around a `CropDisc`, clockwise from the top. `progress` runs from 0 to 1. */
export function GrowthRing({ progress, cellSize }: { progress: number; cellSize: number }): ReactElement {
  const { colors } = useTheme();
  const centre = cellSize / 2;
  const radius = (cellSize * DISC_RATIO) / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width={cellSize} height={cellSize}>
        <Circle
          cx={centre}
          cy={centre}
          r={radius}
          fill="none"
          stroke={colors.leaf}
          strokeWidth={cellSize * STROKE_RATIO}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
    </View>
  );
}
