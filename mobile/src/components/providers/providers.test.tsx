import { USER_ID } from '@plotling/core/test/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as SplashScreen from 'expo-splash-screen';
import { createFakeServices, createTokenStorage } from '../../../test/fakeServices';
import { api } from '../../../test/renderScreen';
import { App } from '../../App';
import { createAccountStorage } from '../../store/accountStorage';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function findSignInScreen() {
  return screen.findByRole('heading', { name: 'Plotling' });
}

beforeEach(() => SplashScreen.hide.mockClear());

describe('the error boundary', () => {
  let errorLog;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    errorLog = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => errorLog.mockRestore());

  it('recovers on Retry from a failed start', async () => {
    const readTokens = jest
      .fn()
      .mockRejectedValueOnce(new Error('Keychain is locked'))
      .mockResolvedValue(null);
    render(<App services={createFakeServices({ tokenStorage: { readTokens } })} />);
    await screen.findByText('Something went wrong');

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await findSignInScreen()).toBeOnTheScreen();
  });

  it('hides the splash screen when the account cannot open', async () => {
    await createAccountStorage(USER_ID).setItem('writeQueue', JSON.stringify({ formatVersion: 99 }));

    render(<App services={createFakeServices()} />);

    await screen.findByText('Something went wrong');
    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

it('offers sign-out when the first snapshot fails', async () => {
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  api.onGet('/today').reply(500);
  render(<App services={createFakeServices()} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await findSignInScreen()).toBeOnTheScreen();
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
  ['outdoor', 'light'],
])('passes the appearance %s to the system as %s', async (appearance, colorScheme) => {
  await AsyncStorage.setItem('appearance', JSON.stringify(appearance));
  const services = createFakeServices({ tokenStorage: createTokenStorage(null) });

  render(<App services={services} />);

  await findSignInScreen();
  expect(services.setSystemAppearance.mock.lastCall).toMatchObject([{ colorScheme }]);
});
