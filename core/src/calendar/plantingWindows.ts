import type { Crop, SowKind } from '../catalogue/cropSchema';
import type { Climate } from '../contracts/climate';
import { getYear, type DateRange, type LocalDate } from '../dates/localDate';
import { getAnnualWindows, type AnnualWindow } from './annualWindows';
import { getDateOfDay } from './dayRange';

export interface PlantingWindow extends DateRange {
  kind: SowKind;
}

/** Returns the occurrence of `window` that is open on `fromDate`, or else the next one. */
function getNextOccurrence({ kind, startDay, endDay }: AnnualWindow, fromDate: LocalDate): PlantingWindow {
  let year = getYear(fromDate) - 1;
  while (getDateOfDay(endDay, year) < fromDate) year++;
  return { kind, startDate: getDateOfDay(startDay, year), endDate: getDateOfDay(endDay, year) };
}

export function compareStartDates(window: DateRange, otherWindow: DateRange): number {
  if (window.startDate === otherWindow.startDate) return 0;
  return window.startDate < otherWindow.startDate ? -1 : 1;
}

/**
 * Returns each yearly window once, by start date: the occurrence that is open on `fromDate`, or else the next.
 * The list is empty when the crop does not suit the climate.
 */
export function getPlantingWindows(crop: Crop, climate: Climate, fromDate: LocalDate): PlantingWindow[] {
  return getAnnualWindows(crop, climate)
    .map((window) => getNextOccurrence(window, fromDate))
    .sort(compareStartDates);
}

/** Returns the current or next window in which the crop can go into the bed. */
export function findNextOutdoorWindow(crop: Crop, climate: Climate, today: LocalDate): PlantingWindow | null {
  return getPlantingWindows(crop, climate, today).find(({ kind }) => kind !== 'sowIndoors') ?? null;
}

export function canPlantOutdoors(crop: Crop, climate: Climate, date: LocalDate): boolean {
  const window = findNextOutdoorWindow(crop, climate, date);
  return window !== null && window.startDate <= date;
}

export function isYearRound({ startDate, endDate }: DateRange): boolean {
  return startDate.endsWith('-01-01') && endDate.endsWith('-12-31');
}
