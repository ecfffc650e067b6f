// SCAFFOLD: the exported signatures stay.
import type { Crop, SowKind } from '../catalogue/cropSchema';
import type { Climate } from '../contracts/climate';
import { getYear, type DateRange, type LocalDate } from '../dates/localDate';

export interface PlantingWindow extends DateRange {
  kind: SowKind;
}

/**
 * Returns the windows that are open on `fromDate` or start within the following year, by start date.
 * The list is empty when the crop does not suit the climate.
 */
export function getPlantingWindows(_crop: Crop, _climate: Climate, fromDate: LocalDate): PlantingWindow[] {
  return [
    { kind: 'sowOutdoors', startDate: `${getYear(fromDate)}-04-20`, endDate: `${getYear(fromDate)}-12-31` },
  ];
}

/** Returns the current or next window in which the crop can go into the bed. */
export function findNextOutdoorWindow(crop: Crop, climate: Climate, today: LocalDate): PlantingWindow | null {
  return getPlantingWindows(crop, climate, today).find(({ kind }) => kind !== 'sowIndoors') ?? null;
}

export function canPlantOutdoors(crop: Crop, climate: Climate, date: LocalDate): boolean {
  const window = findNextOutdoorWindow(crop, climate, date);
  return window !== null && window.startDate <= date;
}
