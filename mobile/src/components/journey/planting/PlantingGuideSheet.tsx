import { getCrop } from '@plotling/core/catalogue/crops';
import type { Plant } from '@plotling/core/contracts/plants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestValue } from '../../../hooks/useLatestValue';
import { PlantingSheet } from '../../care/PlantingSheet';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { PlantingTiming } from './PlantingTiming';
import { TechniqueList } from './TechniqueList';

interface PlantingGuideSheetProps {
  /** Planned plants of one crop. An empty list closes the sheet. */
  plants: Plant[];
  onClose: () => void;
}

/** Repeats the guide of step 4 on planting day, which can be months after that step. */
export function PlantingGuideSheet({ plants, onClose }: PlantingGuideSheetProps): ReactElement | null {
  const { t } = useTranslation('journey');
  const plant = useLatestValue(plants[0] ?? null);
  const [plantsToMark, setPlantsToMark] = useState<Plant[]>([]);

  function openPlantingSheet(): void {
    setPlantsToMark(plants);
    onClose();
  }

  if (!plant) return null;
  const crop = getCrop(plant.cropId);
  return (
    <>
      <Sheet
        isOpen={plants.length > 0}
        onClose={onClose}
        title={t('planting.guideTitle', { crop: crop.pluralName })}
        footer={<Button label={t('planting.markPlanted')} onPress={openPlantingSheet} />}
      >
        <PlantingTiming plant={plant} />
        <TechniqueList crop={crop} />
      </Sheet>
      <PlantingSheet plants={plantsToMark} onClose={() => setPlantsToMark([])} />
    </>
  );
}
