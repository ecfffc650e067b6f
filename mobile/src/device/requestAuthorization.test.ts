import { openAuthSessionAsync } from 'expo-web-browser';
import { requestAuthorization } from './requestAuthorization';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const SETTINGS = {
  authorizationEndpoint: 'https://provider.example/authorize',
  clientId: 'client',
  redirectUri: 'https://api.plotling.example/auth/callback',
  appRedirectUrl: 'plotling://sign-in',
  scopes: ['openid', 'email'],
  supportsPkce: false,
  extraParams: {},
};

/** Makes the browser return to the app with the request's state and `params`. */
function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl, returnUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...params })}` };
  });
}

it("returns the code that the backend relays to the app's scheme", async () => {
  mockRedirect({ code: 'abc' });

  expect(await requestAuthorization(SETTINGS)).toMatchObject({ code: 'abc' });
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(expect.any(String), 'plotling://sign-in');
});

it('rejects a response with another state', async () => {
  mockRedirect({ code: 'abc', state: 'another-state' });

  await expect(requestAuthorization(SETTINGS)).rejects.toThrow('state');
});

it('returns null when the user declines', async () => {
  mockRedirect({ error: 'user_cancelled_authorize' });

  expect(await requestAuthorization(SETTINGS)).toBeNull();
});

it('returns null when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await requestAuthorization(SETTINGS)).toBeNull();
});
