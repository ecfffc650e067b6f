import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { createBilling } from './billingAdapter';

const apiClient = axios.create();
const api = new MockAdapter(apiClient);
const billing = createBilling(apiClient);

afterEach(() => {
  api.reset();
});

it.each(['getTier', 'restore'])('reads the tier from the backend in %s', async (methodName) => {
  api.onGet('/me').reply(200, { tier: 'grower' });

  expect(await billing[methodName]()).toBe('grower');
});

it('rejects a restore while offline', async () => {
  api.onGet('/me').networkError();

  await expect(billing.restore()).rejects.toThrow('Network Error');
});

it('reports a purchase as unavailable without sending a request', async () => {
  expect(await billing.purchase('cultivator')).toBe('unavailable');
  expect(api.history).toHaveLength(0);
});
