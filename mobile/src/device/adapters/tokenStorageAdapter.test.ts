import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { tokenStorage } from './tokenStorageAdapter';

jest.mock('expo-secure-store', () =>
  jest.requireActual('../../../test/fakeSecureStore').createFakeSecureStore(),
);

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => tokenStorage.writeTokens(TOKENS));

it('reads the stored tokens', async () => {
  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

it('keeps the tokens readable while the phone is locked', () => {
  expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
});

it('deletes the tokens on null', async () => {
  await tokenStorage.writeTokens(null);

  expect(await tokenStorage.readTokens()).toBeNull();
});

it('discards tokens that have outlived an uninstall', async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.readTokens()).toBeNull();
});
