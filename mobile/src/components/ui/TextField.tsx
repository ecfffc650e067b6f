import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/theme';
import { MAXIMUM_FONT_SCALE } from '../../theme/typography';
import { Column } from './Column';
import { useFieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="labelStrong">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <Text variant="label" color="danger" role="alert">
          {errorMessage}
        </Text>
      ) : null}
    </Column>
  );
}
