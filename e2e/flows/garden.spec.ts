import { insertLargeGarden } from '@plotling/backend/test/largeGarden';
import { getButton, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { closeSheet, createWateredBed, openBed, openPlant } from '../support/gardenScenarios';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

test('acceptance check 3: a Free user with one bed gets the upgrade sheet instead of a second bed', async ({
  page,
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  await createWateredBed(user);
  await openApp(user);
  await openTab(page, 'Garden');

  await getButton(page, 'Add a bed').tap();

  await expect(page.getByText('Room for another bed')).toBeVisible();
  expect((await user.get('/beds')).body).toHaveLength(1);
});

test('acceptance check 12: a removed plant leaves the grid and its alerts are resolved', async ({
  page,
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ tier: 'cultivator' });
  await createWateredBed(user, { cropId: 'pea', plantedOn: '2027-03-14' });
  await backend.post('/dev/jobs/alerts');
  expect((await user.get('/alerts')).body).not.toEqual([]);
  await openApp(user);
  await openBed(page);
  await openPlant(page, 'Pea');

  await getButton(page, 'Plant options').tap();
  await getButton(page, /^Remove/).tap();
  await getButton(page, 'Remove plant').tap();

  await expect(getButton(page, /^Add plants/)).toBeVisible();
  await expect(getButton(page, /^Pea/)).toHaveCount(0);
  await expect.poll(async () => (await user.get('/alerts')).body).toEqual([]);
});

test('shows a planting date of 1 May in Chicago', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await createWateredBed(user, { plantedOn: '2027-05-01' });
  await openApp(user);
  await openBed(page);

  await openPlant(page, 'Tomato');

  await expect(page.getByText('Planted 1 May')).toBeVisible();
});

test('keeps a half-typed harvest, and ends the plant with a final harvest', async ({
  page,
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  const [plant] = (await createWateredBed(user)).plants;
  await openApp(user);
  await openBed(page);
  await openPlant(page, 'Tomato');
  await getButton(page, 'Log harvest').tap();
  await page.getByLabel('How many').fill('12');
  await closeSheet(page);
  await getButton(page, 'Back').tap();
  await openPlant(page, 'Tomato');

  await getButton(page, 'Log harvest').tap();
  await page.getByRole('switch', { name: 'Final harvest' }).tap();
  await getButton(page, 'Save harvest').tap();
  await getButton(page, 'Save and finish plant').tap();

  await expect(page.getByText('Harvested 11 May')).toBeVisible();
  await expect(getButton(page, /^Delete 12 picked/)).toBeVisible();
  await expect.poll(async () => (await user.get(`/plants/${plant.id}`)).body.status).toBe('harvested');
});

test('drafts a question for the coach from Plant detail', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await createWateredBed(user);
  await openApp(user);
  await openBed(page);
  await openPlant(page, 'Tomato');

  await getButton(page, /^Ask the coach/).tap();

  await expect(page.getByLabel('Your question')).toHaveValue('How do I care for my tomatoes?');
});

test('renames and deletes a bed', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await createWateredBed(user);
  await openApp(user);
  await openBed(page);

  await getButton(page, 'Bed options').tap();
  await getButton(page, 'Rename').tap();
  await page.getByLabel('Bed name').fill('Patio');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name: 'Patio' })).toBeVisible();

  await getButton(page, 'Bed options').tap();
  await getButton(page, 'Delete bed').tap();
  await expect(page.getByRole('heading', { name: 'Delete Patio?' })).toBeVisible();
  await getButton(page, 'Delete bed').tap();
  await expect(page.getByRole('heading', { name: 'Your first bed starts here' })).toBeVisible();
});

test('virtualises, pages and caches a garden of 20 beds, 1,000 plants and 50,000 logs', async ({
  page,
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ tier: 'cultivator' });
  await insertLargeGarden(backend.dependencies.database.$client, user.id);
  await openApp(user);

  await openTab(page, 'Garden');
  await getButton(page, 'Bed 1').waitFor();
  expect(await getButton(page, /^Bed \d+$/).count()).toBeLessThan(10);

  await getButton(page, 'Bed 1').tap();
  const pageCursors = new Set();
  page.on('request', (request) => pageCursors.add(new URL(request.url()).searchParams.get('beforeId')));
  const logRows = page.getByLabel(/^Delete /);
  await expect(async () => {
    await logRows.last().scrollIntoViewIfNeeded();
    expect(pageCursors.size).toBeGreaterThan(5);
  }).toPass({ intervals: [100] });
  expect(await logRows.count()).toBeLessThan(100);

  const rowSizes = await page.evaluate(() =>
    Object.values(localStorage).map((value) => new Blob([value]).size),
  );
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});
