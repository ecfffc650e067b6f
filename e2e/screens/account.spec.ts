import { respondToTicket } from '@plotling/backend/modules/admin/inboxService';
import { getButton } from '../support/actions';
import { captureScreen, captureViewport } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createTendedGarden, createWateredBed } from '../support/gardenScenarios';
import { createTicket, openSupport, signInToInbox } from '../support/supportActions';

const DESKTOP_VIEWPORT = { width: 1200, height: 760 };
const QUESTION =
  'The lower leaves of my tomato have turned yellow since the cold nights last week. I water every morning. Should I feed it, or is something else wrong?';
const REPLY =
  'Cold soil slows the roots, so the oldest leaves often yellow in May. Pinch them off, and water only when the top inch is dry.\n\nIf the new leaves are green in ten days, your tomato is fine.';

async function captureInboxPage(page, name) {
  await captureScreen(page, `inbox/${name}`);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await captureViewport(page, `inbox/${name}-desktop`);
}

test('support inbox', async ({ page, backend }) => {
  await page.goto(`${backend.url}/admin`);
  await captureInboxPage(page, 'sign-in');
  await signInToInbox(page, backend);
  await captureInboxPage(page, 'empty');

  const user = await backend.createUser({ tier: 'cultivator' });
  await createTendedGarden(user);
  await createTicket(user, QUESTION);
  const email = 'a.gardener.with.a.very.long.address@allotment-society.example.com';
  await createTicket(await backend.createUser({ email, tier: 'cultivator' }), 'Can I grow peas in pots?');
  await page.reload();
  await captureInboxPage(page, 'list');

  await page.getByText(QUESTION).tap();
  await page.getByLabel('Your reply').fill(REPLY);
  await captureInboxPage(page, 'ticket');

  await page.getByRole('link', { name: 'Plan and other tickets' }).tap();
  await page.getByLabel('Plan').selectOption('Grower');
  await getButton(page, 'Save plan').tap();
  await expect(page.getByText('Cultivator to Grower')).toBeVisible();
  await captureInboxPage(page, 'user');

  await page.goto(`${backend.url}/admin/missing`);
  await captureInboxPage(page, 'error');
});

test('support without tickets', async ({ page, backend, openApp, setOffline }) => {
  await openApp(await backend.createUser({ tier: 'cultivator' }));
  await openSupport(page);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'support/empty');

  await setOffline(true);
  await page.getByRole('textbox', { name: 'Your message' }).fill(QUESTION);
  await getButton(page, 'Send message').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'support/offline');
});

test('support with tickets', async ({ page, backend, openApp }) => {
  const user = await backend.createUser({ tier: 'cultivator' });
  const closedTicket = await createTicket(user, 'Never mind, I found the setting.');
  await respondToTicket(closedTicket.id, { state: 'closed', reply: '' }, backend.dependencies);
  const answeredTicket = await createTicket(user, QUESTION);
  await respondToTicket(answeredTicket.id, { state: 'answered', reply: REPLY }, backend.dependencies);
  await createTicket(user, 'Can I grow peas in pots?');
  await openApp(user);
  await openSupport(page);
  await expect(getButton(page, /^Answered/)).toBeVisible();
  await captureScreen(page, 'support/list');

  await getButton(page, /^Answered/).tap();
  await captureScreen(page, 'support/answered');

  await getButton(page, 'Write another message').tap();
  await getButton(page, /^Waiting for a reply/).tap();
  await captureScreen(page, 'support/waiting');

  await backend.put('/dev/tier', { email: user.email, tier: 'free' });
  await page.evaluate(() => localStorage.setItem('preview:notificationPermission', 'granted'));
  await page.reload();
  await getButton(page, /^Notification: Plotling support/).tap({ timeout: 60_000 });
  await getButton(page, 'Write another message').tap();
  await expect(page.getByText('Priority support')).toBeVisible();
  await captureScreen(page, 'support/locked');
});

test('account actions', async ({ page, backend, openApp, setOffline }) => {
  const user = await backend.createUser({ tier: 'cultivator' });
  await createWateredBed(user);
  await openApp(user);
  await setOffline(true);
  await page.getByRole('checkbox', { name: /^Water/ }).tap();
  await getButton(page, 'Settings').tap();

  await getButton(page, 'Sign out').tap();
  await captureScreen(page, 'account/sign-out');

  await getButton(page, 'Cancel').tap();
  await getButton(page, /^Delete account/).tap();
  await getButton(page, 'Delete my account').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account/delete-offline');
});
