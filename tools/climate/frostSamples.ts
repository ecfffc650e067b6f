import { getHemisphere } from '@plotling/core/climate/climate';
import { getDayOfYear, MIDWINTER_DATES } from '@plotling/core/climate/frostDates';
import { DAYS_PER_YEAR } from '@plotling/core/dates/durations';
import type { Sample } from './interpolation';
import type { Station } from './sourceData';
import { calculateMean, calculateQuantile } from './statistics';

const MIDWINTER_DAY = getDayOfYear(MIDWINTER_DATES.north);

/** NOAA's frost year starts on 1 August. */
const FROST_YEAR_START_DAY = getDayOfYear('08-01');
const FROST_FREE_NORMAL_MINIMUM_C = 5;
const MAXIMUM_MARITIME_DAILY_RANGE_C = 10;

/** Leaves an Arctic or alpine station about a month without frost. */
const MAXIMUM_OFFSET_DAYS = 165;

type FrostKind = 'last' | 'first';

/** The normal minimum in °C on the day of each frost date. */
type Thresholds = Record<FrostKind, number>;

/** Returns the days from midwinter, so that dates on either side of New Year can be averaged. */
function toMidwinterOffset(dayOfYear: number): number {
  return (dayOfYear >= FROST_YEAR_START_DAY ? dayOfYear - DAYS_PER_YEAR : dayOfYear) - MIDWINTER_DAY;
}

/** Interpolates the monthly minima at `offset` days from midwinter. */
function getNormalMinimum({ lat, minC }: Station, offset: number): number {
  const midwinterMonthIndex = getHemisphere(lat) === 'north' ? 0 : 6;
  const monthPosition = midwinterMonthIndex + (12 * offset) / DAYS_PER_YEAR;
  const monthIndex = Math.floor(monthPosition);
  const startC = minC.at(monthIndex % 12) ?? NaN;
  const endC = minC.at((monthIndex + 1) % 12) ?? NaN;
  return startC + (endC - startC) * (monthPosition - monthIndex);
}

function isMaritime({ minC, maxC }: Station): boolean {
  return calculateMean(maxC) - calculateMean(minC) < MAXIMUM_MARITIME_DAILY_RANGE_C;
}

function fitThresholds(stations: Station[]): Thresholds {
  function fitThreshold(kind: FrostKind): number {
    const minimaC = stations.flatMap((station) =>
      station.frostDays ? getNormalMinimum(station, toMidwinterOffset(station.frostDays[kind])) : [],
    );
    return calculateQuantile(minimaC, 0.5);
  }
  return { last: fitThreshold('last'), first: fitThreshold('first') };
}

/** Returns the offset furthest from midwinter at which the normal minimum is below `thresholdC`. */
function findThresholdOffset(station: Station, kind: FrostKind, thresholdC: number): number {
  const direction = kind === 'last' ? 1 : -1;
  for (let dayCount = MAXIMUM_OFFSET_DAYS; dayCount > 0; dayCount -= 1) {
    if (getNormalMinimum(station, direction * dayCount) < thresholdC) return direction * dayCount;
  }
  return 0;
}

function getFrostChannels(station: Station, thresholds: Thresholds): number[] {
  const { frostDays, minC } = station;
  if (frostDays) return [100, toMidwinterOffset(frostDays.last), toMidwinterOffset(frostDays.first)];
  if (Math.min(...minC) >= FROST_FREE_NORMAL_MINIMUM_C) return [0, 0, 0];
  return [
    100,
    findThresholdOffset(station, 'last', thresholds.last),
    findThresholdOffset(station, 'first', thresholds.first),
  ];
}

/**
 * Returns the channels of `ClimateGrid.frost` at each station. A station without published dates gets the
 * days on which its normal minimum crosses the median value at the stations that have them.
 */
export function createFrostSamples(stations: Station[]): Sample[] {
  const maritimeThresholds = fitThresholds(stations.filter(isMaritime));
  const inlandThresholds = fitThresholds(stations.filter((station) => !isMaritime(station)));
  return stations.map((station) => ({
    lat: station.lat,
    lon: station.lon,
    values: getFrostChannels(station, isMaritime(station) ? maritimeThresholds : inlandThresholds),
  }));
}
