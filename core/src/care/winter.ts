import type { Bed } from '../contracts/beds';
import type { CareTask } from '../contracts/care';
import type { Climate } from '../contracts/climate';
import { MONTHS_PER_YEAR } from '../dates/durations';
import { getLaterDate, getMonth, type LocalDate } from '../dates/localDate';
import { addMonths, getMonthRange, getYearMonth } from '../progress/calendarPeriods';

const WINTER_MEAN_TEMPERATURE_C = 7;

/** Winter is each month whose normal mean temperature is too low for growth. */
export function isWinter({ monthlyNormals }: Climate, date: LocalDate): boolean {
  const monthIndex = getMonth(date) - 1;
  const meanC = ((monthlyNormals.minC[monthIndex] ?? 0) + (monthlyNormals.maxC[monthIndex] ?? 0)) / 2;
  return meanC < WINTER_MEAN_TEMPERATURE_C;
}

/** Returns the first day of the current winter or growing period, or null in a climate with only one of them. */
function findPeriodStartDate(climate: Climate, today: LocalDate): LocalDate | null {
  const getFirstDate = (monthOffset: number): LocalDate =>
    getMonthRange(addMonths(getYearMonth(today), monthOffset)).startDate;
  for (let monthOffset = 0; monthOffset > -MONTHS_PER_YEAR; monthOffset--) {
    if (isWinter(climate, getFirstDate(monthOffset - 1)) !== isWinter(climate, today))
      return getFirstDate(monthOffset);
  }
  return null;
}

/**
 * Returns the tasks that are not paused for winter. A task continues if it was created this winter, or
 * its bed was planted this winter. After winter, each task counts as snoozed until winter's end.
 */
export function applyWinterPause(
  careTasks: readonly CareTask[],
  beds: readonly Bed[],
  climate: Climate,
  today: LocalDate,
): readonly CareTask[] {
  const startDate = findPeriodStartDate(climate, today);
  if (startDate === null) return careTasks;
  if (!isWinter(climate, today))
    return careTasks.map((task) => ({ ...task, snoozedUntil: getLaterDate(startDate, task.snoozedUntil) }));

  const winterBedIds = beds
    .filter(({ plants }) => plants.some(({ plantedOn }) => plantedOn !== null && plantedOn >= startDate))
    .map(({ id }) => id);
  return careTasks.filter(({ bedId, createdOn }) => createdOn >= startDate || winterBedIds.includes(bedId));
}
