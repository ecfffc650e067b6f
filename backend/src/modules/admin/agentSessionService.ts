import type { CodeVerification } from '@plotling/core/contracts/auth';
import { jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { HOUR_MS } from '../../time/clock';
import { redeemSignInCode, sendSignInCode } from '../auth/signInCodeService';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;
const ALGORITHM = 'HS256';
const AUDIENCE = 'plotling-admin';

function isAgent(email: string, { config }: Dependencies): boolean {
  return config.SUPPORT_AGENT_EMAILS.includes(email);
}

/** Sends nothing to an address that is not an agent's. */
export async function sendAgentCode(email: string, dependencies: Dependencies): Promise<void> {
  if (isAgent(email, dependencies)) await sendSignInCode(email, dependencies);
}

/** Returns the session token. */
export async function signInAgent(
  verification: CodeVerification,
  dependencies: Dependencies,
): Promise<string> {
  if (!isAgent(verification.email, dependencies))
    throw new ApiError('invalid_code', 'email is not in SUPPORT_AGENT_EMAILS');
  await redeemSignInCode(verification, dependencies);
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(verification.email)
    .setAudience(AUDIENCE)
    .setExpirationTime(new Date(dependencies.clock.getNow().getTime() + SESSION_LIFETIME_MS))
    .sign(Buffer.from(dependencies.config.JWT_SECRET));
}

/** Returns the agent's email address. Removal from `SUPPORT_AGENT_EMAILS` ends the session. */
export async function verifyAgentSession(sessionToken: string, dependencies: Dependencies): Promise<string> {
  const { payload } = await jwtVerify<{ sub: string }>(
    sessionToken,
    Buffer.from(dependencies.config.JWT_SECRET),
    {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      currentDate: dependencies.clock.getNow(),
    },
  ).catch((cause: unknown) => {
    throw new ApiError('unauthenticated', 'sessionToken is invalid or expired', { cause });
  });
  if (!isAgent(payload.sub, dependencies))
    throw new ApiError('unauthenticated', 'The subject of sessionToken is not in SUPPORT_AGENT_EMAILS');
  return payload.sub;
}
