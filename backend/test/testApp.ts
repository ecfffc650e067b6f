import { randomUUID } from 'node:crypto';
import { buildClimate } from '@plotling/core/test/builders';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createApp } from '../src/app';
import { getWorkerOptions } from '../src/jobs/worker';
import { signAccessToken } from '../src/modules/auth/accessToken';
import { setTier } from '../src/modules/tiers/tierService';
import { findOrCreateUser } from '../src/modules/users/userCreationService';
import { updateUser } from '../src/modules/users/userRepository';
import { runUserTransaction } from '../src/modules/users/userTransaction';
import { createTemporaryDependencies, deleteTemporaryDependencies } from './temporaryDependencies';

/** Tuesday, 10:00 in the time zone of the default test user. */
const DEFAULT_NOW = '2027-05-11T10:00:00-05:00';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Turns a response that violates its contract into a 500. */
async function validateResponse(request, reply, payload) {
  request.routeOptions.schema?.response?.[reply.statusCode]?.parse(payload);
  return payload;
}

class TestApp {
  sentMails = [];
  now = new Date(DEFAULT_NOW);
  guest = this.createClient(() => undefined);

  async start({ environment, dependencies }) {
    this.dependencies = {
      ...(await createTemporaryDependencies({ getNow: () => this.now }, environment)),
      mailer: { sendMail: async (mail) => this.sentMails.push(mail) },
      forecastClient: {
        fetchForecasts: () => Promise.reject(new Error('The test supplies no forecastClient')),
      },
      ...dependencies,
    };
    this.app = createApp(this.dependencies);
    this.app.addHook('preSerialization', validateResponse);
  }

  async stop() {
    await this.app.close();
    await deleteTemporaryDependencies(this.dependencies);
  }

  setClock(instant) {
    this.now = new Date(instant);
  }

  advanceClock(durationMs) {
    this.setClock(this.now.getTime() + durationMs);
  }

  /** Each method resolves to `{ status, headers, body }`. A body that is not JSON is a Buffer. */
  createClient(getAccessToken) {
    const createMethod = (method) => async (url, payload) => {
      const accessToken = await getAccessToken();
      const response = await this.app.inject({
        method,
        url,
        payload,
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      });
      const isJson = response.headers['content-type']?.includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    };
    return {
      get: createMethod('GET'),
      post: createMethod('POST'),
      put: createMethod('PUT'),
      patch: createMethod('PATCH'),
      delete: createMethod('DELETE'),
    };
  }

  /** Returns the API client of a new onboarded user. `columns` override the user's row. */
  async createUser({ email = createEmail(), ...columns } = {}) {
    const { id } = await findOrCreateUser(email, this.dependencies);
    await updateUser(this.dependencies.database, id, { ...buildClimate(), ...columns });
    return { id, email, ...this.createClient(() => signAccessToken(id, this.dependencies)) };
  }

  setTier(user, tier) {
    return runUserTransaction(user, this.dependencies, (transaction) => setTier(transaction, tier));
  }

  runQueuedJobs() {
    return runOnce(getWorkerOptions(this.dependencies));
  }

  async queryRows(statement, values) {
    return (await this.dependencies.database.$client.query(statement, values)).rows;
  }
}

/** Runs the API on a database of its own for one test file. `getOverrides` may return `{ environment, dependencies }`. */
export function setUpTestApp(getOverrides = () => ({})) {
  const testApp = new TestApp();
  beforeAll(async () => testApp.start(await getOverrides()));
  afterAll(() => testApp.stop());
  beforeEach(() => {
    testApp.setClock(DEFAULT_NOW);
    testApp.sentMails = [];
  });
  return testApp;
}
