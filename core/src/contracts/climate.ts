import { z } from 'zod';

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

export type Climate = z.infer<typeof climateSchema>;
export type MonthlyNormals = z.infer<typeof monthlyNormalsSchema>;
