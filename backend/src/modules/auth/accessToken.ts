import { jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { MINUTE_MS } from '../../time/clock';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';
const AUDIENCE = 'plotling-app';

export function signAccessToken(userId: string, { config, clock }: Dependencies): Promise<string> {
  const now = clock.getNow();
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setAudience(AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.JWT_SECRET));
}

/** Returns the user id in `accessToken`. */
export async function verifyAccessToken(
  accessToken: string,
  { config, clock }: Dependencies,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(accessToken, Buffer.from(config.JWT_SECRET), {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      requiredClaims: ['sub', 'exp'],
      currentDate: clock.getNow(),
    });
    return payload.sub;
  } catch (error) {
    throw new ApiError('unauthenticated', 'The access token is invalid or expired', { cause: error });
  }
}
