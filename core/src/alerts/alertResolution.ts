import type { Alert, AlertPlant } from '../contracts/alerts';
import type { CareLogInput } from '../contracts/care';
import { getInstantDate } from '../dates/localDate';
import type { Group } from './alertGroups';

/** A watering or pest check that is dated longer than this before an alert does not resolve it. */
const MAXIMUM_BACKDATING_MS = 3 * 24 * 3_600_000;

type AlertSubject = Pick<Alert, 'details' | 'plants' | 'dueAt'>;
type Care = Pick<CareLogInput, 'type' | 'bedId' | 'plantId' | 'at'>;

function coversAnyPlant({ bedId, plantId }: Care, plants: AlertPlant[]): boolean {
  return plants.some((plant) => (plantId === null ? plant.bedId === bedId : plant.id === plantId));
}

export function isResolvedByCare({ details, plants, dueAt }: AlertSubject, care: Care): boolean {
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

/** Returns the care that the action on `alerts`, which share one type, logs. */
export function getResolvingCare(alerts: Group<Pick<Alert, 'type' | 'plants'>>): Omit<Care, 'at'>[] {
  const plants = alerts.flatMap((alert) => alert.plants);
  const bedTargets = [...new Set(plants.map(({ bedId }) => bedId))].map((bedId) => ({
    bedId,
    plantId: null,
  }));
  const plantTargets = [...new Map(plants.map(({ id, bedId }) => [id, { bedId, plantId: id }])).values()];
  switch (alerts[0].type) {
    case 'drought':
      return bedTargets.map((target) => ({ ...target, type: 'water' }));
    case 'pest':
      return bedTargets.map((target) => ({ ...target, type: 'pestCheck' }));
    case 'fertiliser':
      return plantTargets.map((target) => ({ ...target, type: 'feed' }));
    case 'anomaly':
      return plantTargets.map((target) => ({ ...target, type: 'pestCheck' }));
    default:
      return [];
  }
}
