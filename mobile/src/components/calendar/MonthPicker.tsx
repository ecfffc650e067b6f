import { listCalendarMonths } from '@plotling/core/calendar/monthEntries';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { getMonth } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useToday';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface MonthPickerProps {
  /** Months after the current one. */
  monthOffset: number;
  onChange: (monthOffset: number) => void;
}

export function MonthPicker({ monthOffset, onChange }: MonthPickerProps): ReactElement {
  const months = listCalendarMonths(useToday()).map(({ startDate }) => getMonth(startDate));
  return (
    <ChipRow>
      {months.map((month, offset) => (
        <Chip
          key={month}
          label={formatMonth(month, offset === monthOffset ? 'long' : 'short')}
          accessibilityLabel={formatMonth(month)}
          isSelected={offset === monthOffset}
          onPress={() => onChange(offset)}
        />
      ))}
    </ChipRow>
  );
}
