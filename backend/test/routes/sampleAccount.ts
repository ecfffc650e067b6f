import { randomUUID } from 'node:crypto';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import type { Tier } from '@plotling/core/tiers/tiers';
import type { LightMyRequestResponse } from 'fastify';
import { getSingleRow } from '../../src/database/rows';
import type { Dependencies } from '../../src/dependencies';
import type { HttpServer } from '../../src/http/httpServer';
import { signAccessToken } from '../../src/modules/auth/accessToken';
import { estimateClimate } from '../../src/modules/climate/estimateClimate';
import { findOrCreateUser } from '../../src/modules/users/userCreationService';
import { updateUser } from '../../src/modules/users/userRepository';
import { encodeRequest, type RequestParts } from './encodeRequest';
import { buildSampleRequest, generateRecordIds, type RecordIds } from './sampleRequests';

const MINNEAPOLIS = { lat: 45, lon: -93.3 };

/** In dependency order. The back-dated planting also raises an alert. */
const CREATION_ROUTE_NAMES = [
  'PUT /beds/:id',
  'PATCH /plants/:id',
  'PUT /beds/:id/routine',
  'POST /care-logs',
  'POST /harvests',
  'POST /media',
  'POST /ai/plant-photo',
  'POST /ai/coach',
  'POST /tickets',
];

export interface Backend {
  app: HttpServer;
  dependencies: Dependencies;
}

export interface Account {
  userId: string;
  headers: { authorization: string };
  /** Rejects unless the response is a success. */
  sendRequest: (routeName: string, parts?: RequestParts) => Promise<LightMyRequestResponse>;
}

/** Returns an onboarded account without a garden. */
export async function createAccount(
  { app, dependencies }: Backend,
  tier: Tier = 'cultivator',
): Promise<Account> {
  const { id: userId } = await findOrCreateUser(`${randomUUID()}@example.com`, dependencies);
  await updateUser(dependencies.database, userId, { ...estimateClimate(MINNEAPOLIS), tier });
  const headers = { authorization: `Bearer ${await signAccessToken(userId, dependencies)}` };
  return {
    userId,
    headers,
    async sendRequest(routeName, parts = {}) {
      const response = await app.inject(encodeRequest(routeName, parts, headers));
      if (response.statusCode >= 300)
        throw new Error(`${routeName} returned ${response.statusCode}: ${response.body}`);
      return response;
    },
  };
}

/** Returns a Cultivator's account that holds one record of each kind. It stubs the backend's photo analysis. */
export async function createSampleAccount(backend: Backend): Promise<Account & { ids: RecordIds }> {
  backend.dependencies.aiProvider.analysePlantPhoto = async () => ({
    isUsable: true,
    score: 80,
    findings: [],
    leafCover: 0.5,
  });
  const account = await createAccount(backend);
  const ids = generateRecordIds();
  for (const routeName of CREATION_ROUTE_NAMES) {
    await account.sendRequest(routeName, buildSampleRequest(routeName, ids, ids));
  }
  const { seasons, alerts } = (await account.sendRequest('GET /today')).json<Snapshot>();
  const serverIds = {
    user: account.userId,
    season: getSingleRow(seasons).id,
    alert: getSingleRow(alerts).id,
  };
  return { ...account, ids: { ...ids, ...serverIds } };
}
