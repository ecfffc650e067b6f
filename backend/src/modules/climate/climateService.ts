import type { ClimateEstimate, ClimateQuery, Coordinates } from '@plotling/core/contracts/climate';
import { ApiError } from '../../http/apiError';
import { estimateClimate, isFarFromStations } from './estimateClimate';
import { findPostcode } from './postcodes';
import { findNearbyTown } from './towns';

/** Returns an empty name far from any town. */
export function getPlaceName(coordinates: Coordinates): string {
  return findNearbyTown(coordinates)?.placeName ?? '';
}

function resolveLocation({ postcode, country, lat, lon }: ClimateQuery): Coordinates & { placeName: string } {
  if (postcode) {
    const location = findPostcode(postcode, country);
    if (location) return location;
    throw new ApiError('unknown_postcode', `postcode "${postcode}" is not a known US or Canadian postcode`);
  }
  if (lat === undefined || lon === undefined)
    throw new ApiError('invalid_request', 'The query needs postcode, or both lat and lon');
  return { lat, lon, placeName: getPlaceName({ lat, lon }) };
}

export function lookUpClimate(query: ClimateQuery): ClimateEstimate {
  const location = resolveLocation(query);
  return {
    ...estimateClimate(location),
    placeName: location.placeName,
    isRough: isFarFromStations(location),
  };
}
