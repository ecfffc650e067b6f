import type { AlertPlant } from '../contracts/alerts';
import type { Forecast, ForecastDay } from '../contracts/forecast';
import { countDaysBetween, isDateInRange, type DateRange, type LocalDate } from '../dates/localDate';
import { isDryDay, isRainyDay } from '../weather/thresholds';
import type { AlertCandidate } from './alertCandidate';

const MINIMUM_DRY_DAY_COUNT = 7;
const RECENT_WATERING_DAYS = 3;

/** Returns the first run of 7 or more dry days, or no days. */
function findDrySpell(days: ForecastDay[]): ForecastDay[] {
  let dryDays: ForecastDay[] = [];
  for (const day of days) {
    if (isDryDay(day)) dryDays.push(day);
    else if (dryDays.length >= MINIMUM_DRY_DAY_COUNT) break;
    else dryDays = [];
  }
  return dryDays.length >= MINIMUM_DRY_DAY_COUNT ? dryDays : [];
}

/** The target is the unwatered spell, which the date of the last water log identifies. */
export function findDroughtAlerts(
  { plants, lastWateredOn }: { plants: AlertPlant[]; lastWateredOn: LocalDate | null },
  forecastDays: ForecastDay[],
  today: LocalDate,
): AlertCandidate[] {
  const days = findDrySpell(forecastDays);
  const [firstDay, lastDay] = [days.at(0), days.at(-1)];
  if (!firstDay || !lastDay || plants.length === 0) return [];
  if (lastWateredOn !== null && countDaysBetween(lastWateredOn, today) <= RECENT_WATERING_DAYS) return [];
  return [
    {
      targetId: `unwatered-since-${lastWateredOn ?? 'planting'}`,
      occurrence: today,
      plants,
      details: { type: 'drought', startDate: firstDay.date, endDate: lastDay.date, days },
    },
  ];
}

export function hasRained({ pastDays, days }: Forecast, range: DateRange): boolean {
  return [...pastDays, ...days].some((day) => isRainyDay(day) && isDateInRange(day.date, range));
}
