import { getButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { searchLocation } from '../support/onboardingActions';

let user;

test.beforeEach(async ({ page, backend, openApp }) => {
  user = await backend.createUser({ tier: 'grower' });
  await openApp(user);
  await getButton(page, 'Settings').tap();
});

test('a new location and a custom frost date are saved', async ({ page }) => {
  await getButton(page, /^Location/).tap();
  await searchLocation(page, 'london, uk');
  await getButton(page, /^Last frost/).tap();
  await getButton(page.getByRole('dialog'), /^Last frost/).tap();
  await page.getByLabel('Last frost', { exact: true }).fill('2027-04-15');
  await getButton(page, 'Done').tap();

  await getButton(page, 'Save').tap();

  await expect(getButton(page, /Zone 9a.*15 Apr/)).toBeVisible();
});

test('preferences changed offline sync after reconnecting', async ({ page, setOffline }) => {
  await setOffline(true);
  await page.getByRole('radio', { name: /Metric/ }).tap();
  await page.getByRole('switch', { name: 'Drought' }).tap();
  await expect(page.getByRole('switch', { name: 'Drought' })).not.toBeChecked();

  await setOffline(false);

  await expect
    .poll(async () => (await user.get('/me')).body)
    .toMatchObject({ units: 'metric', mutedAlertTypes: ['drought'] });
});

test('an unsaved zone survives leaving its screen', async ({ page }) => {
  await getButton(page, /^Zone and frost dates/).tap();
  await getButton(page, 'Warmer zone').tap();

  await getButton(page, 'Back').tap();
  await getButton(page, /^Zone and frost dates/).tap();

  await expect(getButton(page, /^Zone 5b/)).toBeVisible();
});

test('a purchase resumes the blocked action', async ({ page }) => {
  await getButton(page, /^Export your data/).tap();
  const download = page.waitForEvent('download');

  await getButton(page, 'Continue with Cultivator').tap();

  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
});
