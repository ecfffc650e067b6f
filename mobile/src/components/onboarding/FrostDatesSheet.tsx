import type { Hemisphere } from '@plotling/core/climate/climate';
import { FROST_FREE, getTypicalFrostDates, type FrostDates } from '@plotling/core/climate/frostDates';
import { formatMonthDay } from '@plotling/core/dates/formatDate';
import { getYear } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

/** Supplies the initial dates when the user switches frost on. */
const MILD_ZONE = '9b';

const FIELDS = [
  { name: 'lastFrostDate', labelKey: 'frost.last' },
  { name: 'firstFrostDate', labelKey: 'frost.first' },
] as const;

interface FrostDatesSheetProps {
  isOpen: boolean;
  estimatedDates: FrostDates;
  customDates: FrostDates | null;
  hemisphere: Hemisphere;
  /** Null returns to `estimatedDates`. */
  onChange: (customDates: FrostDates | null) => void;
  onClose: () => void;
}

export function FrostDatesSheet({
  estimatedDates,
  customDates,
  hemisphere,
  onChange,
  ...sheetProps
}: FrostDatesSheetProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const year = getYear(useToday());
  const dates = customDates ?? estimatedDates;

  function toggleFrost(hasFrost: boolean): void {
    if (hasFrost === (estimatedDates.lastFrostDate !== null)) onChange(null);
    else onChange(hasFrost ? getTypicalFrostDates(MILD_ZONE, hemisphere) : FROST_FREE);
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('frost.title')}
      footer={<Button label={t('common:done')} onPress={sheetProps.onClose} />}
    >
      <Text variant="label" color="textMuted">
        {t('frost.explanation')}
      </Text>
      <SwitchRow
        title={t('frost.hasFrost')}
        leading={<IconTile icon="snow" tone="info" />}
        isOn={dates.lastFrostDate !== null}
        onChange={toggleFrost}
      />
      {FIELDS.map(({ name, labelKey }) =>
        dates[name] === null ? null : (
          <DateField
            key={name}
            label={t(labelKey)}
            value={`${year}-${dates[name]}`}
            valueText={formatMonthDay(dates[name])}
            onChange={(date) => onChange({ ...dates, [name]: date.slice(5) })}
          />
        ),
      )}
      {customDates && (
        <Button
          label={t('frost.useEstimate')}
          icon="refresh"
          variant="text"
          isCompact
          onPress={() => onChange(null)}
        />
      )}
    </Sheet>
  );
}
