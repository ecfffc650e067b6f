import { CROP_FILTERS, type CropFilter } from '@plotling/core/planner/cropOptions';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { usePlanner } from '../state/usePlanner';

export function CropFilterChips({ leading }: { leading?: ReactNode }): ReactElement {
  const { t } = useTranslation('planner');
  const { filters, setFilters } = usePlanner().crops;

  function toggleFilter(filter: CropFilter): void {
    setFilters(filters.includes(filter) ? filters.filter((other) => other !== filter) : [...filters, filter]);
  }

  return (
    <ChipRow>
      {leading}
      {CROP_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => toggleFilter(filter)}
        />
      ))}
    </ChipRow>
  );
}
