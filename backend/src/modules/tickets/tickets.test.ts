import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();

function createCultivator() {
  return testApp.createUser({ tier: 'cultivator' });
}

function buildTicketInput(text = 'My basil is wilting') {
  return { id: randomUUID(), text };
}

it('creates an open ticket without a reply', async () => {
  const user = await createCultivator();

  const { body } = await user.post('/tickets', buildTicketInput(' Help '));

  expect(body).toMatchObject({ text: 'Help', state: 'open', reply: null });
});

it('stores a repeated request once', async () => {
  const user = await createCultivator();
  const input = buildTicketInput();

  await Promise.all([user.post('/tickets', input), user.post('/tickets', input)]);

  expect((await user.get('/tickets')).body).toHaveLength(1);
});

it.each(['free', 'grower'])('refuses a ticket from tier %s', async (tier) => {
  const user = await testApp.createUser({ tier });

  const response = await user.post('/tickets', buildTicketInput());

  expect(response).toMatchObject({ status: 403, body: { gate: 'prioritySupport' } });
  expect((await user.get('/tickets')).body).toEqual([]);
});

it.each([
  ['blank', '  '],
  ['oversized', 'a'.repeat(4001)],
  ['NUL', 'a\0b'],
])('refuses %s text', async (_description, text) => {
  const user = await createCultivator();

  expect((await user.post('/tickets', buildTicketInput(text))).status).toBe(400);
});

it('keeps a ticket readable after a downgrade', async () => {
  const user = await createCultivator();
  const { body: ticket } = await user.post('/tickets', buildTicketInput());

  await testApp.setTier(user, 'free');

  expect((await user.get(`/tickets/${ticket.id}`)).body).toEqual(ticket);
});
