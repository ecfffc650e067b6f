import { countRangeDays, getDayIndex, type DayRange } from '@plotling/core/calendar/dayRange';

const TOLERANCE_DAYS = 14;

export interface Comparison {
  /** The fraction of our days that lie within the tolerance of a published day. */
  precision: number;
  /** The fraction of published days that lie within the tolerance of one of ours. */
  recall: number;
  isMatch: boolean;
}

function collectDayIndexes(ranges: DayRange[]): Set<number> {
  return new Set(
    ranges.flatMap((range) =>
      Array.from({ length: countRangeDays(range) }, (_, offset) => getDayIndex(range.startDay + offset)),
    ),
  );
}

function calculateCoverage(ranges: DayRange[], referenceRanges: DayRange[]): number {
  const dayIndexes = [...collectDayIndexes(ranges)];
  if (dayIndexes.length === 0) return 0;
  const nearbyDayIndexes = collectDayIndexes(
    referenceRanges.map(({ startDay, endDay }) => ({
      startDay: startDay - TOLERANCE_DAYS,
      endDay: endDay + TOLERANCE_DAYS,
    })),
  );
  return dayIndexes.filter((dayIndex) => nearbyDayIndexes.has(dayIndex)).length / dayIndexes.length;
}

/** Two calendars match when more than half of the days of each lie within 14 days of the other. */
export function compareWindows(ourRanges: DayRange[], publishedRanges: DayRange[]): Comparison {
  const precision = calculateCoverage(ourRanges, publishedRanges);
  const recall = calculateCoverage(publishedRanges, ourRanges);
  return { precision, recall, isMatch: precision > 0.5 && recall > 0.5 };
}
