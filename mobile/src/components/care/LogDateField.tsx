import type { LocalDate } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useToday } from '../../hooks/useToday';
import { DateField } from '../ui/DateField';

/** The API accepts no earlier date. */
const EARLIEST_DATE = '1990-01-01';

interface LogDateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  minimumDate?: LocalDate | null;
}

/** A date up to today. The value null means today, so an untouched field stays correct after midnight. */
export function LogDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  minimumDate,
}: LogDateFieldProps<Values, Output>): ReactElement {
  const today = useToday();
  const earliestDate = minimumDate ?? EARLIEST_DATE;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <DateField
          label={label}
          value={field.value ?? today}
          minimumDate={earliestDate < today ? earliestDate : today}
          maximumDate={today}
          onChange={field.onChange}
        />
      )}
    />
  );
}
