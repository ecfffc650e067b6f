import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/theme';
import { Column } from '../../ui/Column';

const RAY_COUNT = 12;
const RAY_PATH = 'M0 0L-6 -46Q0 -50 6 -46Z';
const PETAL_PATH = 'M11 -38Q8 -44 13 -48Q16 -42 11 -38Z';
const PETAL_COLORS = ['heroAccent', 'onHeroMuted', 'terracotta'] as const;

/** Rays and petals behind an emblem, on a hero background. */
export function Sunburst({ size, children }: { size: number; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={36} fill={colors.heroAccent} opacity={0.12} />
          {Array.from({ length: RAY_COUNT }, (_, index) => (
            <G key={index} transform={`rotate(${(index * 360) / RAY_COUNT})`}>
              <Path d={RAY_PATH} fill={colors.heroAccent} opacity={0.14} />
              <Path d={PETAL_PATH} fill={colors[PETAL_COLORS[index % PETAL_COLORS.length] ?? 'heroAccent']} />
            </G>
          ))}
        </Svg>
      </View>
      {children}
    </Column>
  );
}
