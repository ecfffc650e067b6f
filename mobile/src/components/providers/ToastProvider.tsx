import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast } from '../../hooks/useToast';
import { motion } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { shadows } from '../../theme/shadows';
import { SCREEN_MARGIN, sizes, spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(motion.standardMs)}
          style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <Text variant="label" color="background" fill style={styles.message}>
            {toast.message}
          </Text>
          {toast.onUndo && (
            <Touchable accessibilityLabel={t('undo')} onPress={undoAction} style={styles.undo}>
              <Text variant="labelStrong" color="primaryTint">
                {t('undo')}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  undo: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
