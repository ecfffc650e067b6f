import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT, type CryptoKey } from 'jose';
import type { Dependencies } from '../../dependencies';
import { getOrCreate } from '../../getOrCreate';
import { ApiError } from '../../http/apiError';

const ALGORITHM = 'HS256';

/** A token is valid only for its own `audience`. */
export interface TokenType {
  audience: string;
  lifetimeMs: number;
}

/** Given the raw secret, jose imports a key again for each request. */
const keyBySecret = new Map<string, Promise<CryptoKey>>();

function getKey(secret: string): Promise<CryptoKey> {
  return getOrCreate(keyBySecret, secret, () =>
    subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]),
  );
}

export async function signToken(
  subject: string,
  { audience, lifetimeMs }: TokenType,
  { config, clock }: Dependencies,
): Promise<string> {
  const now = clock.getNow();
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(subject)
    .setAudience(audience)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + lifetimeMs))
    .sign(await getKey(config.JWT_SECRET));
}

/** Returns the subject of `token`. */
export async function verifyToken(
  token: string,
  { audience }: TokenType,
  { config, clock }: Dependencies,
): Promise<string> {
  const key = await getKey(config.JWT_SECRET);
  try {
    const { payload } = await jwtVerify<{ sub: string }>(token, key, {
      algorithms: [ALGORITHM],
      audience,
      requiredClaims: ['sub', 'exp'],
      currentDate: clock.getNow(),
    });
    return payload.sub;
  } catch (cause) {
    throw new ApiError('unauthenticated', 'The token is invalid or expired', { cause });
  }
}
