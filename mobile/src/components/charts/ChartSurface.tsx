import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface ChartSurfaceProps {
  /** The text alternative. */
  accessibilityLabel: string;
  width: number;
  height: number;
  onTap: (point: { x: number; y: number }) => void;
  children: ReactNode;
}

/** An SVG drawing that reports where it was tapped. */
export function ChartSurface({
  accessibilityLabel,
  width,
  height,
  onTap,
  children,
}: ChartSurfaceProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY })}
      style={styles.surface}
    >
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

// `box-only` makes the tap's location relative to the surface, not to the shape under the finger.
const styles = StyleSheet.create({ surface: { pointerEvents: 'box-only' } });
