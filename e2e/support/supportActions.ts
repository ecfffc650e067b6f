import { randomUUID } from 'node:crypto';
import { getSuccessBody } from '@plotling/backend/test/gardenFixtures';
import { expect } from '@playwright/test';
import { getButton, signInByEmail } from './actions';

const AGENT_EMAIL = 'agent@plotling.test';

export async function createTicket(user, text) {
  return getSuccessBody(await user.post('/tickets', { id: randomUUID(), text }));
}

export async function openSupport(page) {
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Support/).tap();
}

export async function signInToInbox(page, backend) {
  await page.goto(`${backend.url}/admin`);
  await signInByEmail(page, backend, AGENT_EMAIL);
  await getButton(page, 'Sign in').tap();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
}
