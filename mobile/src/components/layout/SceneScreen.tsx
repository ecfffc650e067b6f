import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { radii } from '../../theme/radii';
import { SCREEN_MARGIN, spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { GardenScene } from '../illustrations/GardenScene';
import { FormScrollView } from '../ui/FormScrollView';

interface SceneScreenProps {
  /** The share of the window's height that the scene takes, from 0 to 1. */
  sceneHeightRatio: number;
  /** A control that floats at the top right. */
  cornerControl?: ReactNode;
  children: ReactNode;
}

/** A screen whose content overlaps the garden scene. The scene shrinks while the keyboard is open. */
export function SceneScreen({ sceneHeightRatio, cornerControl, children }: SceneScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sceneHeight = useIsKeyboardOpen() ? insets.top + 2 * radii.sheet : height * sceneHeightRatio;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.canvas}>
      <FormScrollView bounces={false}>
        <GardenScene height={sceneHeight} />
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
      </FormScrollView>
      {cornerControl && (
        <View style={[styles.corner, { top: insets.top + spacing.sm }]}>{cornerControl}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  canvas: { flex: 1, backgroundColor: colors.background },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  corner: { position: 'absolute', right: SCREEN_MARGIN },
}));
