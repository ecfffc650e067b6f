import { parseLocalDate, toLocalDate } from '@plotling/core/dates/localDate';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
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
  // On Android, a callback with a new identity resets the open dialog to `value`.
  const handleDismiss = useStableCallback(onClose);
  const handleValueChange = useStableCallback((_event: unknown, date: Date) => {
    if (Platform.OS === 'android') onClose();
    onChange(toLocalDate(date));
  });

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
      onDismiss={handleDismiss}
      onValueChange={handleValueChange}
    />
  );
}
