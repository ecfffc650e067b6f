import type { Town } from '@plotling/core/contracts/climate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface TownSheetProps {
  isOpen: boolean;
  towns: Town[];
  onSelect: (town: Town) => void;
  onClose: () => void;
}

export function TownSheet({ towns, onSelect, ...sheetProps }: TownSheetProps): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Sheet {...sheetProps} title={t('location.chooseTown')}>
      <ListCard>
        {towns.map((town, index) => (
          <ListRow
            key={index}
            title={town.name}
            subtitle={town.region}
            value={
              town.population > 0
                ? t('location.population', { population: town.population.toLocaleString() })
                : undefined
            }
            onPress={() => onSelect(town)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
