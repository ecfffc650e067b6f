import type { ForecastDay } from '../contracts/forecast';
import type { LocalDate } from '../dates/localDate';
import { EFFECTIVE_RAIN_MM, HOT_DAY_C, isDryDay, isRainyDay } from './thresholds';

const NEAR_DAY_COUNT = 3;
const NO_GROWTH_MAXIMUM_C = 5;
const COLD_NIGHT_C = 5;

interface WeatherAdvice {
  topic: 'wintry' | 'heat' | 'coldNights' | 'soakingRain' | 'dry' | 'showers' | 'settled';
  /** The first day to which the advice applies. */
  date: LocalDate;
}

/** The topics that one of the next 3 days can raise, most important first. */
const NEAR_TOPICS: [WeatherAdvice['topic'], (day: ForecastDay) => boolean][] = [
  ['wintry', ({ maxC }) => maxC !== null && maxC <= NO_GROWTH_MAXIMUM_C],
  ['heat', ({ maxC }) => maxC !== null && maxC >= HOT_DAY_C],
  ['coldNights', ({ minC }) => minC !== null && minC <= COLD_NIGHT_C],
  ['soakingRain', ({ rainMm }) => rainMm !== null && rainMm >= EFFECTIVE_RAIN_MM],
];

/** Returns the one most useful piece of advice for `days`, which start on `today`. */
export function chooseWeatherAdvice(days: ForecastDay[], today: LocalDate): WeatherAdvice {
  for (const [topic, appliesToDay] of NEAR_TOPICS) {
    const day = days.slice(0, NEAR_DAY_COUNT).find(appliesToDay);
    if (day) return { topic, date: day.date };
  }
  const rainyDay = days.find(isRainyDay);
  if (rainyDay) return { topic: 'showers', date: rainyDay.date };
  return { topic: days.every(isDryDay) ? 'dry' : 'settled', date: today };
}
