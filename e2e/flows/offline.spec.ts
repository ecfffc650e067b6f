import { acknowledgeCelebrations } from '@plotling/backend/test/progressFixtures';
import { getButton, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createWateredBed, openBed, setWeather } from '../support/gardenScenarios';

const TABS = ['Garden', 'Coach', 'Calendar', 'Progress', 'Today'];
let user;

test.beforeEach(async ({ backend }) => {
  user = await backend.createUser();
  await createWateredBed(user);
  // Otherwise the acknowledgement of a badge can join the pending writes.
  await acknowledgeCelebrations(user);
  await setWeather(backend);
});

function getWaterTask(page) {
  return page.getByRole('checkbox', { name: /^Water the Kitchen bed/ });
}

function waitForSavedCache(page) {
  return page.waitForFunction(
    (key) => localStorage.getItem(key)?.includes('Kitchen bed'),
    `account:${user.id}:queryCache`,
  );
}

async function getServerLogs() {
  return (await user.get('/care-logs')).body;
}

test('acceptance check 9: an offline water log shows at once, earns 10 XP and syncs later', async ({
  page,
  openApp,
  setOffline,
}) => {
  await openApp(user);
  await getWaterTask(page).waitFor();
  await setOffline(true);

  await getWaterTask(page).tap();

  await expect(getWaterTask(page)).toBeChecked();
  await expect(page.getByText('10 of 100 XP')).toBeVisible();
  await expect(page.getByText(/1 change will sync/)).toBeVisible();
  expect(await getServerLogs()).toEqual([]);

  await setOffline(false);
  await expect.poll(getServerLogs).toHaveLength(1);
  expect((await user.get('/me')).body.xp).toBe(10);
});

test('syncs one log when two are queued and one is deleted', async ({ page, openApp, setOffline }) => {
  await openApp(user);
  await openBed(page);
  await setOffline(true);
  await getButton(page, 'Water bed').tap();
  await getButton(page, 'Feed bed').tap();
  await getButton(page, /^Delete Watered/).tap();
  await getButton(page, 'Delete').tap();

  const deletion = page.waitForResponse(
    (response) => response.request().method() === 'DELETE' && response.url().includes('/care-logs/'),
  );
  await setOffline(false);
  await deletion;

  expect(await getServerLogs()).toMatchObject([{ type: 'feed' }]);
});

test('opens every tab in an offline cold start with an expired JWT', async ({
  page,
  backend,
  openApp,
  setOffline,
}) => {
  await backend.setClock('2027-05-11T06:00:00-05:00');
  const expiredTokens = await user.createTokens();
  await backend.setClock('2027-05-11T10:00:00-05:00');
  await openApp(user);
  await waitForSavedCache(page);
  await setOffline(true);
  await getWaterTask(page).tap();
  await expect(getWaterTask(page)).toBeChecked();

  await openApp({ createTokens: () => expiredTokens });

  for (const name of TABS) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await expect(getWaterTask(page)).toBeChecked();
});

test('shows a second account nothing of the first', async ({ page, backend, openApp, setOffline }) => {
  const secondUser = await backend.createUser();
  await openApp(user);
  await waitForSavedCache(page);
  await setOffline(true);
  await getButton(page, 'Check in').tap();
  await expect(page.getByText('See you tomorrow')).toBeVisible();

  await openApp(secondUser);
  await expect(page.getByRole('heading', { name: 'No signal here' })).toBeVisible();
  await setOffline(false);

  await expect(page.getByText('No plants yet')).toBeVisible();
  await expect(getButton(page, 'Check in')).toBeVisible();
  expect((await secondUser.get('/me')).body.xp).toBe(0);
});

test('shows an error with Retry when the task request returns 500', async ({ page, backend, openApp }) => {
  await page.route(`${backend.url}/today`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await openApp(user);
  await getButton(page, 'Retry').waitFor();
  await expect(page.getByText(/nothing due|500/i)).toHaveCount(0);

  await page.unroute(`${backend.url}/today`);
  await getButton(page, 'Retry').tap();

  await expect(getWaterTask(page)).toBeVisible();
});
