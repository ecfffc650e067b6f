import type { Coordinates } from '@plotling/core/contracts/climate';
import { loadZipcodes } from './gazetteer';
import { findNearbyTown } from './towns';

/** The first group of each pattern is the key of the `zipcodes` package. */
const POSTCODE_FORMATS = [
  { countryNames: ['US', 'USA'], pattern: /^(\d{5})(\d{4})?$/ },
  { countryNames: ['CA', 'CAN', 'CANADA'], pattern: /^([A-Z]\d[A-Z])(\d[A-Z]\d)?$/ },
];

/** Finds a US or Canadian postcode. Case, spaces and hyphens are ignored. */
export function findPostcode(
  postcode: string,
  country?: string,
): (Coordinates & { placeName: string }) | undefined {
  const compactPostcode = postcode.toUpperCase().replace(/[\s\p{Dash}]/gu, '');
  const key = POSTCODE_FORMATS.filter(
    ({ countryNames }) => !country || countryNames.includes(country.toUpperCase()),
  )
    .map(({ pattern }) => pattern.exec(compactPostcode)?.[1])
    .find(Boolean);
  const record = key === undefined ? undefined : loadZipcodes().lookup(key);
  // Some military and Canadian records have 0 or null in place of coordinates.
  if (!record?.latitude || !record.longitude) return undefined;

  const coordinates = { lat: record.latitude, lon: record.longitude };
  // The `city` of a Canadian record is a list of districts.
  const placeName =
    record.country === 'US'
      ? `${record.city}, ${record.state}`
      : (findNearbyTown(coordinates)?.placeName ?? record.state);
  return { ...coordinates, placeName };
}
