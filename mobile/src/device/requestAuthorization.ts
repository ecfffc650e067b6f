import type { AuthorizationGrant, AuthorizationSettings } from '@plotling/core/contracts/socialSignIn';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createId } from './createId';

/** The `error` values with which Google and Apple report that the user declined. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Shows the provider's sign-in page in the system browser. Returns null when the user cancels. */
export async function requestAuthorization(
  settings: AuthorizationSettings,
): Promise<AuthorizationGrant | null> {
  const { authorizationEndpoint, clientId, redirectUri, scopes } = settings;
  const nonce = createId();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes,
    state: createId(),
    usePKCE: settings.supportsPkce,
    extraParams: {
      ...settings.extraParams,
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });

  // `request.promptAsync` would wait for `redirectUri`, but the backend relays the result to `appRedirectUrl`.
  const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const browserResult = await openAuthSessionAsync(authorizationUrl, settings.appRedirectUrl);
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'error' && CANCELLATION_ERRORS.includes(result.params.error ?? '')) return null;
  if (result.type !== 'success' || !result.params.code) {
    throw new Error('The authorization response has no code, or its state does not match the request');
  }
  return { code: result.params.code, codeVerifier: request.codeVerifier, nonce };
}
