import type { CodeVerification } from '@plotling/core/contracts/auth';
import { HOUR_MS } from '@plotling/core/dates/durations';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { signToken, verifyToken, type TokenType } from '../auth/signedToken';
import { redeemSignInCode, sendSignInCode } from '../auth/signInCodeService';

const AGENT_SESSION_TOKEN: TokenType = { audience: 'plotling-admin', lifetimeMs: 12 * HOUR_MS };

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
  return signToken(verification.email, AGENT_SESSION_TOKEN, dependencies);
}

/** Returns the agent's email address. Removal from `SUPPORT_AGENT_EMAILS` ends the session. */
export async function verifyAgentSession(sessionToken: string, dependencies: Dependencies): Promise<string> {
  const email = await verifyToken(sessionToken, AGENT_SESSION_TOKEN, dependencies);
  if (!isAgent(email, dependencies))
    throw new ApiError('unauthenticated', 'The subject of sessionToken is not in SUPPORT_AGENT_EMAILS');
  return email;
}
