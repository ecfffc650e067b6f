import { z } from 'zod';
import { instantSchema, localDateSchema } from './primitives';

/** A null value is unknown. */
const forecastDaySchema = z.object({
  date: localDateSchema,
  minC: z.number().nullable(),
  maxC: z.number().nullable(),
  rainMm: z.number().nullable(),
  /** WMO weather interpretation code. */
  weatherCode: z.number().nullable(),
});

export const forecastSchema = z.object({
  fetchedAt: instantSchema,
  /** Up to 7 days before today, oldest first. */
  pastDays: z.array(forecastDaySchema),
  /** Up to 10 days, starting today. */
  days: z.array(forecastDaySchema),
});

export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type Forecast = z.infer<typeof forecastSchema>;
