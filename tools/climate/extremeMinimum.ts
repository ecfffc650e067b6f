import { US_EXTREME_MINIMUM_FIT } from '@plotling/core/climate/typicalClimate';
import type { Coordinates } from '@plotling/core/contracts/climate';
import type { Station } from './sourceData';

const EUROPEAN_FIT = { slope: 1.2, interceptC: -9.78 };
const AUSTRALIAN_FIT = { slope: 0.99, interceptC: -5.6 };

const NORTH_AMERICA = { minimumLat: 23, maximumLon: -50 };
const NORTHERN_EURASIA_MINIMUM_LAT = 36;

/** Arctic air reaches neither low latitudes nor the southern hemisphere, so both take the Australian fit. */
function chooseFit({ lat, lon }: Coordinates): typeof US_EXTREME_MINIMUM_FIT {
  if (lat >= NORTH_AMERICA.minimumLat && lon <= NORTH_AMERICA.maximumLon) return US_EXTREME_MINIMUM_FIT;
  return lat >= NORTHERN_EURASIA_MINIMUM_LAT ? EUROPEAN_FIT : AUSTRALIAN_FIT;
}

/** Returns the mean annual minimum in °C, from the normal of the coldest month. */
export function estimateExtremeMinimum(station: Station): number {
  const { slope, interceptC } = chooseFit(station);
  return slope * Math.min(...station.minC) + interceptC;
}
