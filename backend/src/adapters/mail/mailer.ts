import { createTransport } from 'nodemailer';
import type { Config } from '../../config';

/** Shorter than the app's 15 s request timeout. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<unknown>;
}

export function createMailer(config: Config): Mailer {
  return createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: config.MAIL_FROM ?? `Plotling <no-reply@${new URL(config.PUBLIC_URL).hostname}>` },
  );
}
