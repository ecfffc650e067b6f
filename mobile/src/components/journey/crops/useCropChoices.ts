import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { Bed, Placement } from '@plotling/core/contracts/beds';
import { applyCropChoices, selectStarterCrops, type CropChoices } from '@plotling/core/journey/cropChoices';
import { checkTierLimit } from '@plotling/core/tiers/tiers';
import { countTierUsage } from '@plotling/core/tiers/upgradeOptions';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { createId } from '../../../device/createId';
import { useDraft } from '../../../hooks/useDraft';
import { useHemisphere } from '../../../hooks/useHemisphere';
import { useServices } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { useUpgradeSheet } from '../../../hooks/useUpgradeSheet';

const NO_CHOICES: CropChoices = { additions: [], removedPlantIds: [] };
const STARTER_CROP_COUNT = 4;

interface CropChoiceEditor {
  /** The bed's layout with the unsaved choices applied. */
  placements: Placement[];
  toggleCrop: (cropId: string) => void;
  addStarterCrops: (rankedCrops: Crop[]) => void;
  clearChoices: () => void;
}

export function useCropChoices(bed: Bed): CropChoiceEditor {
  const { t } = useTranslation('journey');
  const { playHaptic } = useServices();
  const showToast = useToast();
  const showUpgradeSheet = useUpgradeSheet();
  const tier = useSnapshot(({ user }) => user.tier);
  const currentCount = useSnapshot(({ beds }) => countTierUsage(beds).plants);
  const [choices = NO_CHOICES, setChoices] = useDraft<CropChoices>(`journey:crops:${bed.id}`);
  const placements = applyCropChoices(bed, choices, useHemisphere());
  const freeCellCount = bed.widthCells * bed.lengthCells - placements.length;

  function isWithinTierLimit(addedCount: number): boolean {
    const nextCount = currentCount - bed.plants.length + placements.length + addedCount;
    return checkTierLimit(tier, 'plants', { currentCount, nextCount });
  }

  function storeAdditions(cropIds: string[]): void {
    playHaptic('selection');
    const otherAdditions = choices.additions.filter(({ cropId }) => !cropIds.includes(cropId));
    setChoices({
      ...choices,
      additions: [...otherAdditions, ...cropIds.map((cropId) => ({ id: createId(), cropId }))],
    });
  }

  /** Adds as many of `cropIds` as the bed and the tier allow, and says why when that is none. */
  function addCrops(cropIds: string[]): void {
    if (freeCellCount === 0) return showToast({ message: t('crops.bedFull') });
    const fittingIds = cropIds.slice(0, freeCellCount);
    if (!isWithinTierLimit(1))
      return showUpgradeSheet({ gate: 'plants', onUpgraded: () => storeAdditions(fittingIds) });
    storeAdditions(fittingIds.filter((_, index) => isWithinTierLimit(index + 1)));
  }

  function removeCrop(cropId: string): void {
    const savedPlants = bed.plants.filter((plant) => plant.cropId === cropId);
    if (savedPlants.some(({ status }) => status === 'growing'))
      return showToast({ message: t('crops.alreadyGrowing') });
    setChoices({
      additions: choices.additions.filter((addition) => addition.cropId !== cropId),
      removedPlantIds: [...choices.removedPlantIds, ...savedPlants.map(({ id }) => id)],
    });
  }

  return {
    placements,
    toggleCrop: (cropId) =>
      placements.some((placement) => placement.cropId === cropId) ? removeCrop(cropId) : addCrops([cropId]),
    addStarterCrops: (rankedCrops) =>
      addCrops(selectStarterCrops(rankedCrops, STARTER_CROP_COUNT).map(({ id }) => id)),
    clearChoices: () => setChoices(undefined),
  };
}
