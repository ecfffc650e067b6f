import type { DayRange } from '@plotling/core/calendar/dayRange';
import { getDayOfYear } from '@plotling/core/climate/frostDates';
import { DAYS_PER_YEAR } from '@plotling/core/dates/durations';
import { monthDaySchema } from '@plotling/core/contracts/climate';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const rowsSchema = z
  .array(
    z.object({
      location: z.string(),
      zip: z.string(),
      crop: z.string(),
      start: monthDaySchema,
      end: monthDaySchema,
    }),
  )
  .min(1);

/** The outdoor planting days of one crop at one location. */
export interface PublishedCalendar {
  location: string;
  zip: string;
  cropName: string;
  ranges: DayRange[];
}

/** Groups the rows of `csvText` by location and crop. A row whose `end` precedes its `start` crosses New Year. */
export function parsePublishedCalendars(csvText: string): PublishedCalendar[] {
  const calendarByKey = new Map<string, PublishedCalendar>();
  for (const { location, zip, crop, start, end } of rowsSchema.parse(
    parse(csvText, { columns: true, bom: true, skip_empty_lines: true }),
  )) {
    const key = `${location}/${crop}`;
    const calendar = calendarByKey.get(key) ?? { location, zip, cropName: crop, ranges: [] };
    calendar.ranges.push({
      startDay: getDayOfYear(start),
      endDay: getDayOfYear(end) + (end < start ? DAYS_PER_YEAR : 0),
    });
    calendarByKey.set(key, calendar);
  }
  return [...calendarByKey.values()];
}
