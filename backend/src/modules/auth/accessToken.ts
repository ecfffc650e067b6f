import { MINUTE_MS } from '@plotling/core/dates/durations';
import type { Dependencies } from '../../dependencies';
import { signToken, verifyToken, type TokenType } from './signedToken';

const ACCESS_TOKEN: TokenType = { audience: 'plotling-app', lifetimeMs: 15 * MINUTE_MS };

export function signAccessToken(userId: string, dependencies: Dependencies): Promise<string> {
  return signToken(userId, ACCESS_TOKEN, dependencies);
}

/** Returns the user id in `accessToken`. */
export function verifyAccessToken(accessToken: string, dependencies: Dependencies): Promise<string> {
  return verifyToken(accessToken, ACCESS_TOKEN, dependencies);
}
