import type { TokenPair } from '@plotling/core/contracts/auth';
import axios, { isAxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import { jwtDecode } from 'jwt-decode';
import type { Clock } from '../device/deviceServices';

const REQUEST_TIMEOUT_MS = 15_000;
const EXPIRY_MARGIN_MS = 30_000;

export interface TokenSource {
  getTokens: () => TokenPair | null;
  /** Null ends the session. */
  setTokens: (tokens: TokenPair | null) => Promise<void>;
}

function isUnauthorised(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

function isExpired(accessToken: string, clock: Clock): boolean {
  return jwtDecode<{ exp: number }>(accessToken).exp * 1000 - EXPIRY_MARGIN_MS <= clock.getNow().getTime();
}

function getUserId(accessToken: string): string | undefined {
  return jwtDecode(accessToken).sub;
}

function getSentToken({ headers }: InternalAxiosRequestConfig): string | undefined {
  return headers.Authorization?.toString().replace('Bearer ', '');
}

/**
 * Returns a client that sends the access token. After a 401 it refreshes once and repeats the request.
 * Concurrent requests share one refresh. Only a further 401 ends the session.
 */
export function createApiClient(apiUrl: string, session: TokenSource, clock: Clock): AxiosInstance {
  const defaults = { baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS };
  const plainClient = axios.create(defaults);
  const client = axios.create(defaults);
  const pendingRefreshByToken = new Map<string, Promise<TokenPair>>();

  /** Does nothing if the user has signed out or switched account since `usedTokens` were read. */
  async function replaceTokens(usedTokens: TokenPair, nextTokens: TokenPair | null): Promise<void> {
    if (session.getTokens()?.refreshToken === usedTokens.refreshToken) await session.setTokens(nextTokens);
  }

  async function endSessionIfRefused(usedTokens: TokenPair, error: unknown): Promise<never> {
    if (isUnauthorised(error)) await replaceTokens(usedTokens, null);
    throw error;
  }

  async function requestTokens(tokens: TokenPair): Promise<TokenPair> {
    const response = await plainClient
      .post<TokenPair>('/auth/refresh', { refreshToken: tokens.refreshToken })
      .catch((error: unknown) => endSessionIfRefused(tokens, error));
    await replaceTokens(tokens, response.data);
    return response.data;
  }

  function refreshTokens(tokens: TokenPair): Promise<TokenPair> {
    const { refreshToken } = tokens;
    const refresh =
      pendingRefreshByToken.get(refreshToken) ??
      requestTokens(tokens).finally(() => pendingRefreshByToken.delete(refreshToken));
    pendingRefreshByToken.set(refreshToken, refresh);
    return refresh;
  }

  client.interceptors.request.use(async (request) => {
    const tokens = session.getTokens();
    if (!tokens) return request;
    const { accessToken } = isExpired(tokens.accessToken, clock) ? await refreshTokens(tokens) : tokens;
    request.headers.setAuthorization(`Bearer ${accessToken}`);
    return request;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    const tokens = session.getTokens();
    const request = isAxiosError(error) ? error.config : undefined;
    if (!tokens || !request || !isUnauthorised(error)) throw error;

    // A request from before a change of account must not be repeated as the new user.
    const sentToken = getSentToken(request);
    if (!sentToken || getUserId(sentToken) !== getUserId(tokens.accessToken)) throw error;

    const nextTokens = sentToken === tokens.accessToken ? await refreshTokens(tokens) : tokens;
    request.headers.setAuthorization(`Bearer ${nextTokens.accessToken}`);
    return plainClient
      .request(request)
      .catch((retryError: unknown) => endSessionIfRefused(nextTokens, retryError));
  });

  return client;
}
