import type { Climate, ClimateEstimate } from '../contracts/climate';
import type { User, UserChanges } from '../contracts/users';
import { getHemisphere, type Hemisphere } from './climate';
import { shiftFrostDates, type FrostDates } from './frostDates';
import { getTypicalClimate } from './typicalClimate';

const DEFAULT_ZONE = '7a';

/** A location's estimate with the user's unsaved corrections. */
export interface ClimateDraft {
  /** Null when the user chooses a zone without a location. */
  estimate: ClimateEstimate | null;
  zone: string;
  hemisphere: Hemisphere;
  customFrostDates: FrostDates | null;
}

export function createClimateDraft(estimate: ClimateEstimate | null): ClimateDraft {
  return {
    estimate,
    zone: estimate?.zone ?? DEFAULT_ZONE,
    hemisphere: getHemisphere(estimate?.lat ?? 0),
    customFrostDates: null,
  };
}

/** `estimate` is that of the user's saved location. */
export function restoreClimateDraft(user: User, estimate: ClimateEstimate | null): ClimateDraft {
  const { lastFrostDate, firstFrostDate, placeName } = user;
  return {
    estimate: estimate && { ...estimate, placeName },
    zone: user.zone ?? DEFAULT_ZONE,
    hemisphere: getHemisphere(user.lat ?? 0),
    customFrostDates: user.hasCustomFrostDates ? { lastFrostDate, firstFrostDate } : null,
  };
}

/** Returns what the server derives from the location and zone of `draft`, without its custom frost dates. */
export function estimateDraftClimate({ estimate, zone, hemisphere }: ClimateDraft): Climate {
  return estimate
    ? { ...estimate, ...shiftFrostDates(estimate, zone), zone }
    : { ...getTypicalClimate(zone, hemisphere), lon: 0, timeZone: 'UTC' };
}

export function toUserChanges({ estimate, zone, hemisphere, customFrostDates }: ClimateDraft): UserChanges {
  return {
    zone,
    ...(estimate ? { lat: estimate.lat, lon: estimate.lon, placeName: estimate.placeName } : { hemisphere }),
    ...(customFrostDates ?? { hasCustomFrostDates: false }),
  };
}
