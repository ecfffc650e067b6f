import type { ForecastDay } from '@plotling/core/contracts/forecast';
import { z } from 'zod';

export interface HourlyTemperatures {
  /** The Unix time of the first value, in milliseconds. Values are one hour apart. */
  startMs: number;
  temperaturesC: (number | null)[];
}

export interface LocationForecast {
  days: ForecastDay[];
  hourly: HourlyTemperatures;
}

const valuesSchema = z.array(z.number().nullable());
const unixTimesSchema = z.tuple([z.number()], z.number());

const locationSchema = z.object({
  utc_offset_seconds: z.number(),
  hourly: z.object({ time: unixTimesSchema, temperature_2m: valuesSchema }),
  daily: z.object({
    time: unixTimesSchema,
    temperature_2m_min: valuesSchema,
    temperature_2m_max: valuesSchema,
    precipitation_sum: valuesSchema,
    weather_code: valuesSchema,
  }),
});

type OpenMeteoLocation = z.infer<typeof locationSchema>;

function toLocationForecast({ utc_offset_seconds, daily, hourly }: OpenMeteoLocation): LocationForecast {
  return {
    days: daily.time.map((unixTime, index) => ({
      // The server applies one offset to every day, also across a DST change.
      date: new Date((unixTime + utc_offset_seconds) * 1000).toISOString().slice(0, 10),
      minC: daily.temperature_2m_min[index] ?? null,
      maxC: daily.temperature_2m_max[index] ?? null,
      rainMm: daily.precipitation_sum[index] ?? null,
      weatherCode: daily.weather_code[index] ?? null,
    })),
    hourly: { startMs: hourly.time[0] * 1000, temperaturesC: hourly.temperature_2m },
  };
}

/** `json` holds an object for one location and an array for several. Throws when it is truncated or malformed. */
export function parseOpenMeteoResponse(json: string, locationCount: number): LocationForecast[] {
  const locations: unknown[] = [JSON.parse(json)].flat();
  return z.array(locationSchema).length(locationCount).parse(locations).map(toLocationForecast);
}
