import type { DatePickerProps } from '@plotling/mobile/device/deviceServices';
import type { ReactElement } from 'react';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        colorScheme,
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 14,
        background: 'none',
        font: '16px NotoSans_400Regular',
      }}
    />
  );
}
