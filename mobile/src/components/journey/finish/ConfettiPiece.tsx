import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';

const COLOR_NAMES = ['heroAccent', 'terracotta', 'onHeroMuted', 'sun'] as const;

/** Spreads any number of pieces evenly around the centre. */
const GOLDEN_ANGLE_RADIANS = 2.4;
const MAXIMUM_OFFSET = { x: 120, y: 80 };
const MINIMUM_DISTANCE = 0.7;

interface ConfettiPieceProps {
  index: number;
  pieceCount: number;
  /** From 0, at the centre, to 1, at rest. */
  progress: SharedValue<number>;
}

export function ConfettiPiece({ index, pieceCount, progress }: ConfettiPieceProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[COLOR_NAMES[index % COLOR_NAMES.length] ?? 'sun'];
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const distance = MINIMUM_DISTANCE + ((1 - MINIMUM_DISTANCE) * index) / pieceCount;
  const offsetX = Math.cos(angle) * distance * MAXIMUM_OFFSET.x;
  const offsetY = Math.sin(angle) * distance * MAXIMUM_OFFSET.y;

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX * progress.get() },
      { translateY: offsetY * progress.get() },
      { rotate: `${index * progress.get()}rad` },
    ],
  }));
  return (
    <Animated.View style={[index % 3 === 0 ? styles.dot : styles.leaf, { backgroundColor }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
  leaf: {
    position: 'absolute',
    width: spacing.md,
    height: spacing.md,
    borderTopLeftRadius: spacing.md,
    borderBottomRightRadius: spacing.md,
  },
});
