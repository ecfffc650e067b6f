import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetPresentation } from '../../hooks/useSheetPresentation';
import { motion } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { SCREEN_MARGIN, spacing } from '../../theme/spacing';
import { createStyleHook, useTheme } from '../../theme/theme';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen. Open system UI, such as the camera, from here. */
  onHidden?: () => void;
  title: string;
  /** For a sheet that draws its own heading and offers its own way to close. */
  isHeaderHidden?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet. Only the most recently opened sheet is on screen, and the content of the others
 * is unmounted. Render sheets as siblings, and keep their state in the component that renders them.
 */
export function Sheet({
  isOpen,
  onClose,
  onHidden,
  title,
  isHeaderHidden = false,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { isPresented, isVisible, endPresentation } = useSheetPresentation(isOpen);
  // react-native-modal treats a duration of 0 as unset.
  const durationMs = useReducedMotion() ? 1 : motion.sheetMs;

  function handleHidden(): void {
    endPresentation();
    if (!isOpen) onHidden?.();
  }

  if (!isPresented) return null;
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={handleHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      deviceWidth={windowSize.width}
      deviceHeight={windowSize.height}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          {!isHeaderHidden && (
            <Row style={styles.header}>
              <Text variant="heading" role="heading" numberOfLines={3} fill>
                {title}
              </Text>
              <IconButton icon="close" accessibilityLabel={t('close')} onPress={onClose} />
            </Row>
          )}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
}));
