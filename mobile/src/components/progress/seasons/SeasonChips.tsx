import type { Season } from '@plotling/core/contracts/seasons';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

interface SeasonChipsProps {
  seasons: Season[];
  selectedId: string;
  onSelect: (seasonId: string) => void;
}

export function SeasonChips({ seasons, selectedId, onSelect }: SeasonChipsProps): ReactElement {
  return (
    <ChipRow>
      {seasons.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ChipRow>
  );
}
