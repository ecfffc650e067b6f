import { existsSync, readFileSync } from 'node:fs';
import { lookUpClimate } from '@plotling/backend/modules/climate/climateService';
import { getAnnualWindows } from '@plotling/core/calendar/annualWindows';
import { compareWindows, type Comparison } from './compareWindows';
import { matchPublishedCrop } from './matchPublishedCrop';
import { parsePublishedCalendars, type PublishedCalendar } from './publishedCalendars';

const TARGET_FRACTION = 0.85;

interface PairResult extends PublishedCalendar, Comparison {
  isMapped: boolean;
}

/** A published crop without a catalogue crop counts as a mismatch. */
function evaluatePair(calendar: PublishedCalendar): PairResult {
  const crop = matchPublishedCrop(calendar.cropName);
  const windows = crop ? getAnnualWindows(crop, lookUpClimate({ postcode: calendar.zip })) : [];
  const outdoorWindows = windows.filter(({ kind }) => kind !== 'sowIndoors');
  return { ...calendar, ...compareWindows(outdoorWindows, calendar.ranges), isMapped: crop !== null };
}

function formatPercentage(fraction: number): string {
  return `${(100 * fraction).toFixed(1)}%`;
}

function countMatches(results: PairResult[]): number {
  return results.filter(({ isMatch }) => isMatch).length;
}

function reportLocation(location: string, results: PairResult[]): void {
  const matchCount = countMatches(results);
  console.log(
    `${location}: ${matchCount} of ${results.length} (${formatPercentage(matchCount / results.length)})`,
  );
  for (const { cropName, isMapped, precision, recall } of results.filter(({ isMatch }) => !isMatch)) {
    const coverage = `precision ${formatPercentage(precision)}, recall ${formatPercentage(recall)}`;
    console.log(`  ${cropName}: ${isMapped ? coverage : 'not in the catalogue'}`);
  }
}

const filePath = process.argv[2];
if (!filePath || !existsSync(filePath)) {
  console.error(
    'Usage: npm run eval:calendar -- FILE\nFILE is an existing CSV file in the format of docs/catalogue.md.',
  );
  process.exit(2);
}

const results = parsePublishedCalendars(readFileSync(filePath, 'utf8')).map(evaluatePair);
for (const location of new Set(results.map((result) => result.location)))
  reportLocation(
    location,
    results.filter((result) => result.location === location),
  );

const matchFraction = countMatches(results) / results.length;
console.log(`Unmapped pairs, counted as mismatches: ${results.filter(({ isMapped }) => !isMapped).length}`);
console.log(
  `Matching pairs: ${countMatches(results)} of ${results.length}, target ${formatPercentage(TARGET_FRACTION)}`,
);
console.log(formatPercentage(matchFraction));
if (matchFraction < TARGET_FRACTION) process.exitCode = 1;
