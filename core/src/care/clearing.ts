import { getCrop } from '../catalogue/crops';
import type { Bed } from '../contracts/beds';
import type { Climate } from '../contracts/climate';
import type { Plant } from '../contracts/plants';
import { countDaysBetween, getLaterDate, getYear, type LocalDate } from '../dates/localDate';
import { findChoreLog } from './chores';
import { getHarvestWindow } from './harvestWindow';
import { getDaysToMaturity } from './plantCycle';
import { createTodoFields, type ClearingTodo } from './todo';

const MAXIMUM_UNPICKED_DAYS = 42;
const REPEAT_DAYS = 28;

/** An annual is probably spent 6 weeks after both its harvest window and its last harvest. */
export function isPlantSpent(plant: Plant, today: LocalDate): boolean {
  if (plant.plantedOn === null || getCrop(plant.cropId).lifecycle === 'perennial') return false;
  const { endDate } = getHarvestWindow(plant.plantedOn, getDaysToMaturity(plant));
  return countDaysBetween(getLaterDate(endDate, plant.lastHarvestOn), today) > MAXIMUM_UNPICKED_DAYS;
}

/** Returns whether a tender plant has stood outside on the climate's first frost date. */
function hasPassedFirstFrost(
  { cropId, plantedOn }: Plant,
  { firstFrostDate }: Climate,
  today: LocalDate,
): boolean {
  if (plantedOn === null || firstFrostDate === null || !getCrop(cropId).frostTender) return false;
  return [getYear(plantedOn), getYear(plantedOn) + 1]
    .map((year) => `${year}-${firstFrostDate}`)
    .some((frostDate) => plantedOn < frostDate && frostDate < today);
}

function wasRecentlyChecked(bed: Bed, today: LocalDate): boolean {
  const log = findChoreLog(bed, 'clearPlants');
  return log !== undefined && countDaysBetween(log.localDate, today) < REPEAT_DAYS;
}

/** Returns at most one item, which asks about every plant that has probably finished. Only the user can end a plant. */
export function getClearingTodos(beds: readonly Bed[], climate: Climate, today: LocalDate): ClearingTodo[] {
  const plants = beds
    .filter((bed) => !wasRecentlyChecked(bed, today))
    .flatMap((bed) => bed.plants)
    .filter((plant) => isPlantSpent(plant, today) || hasPassedFirstFrost(plant, climate, today));
  const firstBed = beds.find(({ id }) => id === plants[0]?.bedId);
  if (!firstBed) return [];
  return [{ ...createTodoFields(firstBed, 'clearing', today, today), kind: 'clearing', plants }];
}
