import { DAYS_PER_WEEK } from '@plotling/core/dates/durations';
import {
  addLocalDays,
  countDaysBetween,
  getIsoWeekRange,
  type DateRange,
  type LocalDate,
} from '@plotling/core/dates/localDate';
import { listDates } from '@plotling/core/progress/calendarPeriods';

export const MONTH_LABEL_HEIGHT = 20;

/** The opacity of a cell, from no record to the highest count. */
export const LEVEL_OPACITIES = [0.1, 0.36, 0.64, 1];

const PREFERRED_CELL_PITCH = 17;
const MAXIMUM_WEEK_COUNT = 53;

export interface HeatmapLayout {
  /** From a Monday, in columns of one week. */
  dates: LocalDate[];
  weekCount: number;
  /** The size of a cell and its gap. */
  cellPitch: number;
}

/** Adds earlier weeks until `viewportWidth` is full, and drops the weeks that are over a year before `endDate`. */
export function getHeatmapLayout({ startDate, endDate }: DateRange, viewportWidth: number): HeatmapLayout {
  const visibleWeekCount = Math.max(Math.round(viewportWidth / PREFERRED_CELL_PITCH), 1);
  const lastMonday = getIsoWeekRange(endDate).startDate;
  const rangeWeekCount = Math.ceil(countDaysBetween(startDate, lastMonday) / DAYS_PER_WEEK) + 1;
  const weekCount = Math.max(Math.min(rangeWeekCount, MAXIMUM_WEEK_COUNT), visibleWeekCount);
  return {
    dates: listDates({ startDate: addLocalDays(lastMonday, (1 - weekCount) * DAYS_PER_WEEK), endDate }),
    weekCount,
    cellPitch: viewportWidth / visibleWeekCount,
  };
}

export function findDateAt(
  { dates, cellPitch }: HeatmapLayout,
  point: { x: number; y: number },
): LocalDate | undefined {
  const rowIndex = Math.floor((point.y - MONTH_LABEL_HEIGHT) / cellPitch);
  if (rowIndex < 0 || rowIndex >= DAYS_PER_WEEK) return undefined;
  return dates[Math.floor(point.x / cellPitch) * DAYS_PER_WEEK + rowIndex];
}

export function getCellOpacity(count: number, maximumCount: number): number | undefined {
  return LEVEL_OPACITIES[Math.ceil((count / maximumCount) * (LEVEL_OPACITIES.length - 1))];
}
