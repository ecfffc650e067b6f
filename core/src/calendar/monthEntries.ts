import type { Crop } from '../catalogue/cropSchema';
import { searchCrops } from '../catalogue/searchCrops';
import type { Climate } from '../contracts/climate';
import { getMonth, getYear, toLocalDate, type DateRange, type LocalDate } from '../dates/localDate';
import { CROPS_BY_FAMILIARITY } from '../journey/recommendCrops';
import { MONTHS_PER_YEAR } from '../dates/durations';
import { compareStartDates, getPlantingWindows, type PlantingWindow } from './plantingWindows';

export interface CalendarEntry {
  crop: Crop;
  windows: PlantingWindow[];
}

export interface MonthEntries {
  /** With the windows that overlap the month. Crops that go outdoors come first. */
  inMonth: CalendarEntry[];
  /** With the next window, soonest first. */
  later: CalendarEntry[];
  unsuitable: CalendarEntry[];
}

/** Returns the calendar month that is `monthOffset` months after `today`. The current month starts on `today`. */
export function getCalendarMonth(today: LocalDate, monthOffset: number): DateRange {
  const year = getYear(today);
  const monthIndex = getMonth(today) - 1 + monthOffset;
  return {
    startDate: monthOffset === 0 ? today : toLocalDate(new Date(year, monthIndex, 1)),
    endDate: toLocalDate(new Date(year, monthIndex + 1, 0)),
  };
}

export function listCalendarMonths(today: LocalDate): DateRange[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, monthOffset) => getCalendarMonth(today, monthOffset));
}

/** Returns the matches of `query`, best first. A blank query returns every crop, the most familiar first. */
export function rankCrops(query: string): readonly Crop[] {
  return query.trim() === '' ? CROPS_BY_FAMILIARITY : searchCrops(query);
}

function isIndoorsOnly({ windows }: CalendarEntry): boolean {
  return windows.every(({ kind }) => kind === 'sowIndoors');
}

export function getMonthEntries(crops: readonly Crop[], climate: Climate, month: DateRange): MonthEntries {
  const inMonth: CalendarEntry[] = [];
  const upcoming: { crop: Crop; nextWindow: PlantingWindow }[] = [];
  const unsuitable: CalendarEntry[] = [];

  for (const crop of crops) {
    const windows = getPlantingWindows(crop, climate, month.startDate);
    const [nextWindow] = windows;
    if (!nextWindow) unsuitable.push({ crop, windows });
    else if (nextWindow.startDate > month.endDate) upcoming.push({ crop, nextWindow });
    else inMonth.push({ crop, windows: windows.filter(({ startDate }) => startDate <= month.endDate) });
  }

  inMonth.sort((first, second) => Number(isIndoorsOnly(first)) - Number(isIndoorsOnly(second)));
  upcoming.sort((first, second) => compareStartDates(first.nextWindow, second.nextWindow));
  return {
    inMonth,
    later: upcoming.map(({ crop, nextWindow }) => ({ crop, windows: [nextWindow] })),
    unsuitable,
  };
}
