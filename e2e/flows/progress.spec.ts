import { createBed, logCare, logHarvest } from '@plotling/backend/test/gardenFixtures';
import { getSnapshot, startNextSeason } from '@plotling/backend/test/progressFixtures';
import sharp from 'sharp';
import { getButton, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('a new badge is celebrated once', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await createBed(user);

  await openApp(user);

  await expect(page.getByTestId('celebration-banner')).toContainText('Bed maker');
  await expect(page.getByTestId('celebration-banner')).toBeHidden();
  expect((await getSnapshot(user)).celebrations).toEqual([]);
});

test("a tap on the harvest chart shows the month's weight in the user's units", async ({
  page,
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  const bed = await createBed(user, { cropIds: ['radish'], plantedOn: '2027-04-15' });
  await logHarvest(user, { plantId: bed.plants[0].id, weightG: 907 });
  await openApp(user);
  await openTab(page, 'Progress');

  await page.getByRole('img', { name: /^Harvest by month/ }).tap({ position: { x: 60, y: 80 } });

  await expect(page.getByText('May: 2 lb')).toBeVisible();
});

test("a tap on the heatmap shows the day's care", async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await logCare(user, { bedId: (await createBed(user)).id, at: '2027-05-10T09:00:00-05:00' });
  await openApp(user);
  await openTab(page, 'Progress');
  const heatmap = page.getByRole('img', { name: /^Care activity/ });
  const latestMonday = { x: (await heatmap.boundingBox()).width - 8, y: 28 };

  await heatmap.tap({ position: latestMonday });

  await expect(page.getByText('10 May: 1 log')).toBeVisible();
});

test('the progress card is shared as a PNG image', async ({ page, backend, openApp }) => {
  await openApp(await backend.createUser());
  await openTab(page, 'Progress');
  await getButton(page, 'Share your progress').tap();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share this card').tap(),
  ]);

  expect((await sharp(await download.path()).metadata()).format).toBe('png');
});

test('an offline check-in advances the weekly mission', async ({ page, backend, openApp, setOffline }) => {
  await openApp(await backend.createUser());
  await setOffline(true);

  await getButton(page, 'Check in').tap();

  await expect(page.getByRole('button', { name: /^This week/ })).toContainText('1 of');
});

test('an earlier season can be chosen', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await logCare(user, { bedId: (await createBed(user)).id });
  await backend.setClock('2028-04-01T10:00:00-05:00');
  await startNextSeason(user);
  await openApp(user);
  await openTab(page, 'Progress');

  await getButton(page, '2028, choose a season').tap();
  await getButton(page, '2027 season, Finished').tap();

  await expect(page.getByText('1 log on 1 day')).toBeVisible();
});
