import type { Forecast, ForecastDay } from '../contracts/forecast';
import { addLocalDays, getLaterDate, type LocalDate } from '../dates/localDate';
import { EFFECTIVE_RAIN_MM, HOT_DAY_C } from '../weather/thresholds';

const FROZEN_DAY_MAXIMUM_C = 0;

interface Rainfall {
  date: LocalDate;
  rainMm: number;
}

/** A rain `date` of today or tomorrow is a forecast. */
export type WateringReason = ({ type: 'rain' } & Rainfall) | { type: 'heat' | 'freeze'; maxC: number };

interface WateringInput {
  intervalDays: number;
  /** Null makes watering due today. */
  lastWateredOn: LocalDate | null;
  forecast: Forecast | null;
  today: LocalDate;
}

interface WateringSchedule {
  /** A date before today means that watering is overdue. */
  dueOn: LocalDate;
  /** Null when the weather has no effect. */
  reason: WateringReason | null;
  /** The first day after today with effective rain in the forecast. */
  nextRainOn: LocalDate | null;
}

function findEffectiveRain(days: ForecastDay[]): Rainfall[] {
  return days.flatMap(({ date, rainMm }) =>
    rainMm !== null && rainMm >= EFFECTIVE_RAIN_MM ? [{ date, rainMm }] : [],
  );
}

/**
 * Effective rain up to today restarts the interval, and a hot day halves it. A watering that falls
 * due today waits for rain tomorrow, unless today is hot. Frozen soil postpones it by a day.
 */
export function getWateringSchedule({
  intervalDays,
  lastWateredOn,
  forecast,
  today,
}: WateringInput): WateringSchedule {
  const days = forecast ? [...forecast.pastDays, ...forecast.days] : [];
  const rainfalls = findEffectiveRain(days);
  const lastRain = rainfalls.filter(({ date }) => date <= today).at(-1);
  const nextRain = rainfalls.find(({ date }) => date > today);
  const nextRainOn = nextRain?.date ?? null;
  const maxC = days.find(({ date }) => date === today)?.maxC ?? null;
  const isHot = maxC !== null && maxC >= HOT_DAY_C;

  const lastWetOn = lastRain ? getLaterDate(lastRain.date, lastWateredOn) : lastWateredOn;
  const dueOn = lastWetOn ? addLocalDays(lastWetOn, intervalDays) : today;
  const tomorrow = addLocalDays(today, 1);

  if (isHot && dueOn <= addLocalDays(today, Math.floor(intervalDays / 2))) {
    return { dueOn: dueOn < today ? dueOn : today, reason: { type: 'heat', maxC }, nextRainOn };
  }
  if (dueOn <= today && maxC !== null && maxC <= FROZEN_DAY_MAXIMUM_C) {
    return { dueOn: tomorrow, reason: { type: 'freeze', maxC }, nextRainOn };
  }
  if (dueOn === today && lastWetOn && nextRain?.date === tomorrow) {
    return { dueOn: addLocalDays(tomorrow, intervalDays), reason: { type: 'rain', ...nextRain }, nextRainOn };
  }
  const isPostponedByRain = lastRain !== undefined && lastWetOn !== lastWateredOn && dueOn > today;
  return { dueOn, reason: isPostponedByRain ? { type: 'rain', ...lastRain } : null, nextRainOn };
}
