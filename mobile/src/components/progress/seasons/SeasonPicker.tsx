import type { Season } from '@plotling/core/contracts/seasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

interface SeasonPickerProps {
  seasons: Season[];
  selectedSeason: Season;
  onSelect: (seasonId: string) => void;
}

/** A chip that opens the list of seasons. */
export function SeasonPicker({ seasons, selectedSeason, onSelect }: SeasonPickerProps): ReactElement {
  const { t } = useTranslation('progress');
  const [isOpen, setIsOpen] = useState(false);

  function selectSeason(seasonId: string): void {
    setIsOpen(false);
    onSelect(seasonId);
  }

  return (
    <View>
      <Chip
        label={selectedSeason.name}
        trailingIcon="chevron-down"
        accessibilityLabel={t('seasonPicker.open', { name: selectedSeason.name })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('seasonPicker.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListCard>
          {seasons.map(({ id, name, status }) => (
            <ListRow
              key={id}
              title={t('seasonTitle', { name })}
              subtitle={t(status === 'active' ? 'seasonPicker.active' : 'seasonPicker.closed')}
              value={id === selectedSeason.id ? t('seasonPicker.selected') : undefined}
              leading={
                status === 'active' ? <IconTile icon="leaf" /> : <IconTile icon="basket" tone="harvest" />
              }
              onPress={() => selectSeason(id)}
            />
          ))}
        </ListCard>
      </Sheet>
    </View>
  );
}
