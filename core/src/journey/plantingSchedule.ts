import { findNextOutdoorWindow, getPlantingWindows, type PlantingWindow } from '../calendar/plantingWindows';
import { getCrop } from '../catalogue/crops';
import type { Crop } from '../catalogue/cropSchema';
import type { Climate } from '../contracts/climate';
import type { Plant } from '../contracts/plants';
import { countDaysBetween, type LocalDate } from '../dates/localDate';

export interface PlantingSchedule {
  /** The current or next window in which the crop can go into the bed. */
  outdoorWindow: PlantingWindow;
  /** The current or next indoor sowing that precedes `outdoorWindow`. */
  indoorWindow: PlantingWindow | null;
  canPlantNow: boolean;
}

/** Returns null when the crop has no outdoor window in `climate`. */
export function getPlantingSchedule(crop: Crop, climate: Climate, today: LocalDate): PlantingSchedule | null {
  const outdoorWindow = findNextOutdoorWindow(crop, climate, today);
  if (!outdoorWindow) return null;
  const indoorWindow = getPlantingWindows(crop, climate, today).find(
    ({ kind, startDate }) => kind === 'sowIndoors' && startDate < outdoorWindow.startDate,
  );
  return { outdoorWindow, indoorWindow: indoorWindow ?? null, canPlantNow: outdoorWindow.startDate <= today };
}

/** Returns 0 while an outdoor window is open, and Infinity when the crop has none in `climate`. */
export function countDaysUntilPlanting(cropId: string, climate: Climate, today: LocalDate): number {
  const window = findNextOutdoorWindow(getCrop(cropId), climate, today);
  return window ? Math.max(0, countDaysBetween(today, window.startDate)) : Infinity;
}

export function sortByPlantingDate(plants: readonly Plant[], climate: Climate, today: LocalDate): Plant[] {
  return [...plants].sort(
    (first, second) =>
      countDaysUntilPlanting(first.cropId, climate, today) -
      countDaysUntilPlanting(second.cropId, climate, today),
  );
}
