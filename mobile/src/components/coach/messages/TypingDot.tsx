import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../../theme/motion';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';

const REPEAT_FOREVER = -1;

/** Reanimated skips the pulse under reduced motion. */
export function TypingDot({ index }: { index: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue<number>(motion.disabledOpacity);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: motion.sheetMs }), REPEAT_FOREVER, true);
    opacity.set(withDelay(index * motion.fastMs, pulse));
  }, [index, opacity]);

  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round, backgroundColor: colors.primary },
}));
