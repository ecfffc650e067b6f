import { getButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { searchLocation } from '../support/onboardingActions';

test.beforeEach(async ({ backend, openApp }) => {
  await openApp(await backend.createUser({ profile: null }));
});

test('location search', async ({ page, setOffline }) => {
  await captureScreen(page, 'onboarding/location');

  await getButton(page, 'Use my location').tap();
  await expect(page.getByText(/can't see your location/)).toBeVisible();
  await captureScreen(page, 'onboarding/location-denied');

  await searchLocation(page, '00000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'onboarding/unknown-postcode');

  await searchLocation(page, 'London');
  await expect(page.getByText('Which one is yours?')).toBeVisible();
  await captureScreen(page, 'onboarding/towns');

  await setOffline(true);
  await getButton(page, /England/).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'onboarding/offline');

  await getButton(page, 'Your account').tap();
  await captureScreen(page, 'onboarding/account');
});

test('zone', async ({ page }) => {
  await searchLocation(page, '55401');
  await expect(page.getByText('Minneapolis, MN')).toBeVisible();
  await captureScreen(page, 'onboarding/zone');

  await getButton(page, /^Zone 5a/).tap();
  await captureScreen(page, 'onboarding/zone-picker');

  await page.getByRole('radio', { name: 'Zone 4b' }).tap();
  await getButton(page, /^Last frost/).tap();
  await captureScreen(page, 'onboarding/frost-dates');
});

test('uncertain zones', async ({ page }) => {
  await searchLocation(page, 'Nairobi');
  await expect(page.getByText('This is a rough estimate')).toBeVisible();
  await captureScreen(page, 'onboarding/zone-rough');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Choose my zone myself').tap();
  await page.getByRole('radio', { name: 'South of equator' }).tap();
  await captureScreen(page, 'onboarding/zone-without-location');
});
