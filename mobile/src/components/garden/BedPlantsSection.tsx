import type { Bed } from '@plotling/core/contracts/beds';
import type { Plant } from '@plotling/core/contracts/plants';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlantingSheet } from '../care/PlantingSheet';
import { Section } from '../layout/Section';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { PlantListCard } from './PlantListCard';

export function BedPlantsSection({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const [plantsToPlant, setPlantsToPlant] = useState<Plant[]>([]);
  const plannedPlants = bed.plants.filter(({ status }) => status === 'planned');

  function openPlanner(): void {
    navigation.navigate('BedPlanner', { bedId: bed.id });
  }

  if (bed.plants.length === 0) {
    return (
      <ListCard>
        <ListRow
          title={t('bed.addPlants')}
          subtitle={t('bed.emptyMessage')}
          leading={<IconTile icon="add" />}
          onPress={openPlanner}
        />
      </ListCard>
    );
  }
  return (
    <>
      <Section
        title={t('bed.plants')}
        trailing={<Button label={t('bed.editLayout')} variant="text" isCompact onPress={openPlanner} />}
      >
        {plannedPlants.length > 0 && (
          <Button
            label={t('bed.plantPlanned')}
            icon="leaf"
            variant="tinted"
            onPress={() => setPlantsToPlant(plannedPlants)}
          />
        )}
        <PlantListCard plants={bed.plants} />
      </Section>
      <PlantingSheet plants={plantsToPlant} onClose={() => setPlantsToPlant([])} />
    </>
  );
}
