import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast, type Toast } from '../../hooks/useToast';
import { radii } from '../../theme/radii';
import { shadows } from '../../theme/shadows';
import { SCREEN_MARGIN, sizes, spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ToastCard({ message, onUndo }: Toast): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();

  function undoAction(): void {
    showToast(null);
    onUndo?.();
  }

  return (
    <View style={styles.card}>
      <Text variant="label" color="background" fill style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable accessibilityLabel={t('undo')} onPress={undoAction} style={styles.undo}>
          <Text variant="labelStrong" color="primaryTint">
            {t('undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  undo: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
