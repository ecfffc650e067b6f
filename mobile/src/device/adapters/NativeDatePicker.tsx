import { parseLocalDate, toLocalDate } from '@plotling/core/dates/localDate';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../deviceServices';

/** An inline calendar on iOS, and a dialog on Android. */
export function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  colorScheme,
  accentColor,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseLocalDate(value)}
      minimumDate={minimumDate ? parseLocalDate(minimumDate) : undefined}
      maximumDate={maximumDate ? parseLocalDate(maximumDate) : undefined}
      accessibilityLabel={accessibilityLabel}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') onClose();
        onChange(toLocalDate(date));
      }}
    />
  );
}
