import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { CodeVerification, TokenPair } from '@plotling/core/contracts/auth';
import { DAY_MS } from '@plotling/core/dates/durations';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getOffsetInstant } from '../../time/clock';
import { findOrCreateUser } from '../users/userCreationService';
import { signAccessToken } from './accessToken';
import { deleteSession, insertSession, rotateSessionToken } from './sessionRepository';
import { redeemSignInCode } from './signInCodeService';

/** Counted from the last refresh, and long enough to span a winter without use. */
const SESSION_LIFETIME_MS = 400 * DAY_MS;

function hashToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

export async function startSession(userId: string, dependencies: Dependencies): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = getOffsetInstant(dependencies.clock.getNow(), SESSION_LIFETIME_MS);
  await insertSession(dependencies.database, { userId, tokenHash: hashToken(refreshToken), expiresAt });
  return { accessToken: await signAccessToken(userId, dependencies), refreshToken };
}

export async function signInWithCode(
  verification: CodeVerification,
  dependencies: Dependencies,
): Promise<TokenPair> {
  await redeemSignInCode(verification, dependencies);
  const user = await findOrCreateUser(verification.email, dependencies);
  return startSession(user.id, dependencies);
}

/**
 * Rotates `refreshToken`. The successor is derived from it, and it stays valid until that successor
 * is used, so a client that lost the response can repeat the request and receive the same token.
 */
export async function refreshSession(refreshToken: string, dependencies: Dependencies): Promise<TokenPair> {
  const now = dependencies.clock.getNow();
  const nextToken = createHmac('sha256', dependencies.config.JWT_SECRET)
    .update(`refresh:${refreshToken}`)
    .digest('base64url');
  const userId = await rotateSessionToken(dependencies.database, {
    tokenHash: hashToken(refreshToken),
    nextTokenHash: hashToken(nextToken),
    now: now.toISOString(),
    expiresAt: getOffsetInstant(now, SESSION_LIFETIME_MS),
  });
  if (!userId) throw new ApiError('unauthenticated', 'refreshToken is unknown, superseded or expired');
  return { accessToken: await signAccessToken(userId, dependencies), refreshToken: nextToken };
}

export function endSession(refreshToken: string, { database }: Dependencies): Promise<void> {
  return deleteSession(database, hashToken(refreshToken));
}
