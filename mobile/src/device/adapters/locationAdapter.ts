import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { LocationResult, LocationService } from '../location';

const MAXIMUM_POSITION_AGE_MS = 15 * 60_000;

/** expo-location has no timeout, and indoors a position may never arrive. */
const POSITION_TIMEOUT_MS = 20_000;

async function readPosition(): Promise<LocationResult> {
  try {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAXIMUM_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low }));
    return { status: 'found', lat: coords.latitude, lon: coords.longitude };
  } catch {
    // The calls reject when location services are off or no position is available.
    return { status: 'unavailable' };
  }
}

function readPositionWithTimeout(): Promise<LocationResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    void readPosition()
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

export const locationService: LocationService = {
  async requestLocation() {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted ? readPositionWithTimeout() : { status: 'denied' };
  },
};
