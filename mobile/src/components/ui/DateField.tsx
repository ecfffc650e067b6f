import type { LocalDate } from '@plotling/core/dates/localDate';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../locales/formatDates';
import { sizes } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Column } from './Column';
import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps {
  label: string;
  value: LocalDate;
  /** Defaults to the date relative to today. */
  valueText?: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({ label, valueText, ...pickerProps }: DateFieldProps): ReactElement {
  const styles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = valueText ?? formatRelativeDate(pickerProps.value, today);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column gap="xs">
      <Text variant="labelStrong">{label}</Text>
      <Touchable
        accessibilityLabel={`${label}, ${dateText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.box, isOpen && styles.focused]}
      >
        <Icon name="calendar-outline" color="textMuted" />
        <Text fill>{dateText}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" size={sizes.iconSmall} />
      </Touchable>
      {isOpen && (
        <DatePicker
          {...pickerProps}
          accessibilityLabel={label}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}
