import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signAccessToken } from '@plotling/backend/modules/auth/accessToken';
import { startSession } from '@plotling/backend/modules/auth/sessionService';
import { findOrCreateUser } from '@plotling/backend/modules/users/userCreationService';
import { createTemporaryDatabase, dropDatabase } from '@plotling/backend/test/databaseServer';
import { getSuccessBody } from '@plotling/backend/test/gardenFixtures';
import { startDevBackend } from '@plotling/dev-backend/devBackend';
import { createApiClient } from './apiClient';

const MINNEAPOLIS = { lat: 44.98, lon: -93.27, placeName: 'Minneapolis, MN', units: 'us' };

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts the dev backend on a temporary database. The result is also an API client for the /dev routes. */
export async function startTestBackend() {
  const environment = {
    DATABASE_URL: await createTemporaryDatabase(),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'plotling-media-')),
    PORT: String(await findFreePort()),
    LOG_LEVEL: 'error',
  };
  const { url, dependencies, stopBackend } = await startDevBackend({ environment });
  const client = createApiClient(url);

  /** Returns the API client of the account with `email`, which is created if needed. */
  async function getUser(email) {
    const { id } = await findOrCreateUser(email, dependencies);
    return {
      id,
      email,
      createTokens: () => startSession(id, dependencies),
      ...createApiClient(url, () => signAccessToken(id, dependencies)),
    };
  }

  return {
    ...client,
    url,
    port: environment.PORT,
    dependencies,
    getUser,
    setClock: async (now) => getSuccessBody(await client.put('/dev/clock', { now })),

    /** `profile` is the body of `PATCH /me`. Null leaves the user before onboarding. */
    async createUser({
      email = `gardener-${randomUUID().slice(0, 8)}@example.com`,
      tier = 'free',
      profile = MINNEAPOLIS,
    } = {}) {
      const user = await getUser(email);
      if (profile) getSuccessBody(await user.patch('/me', profile));
      getSuccessBody(await client.put('/dev/tier', { email, tier }));
      return user;
    },

    async stopBackend() {
      await stopBackend();
      await dropDatabase(environment.DATABASE_URL);
      await rm(environment.MEDIA_DIRECTORY, { recursive: true });
    },
  };
}
