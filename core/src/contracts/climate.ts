import { z } from 'zod';
import { createTextSchema } from './primitives';

export const MAXIMUM_LOCATION_QUERY_LENGTH = 100;

const LEAP_YEAR = 2000;
const isoDateSchema = z.iso.date();

export const zoneSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^([1-9]|1[0-3])[ab]$/, 'must be a zone from 1a to 13b');
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const monthDaySchema = z
  .string()
  .refine(
    (monthDay) => isoDateSchema.safeParse(`${LEAP_YEAR}-${monthDay}`).success,
    'must be a date as MM-DD',
  );

/** Mean daily minimum and maximum air temperature of each month, January first. */
export const monthlyNormalsSchema = z.object({
  minC: z.array(z.number()).length(12),
  maxC: z.array(z.number()).length(12),
});

export const climateSchema = z.object({
  zone: zoneSchema,
  lat: latSchema,
  lon: lonSchema,
  timeZone: z.string(),
  /** Both frost dates are null in a frost-free climate. */
  lastFrostDate: monthDaySchema.nullable(),
  firstFrostDate: monthDaySchema.nullable(),
  monthlyNormals: monthlyNormalsSchema,
});

export const climateEstimateSchema = climateSchema.extend({
  /** Empty far from any town. */
  placeName: z.string(),
  /** True far from any weather station. The app then asks the user to confirm the estimate. */
  isRough: z.boolean(),
});

const locationQuerySchema = createTextSchema(MAXIMUM_LOCATION_QUERY_LENGTH);
const numericTextSchema = z.string().trim().min(1).transform(Number);

export const climateQuerySchema = z
  .object({
    postcode: locationQuerySchema,
    country: locationQuerySchema,
    lat: numericTextSchema.pipe(latSchema),
    lon: numericTextSchema.pipe(lonSchema),
  })
  .partial();

export const townQuerySchema = z.object({ query: locationQuerySchema.min(1) });

export const townSchema = z.object({
  name: z.string(),
  /** "Oregon, United States". */
  region: z.string(),
  /** "Portland, OR". */
  placeName: z.string(),
  population: z.int(),
  lat: latSchema,
  lon: lonSchema,
});

export type ClimateEstimate = z.infer<typeof climateEstimateSchema>;
export type ClimateQuery = z.infer<typeof climateQuerySchema>;
export type Coordinates = Pick<Climate, 'lat' | 'lon'>;
export type Town = z.infer<typeof townSchema>;
export type Climate = z.infer<typeof climateSchema>;
export type MonthlyNormals = z.infer<typeof monthlyNormalsSchema>;
