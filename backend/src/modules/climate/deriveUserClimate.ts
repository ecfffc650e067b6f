import { getHemisphere } from '@plotling/core/climate/climate';
import { shiftFrostDates, type FrostDates } from '@plotling/core/climate/frostDates';
import { getTypicalClimate } from '@plotling/core/climate/typicalClimate';
import type { Coordinates } from '@plotling/core/contracts/climate';
import type { UserChanges } from '@plotling/core/contracts/users';
import { ApiError } from '../../http/apiError';
import type { UserRow, UserRowChanges } from '../users/userRepository';
import { getPlaceName } from './climateService';
import { estimateClimate } from './estimateClimate';

/** Returns undefined for a user who has no location after `changes`. */
function mergeCoordinates(user: UserRow, changes: UserChanges): Coordinates | undefined {
  const lat = changes.lat ?? (user.lon === null ? null : user.lat);
  const lon = changes.lon ?? user.lon;
  if (lat !== null && lon !== null) return { lat, lon };
  if (lat === null && lon === null) return undefined;
  throw new ApiError('invalid_request', 'The first location needs both lat and lon');
}

function deriveFromLocation(coordinates: Coordinates, changes: UserChanges): UserRowChanges {
  const estimate = estimateClimate(coordinates);
  const zone = changes.zone ?? estimate.zone;
  return {
    ...estimate,
    ...shiftFrostDates(estimate, zone),
    zone,
    hasCustomFrostDates: false,
    placeName: changes.placeName ?? getPlaceName(coordinates),
  };
}

function deriveFromZone(
  user: UserRow,
  coordinates: Coordinates | undefined,
  changes: UserChanges,
): UserRowChanges {
  const zone = changes.zone ?? user.zone;
  const isRequested = (changes.zone ?? changes.hemisphere ?? changes.hasCustomFrostDates) !== undefined;
  if (zone === null || !isRequested) return {};

  const climate = coordinates
    ? { zone, ...shiftFrostDates(estimateClimate(coordinates), zone) }
    : getTypicalClimate(zone, changes.hemisphere ?? getHemisphere(user.lat ?? 0));
  return (changes.hasCustomFrostDates ?? user.hasCustomFrostDates)
    ? { ...climate, lastFrostDate: user.lastFrostDate, firstFrostDate: user.firstFrostDate }
    : { ...climate, hasCustomFrostDates: false };
}

function mergeCustomFrostDates(currentDates: FrostDates, changes: UserChanges): UserRowChanges {
  if (changes.lastFrostDate === undefined && changes.firstFrostDate === undefined) return {};
  const { lastFrostDate = currentDates.lastFrostDate, firstFrostDate = currentDates.firstFrostDate } =
    changes;
  if ((lastFrostDate === null) !== (firstFrostDate === null))
    throw new ApiError(
      'invalid_request',
      'lastFrostDate and firstFrostDate must both be dates or both be null',
    );
  return { lastFrostDate, firstFrostDate, hasCustomFrostDates: true };
}

/** Returns the climate columns that `changes` sets or implies. */
export function deriveUserClimate(user: UserRow, changes: UserChanges): UserRowChanges {
  const coordinates = mergeCoordinates(user, changes);
  const hasMoved = coordinates && (coordinates.lat !== user.lat || coordinates.lon !== user.lon);
  const climate = hasMoved
    ? deriveFromLocation(coordinates, changes)
    : deriveFromZone(user, coordinates, changes);
  return { ...climate, ...mergeCustomFrostDates({ ...user, ...climate }, changes) };
}
