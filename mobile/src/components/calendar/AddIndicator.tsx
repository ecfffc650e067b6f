import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { createStyleHook, useTheme } from '../../theme/theme';
import { Icon } from '../ui/Icon';

const INDICATOR_SIZE = sizes.touchTarget - spacing.sm;

export type AddStatus = 'available' | 'saving' | 'added';

/** Decorative. The enclosing row is the control. */
export function AddIndicator({ status }: { status: AddStatus }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, status === 'added' && styles.added]}>
      {status === 'available' && <Icon name="add" />}
      {status === 'saving' && <ActivityIndicator color={colors.primary} />}
      {status === 'added' && <Icon name="checkmark" color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  added: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
