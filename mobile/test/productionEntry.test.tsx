import { buildBed, buildPlant, buildSnapshot, USER_ID } from '@plotling/core/test/builders';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { createQueryClient, saveQueryCache } from '../src/api/queryClient';
import { getSnapshotQueryOptions } from '../src/api/snapshotQuery';
import { tokenStorage } from '../src/device/adapters/tokenStorageAdapter';
import { createAccountStorage } from '../src/store/accountStorage';
import { buildTokens } from './fakeServices';

// Every adapter is the real one. These libraries have no usable mock in jest-expo.
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-secure-store', () => jest.requireActual('./fakeSecureStore').createFakeSecureStore());
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

jest.useFakeTimers({ now: new Date(2027, 4, 11, 10) });

const api = new MockAdapter(axios);
const snapshot = buildSnapshot({ beds: [buildBed({ name: 'Cached bed', plants: [buildPlant()] })] });
let RootComponent;

async function storeExpiredSessionAndCache() {
  await tokenStorage.writeTokens(buildTokens({ expiresAt: new Date(0) }));
  const queryClient = createQueryClient();
  await queryClient.fetchQuery(getSnapshotQueryOptions({ get: async () => ({ data: snapshot }) }));
  await saveQueryCache(queryClient, createAccountStorage(USER_ID));
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.plotling.example';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  RootComponent = getRootComponent();
});

beforeEach(async () => {
  api.reset();
  SplashScreen.hide.mockClear();
  await storeExpiredSessionAndCache();
});

// The entry's runtime outlives each test, so no request may stay in flight.
afterEach(() => act(() => jest.runOnlyPendingTimersAsync()));

it.each([
  ['fails', () => api.onAny().networkError()],
  ['hangs', () => api.onAny().withDelayInMs(60_000).timeout()],
])('reaches Today from the cache when every request %s', async (_failure, registerHandler) => {
  registerHandler();

  render(<RootComponent />);

  expect(await findHeading('Today')).toBeOnTheScreen();
  expect(screen.getAllByText(/Cached bed/)).not.toHaveLength(0);
});

it.each(['Garden', 'Coach', 'Calendar', 'Progress'])('opens the %s tab offline', async (name) => {
  api.onAny().networkError();
  render(<RootComponent />);

  fireEvent.press(await screen.findByRole('tab', { name }));

  expect(await findHeading(name)).toBeOnTheScreen();
});

it('keeps the splash screen until Today has rendered', async () => {
  api.onAny().networkError();

  render(<RootComponent />);

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await findHeading('Today');
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('refreshes the tokens once when the background task starts with the app', async () => {
  api.onPost('/auth/refresh').reply(200, buildTokens());
  api.onAny().networkError();
  const [, runBackgroundTask] = defineTask.mock.lastCall;

  render(<RootComponent />);
  await act(runBackgroundTask);
  await findHeading('Today');

  expect(api.history.post.map(({ url }) => url)).toEqual(['/auth/refresh']);
});
