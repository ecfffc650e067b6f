import { getButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { searchLocation } from '../support/onboardingActions';

let user;

test.beforeEach(async ({ backend, openApp }) => {
  user = await backend.createUser({ profile: null });
  await openApp(user);
});

async function startJourney(page) {
  await getButton(page, 'Start my journey').tap();
  await expect(page.getByText('Step 1 of 7', { exact: true }).filter({ visible: true })).toBeVisible();
}

test('acceptance check 1: a postcode leads to a zone, step 1 and a Today without plants', async ({
  page,
}) => {
  await searchLocation(page, '55401');
  await expect(page.getByText('Zone 5a', { exact: true })).toBeVisible();

  await startJourney(page);
  await getButton(page, 'Close the journey').tap();

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await expect(page.getByText('No plants yet')).toBeVisible();
});

test('the device location is saved to the nearest kilometre, with the units of the locale', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -37.81362, longitude: 144.96306 });

  await getButton(page, 'Use my location').tap();
  await startJourney(page);

  expect((await user.get('/me')).body).toMatchObject({
    lat: -37.81,
    lon: 144.96,
    timeZone: 'Australia/Melbourne',
    units: 'us',
  });
});

test('an unknown postcode can be finished with the zone picker', async ({ page }) => {
  await searchLocation(page, '00000');
  await expect(page.getByRole('alert')).toContainText("isn't a US or Canadian postcode");

  await getButton(page, 'Choose my zone myself').tap();
  await getButton(page, 'Colder zone').tap();
  await startJourney(page);

  expect((await user.get('/today')).body).toMatchObject({
    user: { zone: '6b', timeZone: 'America/Chicago' },
    forecast: null,
  });
});
