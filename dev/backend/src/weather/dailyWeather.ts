import type { Coordinates } from '@plotling/core/contracts/climate';
import type { ForecastDay } from '@plotling/core/contracts/forecast';
import { countDaysBetween, type LocalDate } from '@plotling/core/dates/localDate';
import { roundToDecimals } from '@plotling/core/units/units';

const DAILY_RANGE_C = 10;
const DAYS_PER_YEAR = 365.25;
const NORTHERN_MIDSUMMER = '1980-07-20';

/** These repeat. The rain cycle has no 7 dry days in a row, so it raises no drought alert. */
const RAIN_CYCLE_MM = [0, 0, 0, 0, 7.5, 2.4, 0, 0, 0, 3.1, 0];
const TEMPERATURE_CYCLE_C = [0, 1.2, 2, 0.6, -1.1, -1.8, -0.7];
const WMO_CODES = { clear: 0, partlyCloudy: 2, rain: 61, snow: 71 };

/** The values of consecutive days. */
export interface DailyValues {
  dailyMinTemperatureC: (number | null)[];
  dailyRainMm: (number | null)[];
}

function chooseWeatherCode(date: LocalDate, minC: number | null, rainMm: number | null): number | null {
  if (rainMm === null) return null;
  if (rainMm >= 1) return minC !== null && minC + DAILY_RANGE_C / 2 < 0 ? WMO_CODES.snow : WMO_CODES.rain;
  return countDaysBetween(NORTHERN_MIDSUMMER, date) % 3 === 0 ? WMO_CODES.partlyCloudy : WMO_CODES.clear;
}

function buildDay(date: LocalDate, minC: number | null, rainMm: number | null): ForecastDay {
  const maxC = minC === null ? null : roundToDecimals(minC + DAILY_RANGE_C, 2);
  return { date, minC, maxC, rainMm, weatherCode: chooseWeatherCode(date, minC, rainMm) };
}

/** Returns plausible weather for the latitude and season. The same arguments give the same result. */
export function getSeasonalDay({ lat }: Coordinates, date: LocalDate): ForecastDay {
  const dayNumber = countDaysBetween(NORTHERN_MIDSUMMER, date);
  const yearlyMeanC = Math.min(23, 34 - 0.6 * Math.abs(lat));
  const seasonalC = 0.24 * lat * Math.cos((2 * Math.PI * dayNumber) / DAYS_PER_YEAR);
  const minC = yearlyMeanC + seasonalC + (TEMPERATURE_CYCLE_C[dayNumber % TEMPERATURE_CYCLE_C.length] ?? 0);
  return buildDay(date, roundToDecimals(minC, 1), RAIN_CYCLE_MM[dayNumber % RAIN_CYCLE_MM.length] ?? 0);
}

/** Days after the last value are unknown. Days before `startDate` repeat the first temperature, with unknown rain. */
export function getScriptedDay(values: DailyValues, startDate: LocalDate, date: LocalDate): ForecastDay {
  const dayIndex = countDaysBetween(startDate, date);
  return buildDay(
    date,
    values.dailyMinTemperatureC[Math.max(dayIndex, 0)] ?? null,
    values.dailyRainMm[dayIndex] ?? null,
  );
}
