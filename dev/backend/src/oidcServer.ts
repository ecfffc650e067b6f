import { generateKeyPairSync } from 'node:crypto';
import { type Clock } from '@plotling/backend/time/clock';
import { HOUR_MS } from '@plotling/core/dates/durations';
import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';

const MAIL_DOMAIN = 'plotling.test';

interface OidcServer {
  /** The variables that configure both sign-in providers to use this server. */
  environment: Record<string, string>;
  /** Emits the events through which a test alters a token or a response. */
  service: OAuth2Server['service'];
  stopServer: () => Promise<void>;
}

function generateApplePrivateKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Starts an OpenID provider that approves every request as `<client id>@plotling.test`. */
export async function startOidcServer(clock: Clock, host = '127.0.0.1'): Promise<OidcServer> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, host);
  const issuer = `http://${host}:${server.address().port}`;
  server.issuer.url = issuer;

  server.service.on('beforeTokenSigning', ({ payload }: MutableToken) => {
    const nowSeconds = Math.floor(clock.getNow().getTime() / 1000);
    Object.assign(payload, {
      email: `${payload.aud}@${MAIL_DOMAIN}`,
      email_verified: true,
      iat: nowSeconds,
      nbf: nowSeconds,
      exp: nowSeconds + HOUR_MS / 1000,
    });
  });

  return {
    environment: {
      GOOGLE_ISSUER: issuer,
      GOOGLE_CLIENT_ID: 'google',
      GOOGLE_CLIENT_SECRET: 'development-secret',
      APPLE_ISSUER: issuer,
      APPLE_CLIENT_ID: 'apple',
      APPLE_TEAM_ID: 'development-team',
      APPLE_KEY_ID: 'development-key',
      APPLE_PRIVATE_KEY: generateApplePrivateKey(),
    },
    service: server.service,
    stopServer: () => server.stop(),
  };
}
