import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import type { Toast } from '../../hooks/useToast';
import { motion } from '../../theme/motion';
import { ToastCard } from '../ui/ToastCard';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

/** Floats near the bottom of the window, or at its top while the keyboard covers the bottom. */
export function ScreenToast({ toast }: { toast: Toast }): ReactElement {
  const insets = useSafeAreaInsets();
  const position = useIsKeyboardOpen() ? { top: insets.top } : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <Animated.View entering={FadeInDown.duration(motion.standardMs)} style={[styles.overlay, position]}>
      <ToastCard {...toast} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
