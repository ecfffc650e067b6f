import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type CodeVerification } from '@plotling/core/contracts/auth';
import { MINUTE_MS } from '@plotling/core/dates/durations';
import type { Mail } from '../../adapters/mail/mailer';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getOffsetInstant } from '../../time/clock';
import { consumeCode, countCodeAttempt, storeCode } from './signInCodeRepository';

const CODE_LIFETIME_MINUTES = 10;
const MAXIMUM_ATTEMPT_COUNT = 5;
const RATE_LIMIT_WINDOW_MINUTES = 30;
const MAXIMUM_REQUEST_COUNT = 5;

/** The hash is keyed, because an unkeyed hash of 6 digits can be reversed by enumeration. */
function hashCode({ email, code }: CodeVerification, secret: string): string {
  return createHmac('sha256', secret).update(`code:${email}:${code}`).digest('hex');
}

function createCodeMail({ email, code }: CodeVerification): Mail {
  return {
    to: email,
    subject: `${code} is your Plotling code`,
    text: `Your Plotling sign-in code is ${code}.\n\nIt works for ${CODE_LIFETIME_MINUTES} minutes.\nIf you didn't ask for it, you can ignore this email.`,
  };
}

export async function sendSignInCode(
  email: string,
  { config, clock, database, mailer }: Dependencies,
): Promise<void> {
  const now = clock.getNow();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const isStored = await storeCode(
    database,
    {
      email,
      codeHash: hashCode({ email, code }, config.JWT_SECRET),
      requestedAt: now.toISOString(),
      expiresAt: getOffsetInstant(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
    },
    { windowMinutes: RATE_LIMIT_WINDOW_MINUTES, maximumRequestCount: MAXIMUM_REQUEST_COUNT },
  );
  if (!isStored) {
    throw new ApiError(
      'rate_limited',
      `email has requested ${MAXIMUM_REQUEST_COUNT} codes within ${RATE_LIMIT_WINDOW_MINUTES} minutes`,
    );
  }

  try {
    await mailer.sendMail(createCodeMail({ email, code }));
  } catch (error) {
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message', { cause: error });
  }
}

/** Throws unless `verification` holds the current code of its address. A code works once. */
export async function redeemSignInCode(
  verification: CodeVerification,
  { config, clock, database }: Dependencies,
): Promise<void> {
  const { email } = verification;
  if (!(await countCodeAttempt(database, email, clock.getNow().toISOString(), MAXIMUM_ATTEMPT_COUNT))) {
    throw new ApiError('expired_code', 'email has no unused code within its lifetime and attempt limit');
  }
  if (!(await consumeCode(database, email, hashCode(verification, config.JWT_SECRET)))) {
    throw new ApiError('invalid_code', 'code does not match the latest code sent to email');
  }
}
