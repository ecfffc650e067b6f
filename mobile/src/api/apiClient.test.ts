import { randomUUID } from 'node:crypto';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { buildTokens } from '../../test/fakeServices';
import { createApiClient } from './apiClient';

const api = new MockAdapter(axios);
const refreshedTokens = buildTokens({ expiresAt: new Date('2099-02-01') });
let tokens;
let client;

beforeEach(() => {
  api.reset();
  tokens = buildTokens();
  const session = { getTokens: () => tokens, setTokens: async (nextTokens) => (tokens = nextTokens) };
  client = createApiClient('https://api.plotling.example', session, { getNow: () => new Date('2027-05-11') });
  api
    .onGet('/me')
    .reply(({ headers }) => [headers.Authorization === `Bearer ${refreshedTokens.accessToken}` ? 200 : 401]);
});

it('shares one refresh between concurrent requests', async () => {
  api.onPost('/auth/refresh').reply(200, refreshedTokens);

  await Promise.all([client.get('/me'), client.get('/me'), client.get('/me')]);

  expect(api.history.post).toHaveLength(1);
});

it('refreshes an expired token before the request', async () => {
  tokens = buildTokens({ expiresAt: new Date('2027-05-10') });
  api.onPost('/auth/refresh').reply(200, refreshedTokens);

  await client.get('/me');

  expect(api.history.get).toHaveLength(1);
});

it('ends the session when the refresh returns 401', async () => {
  api.onPost('/auth/refresh').reply(401);

  await expect(client.get('/me')).rejects.toThrow('401');

  expect(tokens).toBeNull();
});

it("does not repeat one account's request with the token of the next account", async () => {
  const otherTokens = buildTokens({ userId: randomUUID() });
  api.onPost('/check-ins').reply(() => {
    tokens = otherTokens;
    return [401];
  });

  await expect(client.post('/check-ins')).rejects.toThrow('401');

  expect(api.history.post).toHaveLength(1);
  expect(tokens).toBe(otherTokens);
});
