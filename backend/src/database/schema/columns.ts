import type { Instant } from '@plotling/core/dates/localDate';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that reads as an ISO 8601 string in UTC, so rows match the API contracts. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
