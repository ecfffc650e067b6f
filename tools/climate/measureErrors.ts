import { estimateClimate, estimateFrostDates } from '@plotling/backend/modules/climate/estimateClimate';
import { getHemisphere } from '@plotling/core/climate/climate';
import { getDayOfYear, MIDWINTER_DATES } from '@plotling/core/climate/frostDates';
import { DAYS_PER_YEAR } from '@plotling/core/dates/durations';
import { ZONES } from '@plotling/core/climate/zones';
import type { Coordinates } from '@plotling/core/contracts/climate';
import { FINE_STEP_DEGREES } from './fitClimateGrid';
import { createFrostSamples } from './frostSamples';
import { coverPoints, createInterpolator, fitLayers } from './interpolation';
import type { SourceData } from './sourceData';
import { removeSummitStations } from './summitStations';

export const FOLD_COUNT = 10;

/** Returns the absolute error of the bundled grid, in half-zones. */
export function measureZoneError(coordinates: Coordinates, expectedZone: string): number {
  return Math.abs(ZONES.indexOf(estimateClimate(coordinates).zone) - ZONES.indexOf(expectedZone));
}

/** Returns the absolute error in days. A frost-free estimate is scored as a last frost at midwinter. */
export function measureFrostError(lastFrostDate: string | null, expectedDay: number, lat: number): number {
  const dayCount = Math.abs(getDayOfYear(lastFrostDate ?? MIDWINTER_DATES[getHemisphere(lat)]) - expectedDay);
  return Math.min(dayCount, DAYS_PER_YEAR - dayCount);
}

/** Returns the last-frost error at each US station, from a grid fitted without the station's fold. */
export function crossValidateLastFrost({ usStations, worldStations }: SourceData): number[] {
  const lowlandStations = removeSummitStations(worldStations);
  return Array.from({ length: FOLD_COUNT }).flatMap((_, foldIndex) => {
    const testStations = usStations.filter((_, index) => index % FOLD_COUNT === foldIndex);
    const trainingStations = usStations.filter((_, index) => index % FOLD_COUNT !== foldIndex);
    const samples = createFrostSamples([...trainingStations, ...lowlandStations]);
    const layers = fitLayers(createInterpolator(samples), [coverPoints(testStations, FINE_STEP_DEGREES, 0)]);
    return testStations.flatMap(({ lat, lon, frostDays }) => {
      if (!frostDays) return [];
      return measureFrostError(estimateFrostDates(layers, { lat, lon }).lastFrostDate, frostDays.last, lat);
    });
  });
}
