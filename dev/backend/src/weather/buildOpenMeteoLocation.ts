import { getZonedDate, getZonedHour, getZonedInstant } from '@plotling/backend/time/timeZones';
import type { ForecastDay } from '@plotling/core/contracts/forecast';
import { HOUR_MS } from '@plotling/core/dates/durations';
import { addLocalDays, type LocalDate } from '@plotling/core/dates/localDate';
import { interpolateTemperature } from './hourlyTemperatures';

interface LocationRequest {
  now: Date;
  timeZone: string;
  pastDayCount: number;
  forecastDayCount: number;
  getDay: (date: LocalDate) => ForecastDay;
}

/** Returns one location of an Open-Meteo response with Unix times. As there, one UTC offset applies to all days. */
export function buildOpenMeteoLocation({
  now,
  timeZone,
  pastDayCount,
  forecastDayCount,
  getDay,
}: LocationRequest): object {
  const today = getZonedDate(now, timeZone);
  const utcOffsetMs = Date.parse(today) - getZonedInstant(today, 0, timeZone).getTime();
  const firstDate = addLocalDays(today, -pastDayCount);
  const dates = Array.from({ length: pastDayCount + forecastDayCount }, (_, index) =>
    addLocalDays(firstDate, index),
  );
  const days = dates.map(getDay);
  const hours = Array.from(
    { length: dates.length * 24 },
    (_, index) => new Date(Date.parse(firstDate) - utcOffsetMs + index * HOUR_MS),
  );

  return {
    utc_offset_seconds: utcOffsetMs / 1000,
    timezone: timeZone,
    hourly: {
      time: hours.map((hour) => hour.getTime() / 1000),
      temperature_2m: hours.map((hour) =>
        interpolateTemperature(
          days,
          dates.indexOf(getZonedDate(hour, timeZone)),
          getZonedHour(hour, timeZone),
        ),
      ),
    },
    daily: {
      time: dates.map((date) => (Date.parse(date) - utcOffsetMs) / 1000),
      temperature_2m_min: days.map(({ minC }) => minC),
      temperature_2m_max: days.map(({ maxC }) => maxC),
      precipitation_sum: days.map(({ rainMm }) => rainMm),
      weather_code: days.map(({ weatherCode }) => weatherCode),
    },
  };
}
