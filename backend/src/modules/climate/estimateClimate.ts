import findTimeZone from '@photostructure/tz-lookup';
import { getHemisphere } from '@plotling/core/climate/climate';
import { FROST_FREE, toFrostDates, type FrostDates } from '@plotling/core/climate/frostDates';
import { getZoneForTemperature } from '@plotling/core/climate/zones';
import type { Climate, Coordinates } from '@plotling/core/contracts/climate';
import { loadClimateGrid, readChannels, TENTHS_PER_DEGREE, type GridLayer } from './climateGrid';

const MINIMUM_FROST_PERCENTAGE = 50;
const MAXIMUM_RELIABLE_DISTANCE_KM = 100;

/** Frost dates that lie closer together describe a rare event, not a season. */
const MINIMUM_FROST_SEASON_DAYS = 7;

export function estimateFrostDates(frostLayers: GridLayer[], coordinates: Coordinates): FrostDates {
  const [frostPercentage = 0, lastOffset = 0, firstOffset = 0] = readChannels(frostLayers, coordinates);
  if (frostPercentage < MINIMUM_FROST_PERCENTAGE || lastOffset - firstOffset < MINIMUM_FROST_SEASON_DAYS)
    return FROST_FREE;
  return toFrostDates(lastOffset, firstOffset, getHemisphere(coordinates.lat));
}

/** Returns an estimate for any point on the globe. It needs no database. */
export function estimateClimate({ lat, lon }: Coordinates): Climate {
  const grid = loadClimateGrid();
  const [extremeMinimum = NaN] = readChannels(grid.extremeMinimum, { lat, lon });
  const normalsC = readChannels(grid.normals, { lat, lon }).map((tenths) => tenths / TENTHS_PER_DEGREE);
  return {
    zone: getZoneForTemperature(extremeMinimum / TENTHS_PER_DEGREE),
    lat,
    lon,
    timeZone: findTimeZone(lat, lon),
    ...estimateFrostDates(grid.frost, { lat, lon }),
    monthlyNormals: { minC: normalsC.slice(0, 12), maxC: normalsC.slice(12) },
  };
}

export function isFarFromStations(coordinates: Coordinates): boolean {
  const [distanceKm = Infinity] = readChannels(loadClimateGrid().stationDistance, coordinates);
  return distanceKm > MAXIMUM_RELIABLE_DISTANCE_KM;
}
