import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName, Colors, Tone } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'tinted' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  tone?: Tone;
  /** A compact button is a pill with a smaller label. */
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(
  variant: ButtonVariant,
  tone: Tone,
  colors: Colors,
): { labelColor: ColorName; surface: ViewStyle } {
  switch (variant) {
    case 'filled':
      return { labelColor: 'onPrimary', surface: { backgroundColor: colors[tone] } };
    case 'outlined':
      return {
        labelColor: tone === 'primary' ? 'text' : tone,
        surface: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
      };
    case 'tinted':
      return { labelColor: tone, surface: { backgroundColor: colors[`${tone}Tint`] } };
    case 'text':
      return { labelColor: tone, surface: { paddingHorizontal: spacing.xs } };
  }
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  isCompact = false,
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { labelColor, surface } = getAppearance(variant, tone, colors);
  const iconSize = isCompact ? sizes.iconSmall : sizes.icon;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compact, surface, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} color={labelColor} size={iconSize} />
      )}
      <Text variant={isCompact ? 'labelStrong' : 'bodyStrong'} color={labelColor} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={labelColor} size={iconSize} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.tabBar },
});
