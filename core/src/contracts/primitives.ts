import { z } from 'zod';

const MINIMUM_YEAR = 1990;
const MAXIMUM_YEAR = 2100;
const YEAR_RANGE_MESSAGE = `must have a year from ${MINIMUM_YEAR} to ${MAXIMUM_YEAR}`;

/** Allows nanoseconds. PostgreSQL rejects a very long fraction of a second. */
const MAXIMUM_INSTANT_LENGTH = '2027-05-11T09:00:00.123456789-05:00'.length;

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const SUPPORTED_UTC_OFFSET = /(Z|[+-](0\d|1[0-4]):\d\d)$/;

function hasSupportedYear(date: string): boolean {
  const year = Number(date.slice(0, 4));
  return year >= MINIMUM_YEAR && year <= MAXIMUM_YEAR;
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const localDateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .max(MAXIMUM_INSTANT_LENGTH)
  .refine(hasSupportedYear, { error: YEAR_RANGE_MESSAGE, abort: true })
  // The server returns an instant in UTC, which can fall in the previous year.
  .refine((instant) => Date.parse(instant) >= Date.UTC(MINIMUM_YEAR, 0), YEAR_RANGE_MESSAGE)
  .refine((instant) => SUPPORTED_UTC_OFFSET.test(instant), 'must have a UTC offset of less than 15 hours');

/** Returns the schema of trimmed text that a user typed. */
export function createTextSchema(maximumLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maximumLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or an unpaired surrogate');
}

/** Histories are sorted newest first. `before` and `beforeId` are the `at` and `id` of the last record already read. */
export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  before: instantSchema.optional(),
  beforeId: idSchema.optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;
