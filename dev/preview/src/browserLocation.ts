import type { LocationService } from '@plotling/mobile/device/location';

export const browserLocation: LocationService = {
  requestLocation: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lon: coords.longitude }),
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      ),
    ),
};
