import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { LocationService } from '../location';

export const locationService: LocationService = {
  async requestLocation() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    try {
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
      return { status: 'found', lat: coords.latitude, lon: coords.longitude };
    } catch {
      // The call rejects when location services are off or no position is available.
      return { status: 'unavailable' };
    }
  },
};
