import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { locationService } from './locationAdapter';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 44.98, longitude: -93.27 } });
});

it('returns the current position', async () => {
  expect(await locationService.requestLocation()).toEqual({ status: 'found', lat: 44.98, lon: -93.27 });
});

it('prefers a recent position to waiting for a new one', async () => {
  getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 51.5, longitude: -0.1 } });

  expect(await locationService.requestLocation()).toEqual({ status: 'found', lat: 51.5, lon: -0.1 });
});

it('reports a denied permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await locationService.requestLocation()).toEqual({ status: 'denied' });
});

it('reports disabled location services as unavailable', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await locationService.requestLocation()).toEqual({ status: 'unavailable' });
});

it('times out when no position arrives', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const pendingResult = locationService.requestLocation();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await pendingResult).toEqual({ status: 'unavailable' });
});
