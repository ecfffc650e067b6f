import type { Alert, AlertPlant } from '../contracts/alerts';
import type { CareLogInput } from '../contracts/care';
import { DAY_MS } from '../dates/durations';
import { getInstantDate } from '../dates/localDate';

/** A watering or pest check that is dated longer than this before an alert does not resolve it. */
const MAXIMUM_BACKDATING_MS = 3 * DAY_MS;

type AlertSubject = Pick<Alert, 'details' | 'plants' | 'dueAt'>;
type DatedCare = Pick<CareLogInput, 'type' | 'bedId' | 'plantId' | 'at'>;

function coversAnyPlant({ bedId, plantId }: DatedCare, plants: AlertPlant[]): boolean {
  return plants.some((plant) => (plantId === null ? plant.bedId === bedId : plant.id === plantId));
}

export function isResolvedByCare({ details, plants, dueAt }: AlertSubject, care: DatedCare): boolean {
  const isRecent = Date.parse(dueAt) - Date.parse(care.at) <= MAXIMUM_BACKDATING_MS;
  switch (details.type) {
    case 'drought':
      return care.type === 'water' && isRecent;
    case 'pest':
      return care.type === 'pestCheck' && isRecent && coversAnyPlant(care, plants);
    case 'fertiliser':
      return (
        care.type === 'feed' &&
        getInstantDate(care.at) > details.cycleStartDate &&
        coversAnyPlant(care, plants)
      );
    default:
      return false;
  }
}

export function isResolvedByHarvest(
  { type, targetId }: Pick<Alert, 'type' | 'targetId'>,
  harvest: { plantId: string },
): boolean {
  return type === 'harvest' && targetId === harvest.plantId;
}

/** The alert resolves when no plant remains. */
export function getRemainingPlants({ plants }: Pick<Alert, 'plants'>, endedPlantIds: string[]): AlertPlant[] {
  return plants.filter(({ id }) => !endedPlantIds.includes(id));
}
