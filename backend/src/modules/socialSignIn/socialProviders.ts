import type { SocialProviderId } from '@plotling/core/contracts/socialSignIn';
import { MINUTE_MS } from '@plotling/core/dates/durations';
import { importPKCS8, SignJWT } from 'jose';
import type { Config } from '../../config';

const APPLE_SECRET_LIFETIME_MS = 5 * MINUTE_MS;
const APPLE_MAIL_DOMAIN = /@(icloud\.com|me\.com|mac\.com|privaterelay\.appleid\.com)$/;

export interface SocialProvider {
  id: SocialProviderId;
  issuer: string;
  clientId: string;
  redirectUri: string;
  supportsPkce: boolean;
  extraParams: Record<string, string>;
  getClientSecret: (now: Date) => Promise<string>;
  /** Whether the provider hosts the mailbox, and so knows its current owner. `hd` is a Google Workspace domain. */
  isAuthoritative: (claims: { email: string; hd?: string }) => boolean;
}

function getRedirectUri(config: Config): string {
  return `${config.PUBLIC_URL}/auth/callback`;
}

function createAppleProvider(config: Config): SocialProvider | undefined {
  const { APPLE_ISSUER, APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  if (!APPLE_ISSUER || !APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY)
    return undefined;
  return {
    id: 'apple',
    issuer: APPLE_ISSUER,
    clientId: APPLE_CLIENT_ID,
    redirectUri: getRedirectUri(config),
    supportsPkce: false,
    // Apple requires this mode for the email scope.
    extraParams: { response_mode: 'form_post' },
    getClientSecret: async (now) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
        .setIssuer(APPLE_TEAM_ID)
        .setSubject(APPLE_CLIENT_ID)
        .setAudience(APPLE_ISSUER)
        .setIssuedAt(now)
        .setExpirationTime(new Date(now.getTime() + APPLE_SECRET_LIFETIME_MS))
        .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256')),
    isAuthoritative: ({ email }) => APPLE_MAIL_DOMAIN.test(email),
  };
}

function createGoogleProvider(config: Config): SocialProvider | undefined {
  const { GOOGLE_ISSUER, GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET } = config;
  if (!GOOGLE_ISSUER || !GOOGLE_CLIENT_ID || !GOOGLE_CLIENT_SECRET) return undefined;
  return {
    id: 'google',
    issuer: GOOGLE_ISSUER,
    clientId: GOOGLE_CLIENT_ID,
    redirectUri: getRedirectUri(config),
    supportsPkce: true,
    extraParams: { prompt: 'select_account' },
    getClientSecret: async () => GOOGLE_CLIENT_SECRET,
    isAuthoritative: ({ email, hd }) => email.endsWith('@gmail.com') || hd !== undefined,
  };
}

export function listConfiguredProviders(config: Config): SocialProvider[] {
  return [createAppleProvider(config), createGoogleProvider(config)].filter(
    (provider) => provider !== undefined,
  );
}
