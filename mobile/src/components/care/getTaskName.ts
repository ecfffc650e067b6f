import { getCrop } from '@plotling/core/catalogue/crops';
import type { Bed } from '@plotling/core/contracts/beds';
import type { CareTaskInput } from '@plotling/core/contracts/care';
import { t } from 'i18next';

/** Returns "Feeding" for a whole-bed task and "Feeding: Tomato" for a plant's task. */
export function getTaskName({ type, plantId }: Pick<CareTaskInput, 'type' | 'plantId'>, bed: Bed): string {
  const task = t(`routine.names.${type}`, { ns: 'care' });
  const plant = bed.plants.find(({ id }) => id === plantId);
  return plant ? t('routine.plantTask', { ns: 'care', task, crop: getCrop(plant.cropId).name }) : task;
}
