import { createBed, logCare, logHarvest } from '@plotling/backend/test/gardenFixtures';
import {
  acknowledgeCelebrations,
  checkInOnDates,
  insertPhotoScore,
  startNextSeason,
} from '@plotling/backend/test/progressFixtures';
import { listDates } from '@plotling/core/progress/calendarPeriods';
import { getButton, openTab } from '../support/actions';
import { captureFullLength, captureScreen, captureViewport } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createUserWithHistory } from '../support/seasonHistory';

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

test('progress with two seasons', async ({ page, backend, openApp }) => {
  test.slow();
  await openApp(await createUserWithHistory(backend));
  await page.getByRole('button', { name: /^This week/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress/today-tiles');

  await page.getByRole('button', { name: /day streak/ }).tap();
  await expect(page.getByLabel('15 Sep, Freeze used')).toBeVisible();
  await captureScreen(page, 'progress/streak');
  await getButton(page, 'Close').tap();

  await openTab(page, 'Progress');
  await expect(page.getByText(/on last season/)).toBeVisible();
  await captureScreen(page, 'progress/overview');

  await page.getByRole('img', { name: /^Harvest by month/ }).tap();
  await page.getByRole('img', { name: /^Care activity/ }).tap();
  await scrollToHeading(page, 'Harvest');
  await captureScreen(page, 'progress/harvest-and-care');

  await scrollToHeading(page, 'Weekly mission');
  await captureScreen(page, 'progress/missions');

  await scrollToHeading(page, '2027 season');
  await captureScreen(page, 'progress/crops-and-health');

  await getButton(page, '2027, choose a season').tap();
  await expect(page.getByText('Growing now')).toBeVisible();
  await captureScreen(page, 'progress/season-picker');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Write my summary').tap();
  await expect(page.getByText('What did well', { exact: true })).toBeVisible();
  await scrollToHeading(page, 'Season summary');
  await captureScreen(page, 'progress/summary');

  await page.getByRole('button', { name: /^Compare seasons/ }).tap();
  await expect(page.getByText('Total weight')).toBeVisible();
  await captureScreen(page, 'progress/comparison');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Share your progress').tap();
  await expect(page.getByTestId('share-card')).toBeVisible();
  await captureScreen(page, 'progress/share');
  await getButton(page, 'Back').tap();

  await page.getByRole('button', { name: /^Rank \d+ of 10/ }).tap();
  await captureScreen(page, 'progress/ranks');
  await captureFullLength(page, 'progress/ranks-full');
  await getButton(page, 'Back').tap();

  await getButton(page, 'See all badges').tap();
  await captureScreen(page, 'progress/badges');
  await captureFullLength(page, 'progress/badges-full');
  await getButton(page, 'Devoted, Not earned yet').tap();
  await expect(page.getByText('Log care 200 times.')).toBeVisible();
  await captureScreen(page, 'progress/badge-locked');
});

test('progress of a new account', async ({ page, backend, openApp }) => {
  await backend.setClock('2027-05-15T10:00:00-05:00');
  await openApp(await backend.createUser());
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText(/Open-Meteo/)).toBeVisible();
  await page.getByRole('button', { name: /^This week/ }).evaluate((tile) => tile.scrollIntoView());
  await captureViewport(page, 'progress/today-tiles-weekend');

  await openTab(page, 'Progress');
  await expect(page.getByText('Your season in pictures')).toBeVisible();
  await captureScreen(page, 'progress/empty');
  await captureFullLength(page, 'progress/empty-full');

  await page.getByRole('button', { name: /^Compare seasons/ }).tap();
  await captureScreen(page, 'progress/comparison-empty');
});

test('progress with one point and a new rank', async ({ page, backend, openApp }) => {
  const user = await backend.createUser({ tier: 'grower' });
  const bed = await createBed(user, { cropIds: ['radish'], plantedOn: '2027-04-15' });
  const plantId = bed.plants[0].id;
  await logCare(user, { bedId: bed.id });
  await insertPhotoScore(backend.dependencies, user, { plantId, localDate: '2027-05-11', score: 84 });
  await logHarvest(user, { plantId, weightG: 120 });
  await acknowledgeCelebrations(user);
  await logHarvest(user, { plantId, weightG: 90 });
  await openApp(user);
  await expect(page.getByTestId('celebration-banner')).toBeInViewport({ ratio: 1 });
  await captureViewport(page, 'progress/celebration');

  await expect(page.getByTestId('celebration-banner')).toBeHidden();
  await page.getByRole('button', { name: /^This week/ }).tap();
  await expect(page.getByText('Weekly mission')).toBeVisible();
  await captureScreen(page, 'progress/weekly-mission');
  await getButton(page, 'Close').tap();

  await openTab(page, 'Progress');
  await captureScreen(page, 'progress/rank-up');
  await getButton(page, 'Keep growing').tap();
  await captureFullLength(page, 'progress/one-point-full');
});

test('streak after a used Freeze', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  await checkInOnDates(user, listDates({ startDate: '2027-05-02', endDate: '2027-05-09' }));
  await acknowledgeCelebrations(user);
  await openApp(user);
  await page.getByRole('button', { name: /day streak/ }).tap();
  await expect(page.getByLabel('10 May, Freeze used')).toBeVisible();
  await captureScreen(page, 'progress/streak-frozen');
});

test('progress with three southern seasons', async ({ page, backend, openApp }) => {
  const user = await backend.createUser({ profile: { lat: -37.81, lon: 144.96 } });
  for (const year of [2027, 2028]) {
    await backend.setClock(`${year}-09-01T10:00:00-05:00`);
    await startNextSeason(user);
  }
  await acknowledgeCelebrations(user);
  await openApp(user);
  await openTab(page, 'Progress');
  await expect(page.getByText('Spring challenges')).toBeVisible();
  await captureScreen(page, 'progress/southern');

  await page.getByRole('button', { name: /^Compare seasons/ }).tap();
  await expect(page.getByText('Total weight')).toBeVisible();
  await captureScreen(page, 'progress/comparison-pickers');
});

test('progress that is still loading', async ({ page, backend, openApp }) => {
  await page.route(`${backend.url}/badges`, () => {});
  await openApp(await backend.createUser());
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress/loading');
});

test('progress that is first opened offline', async ({ page, backend, openApp, setOffline }) => {
  await openApp(await backend.createUser());
  await setOffline(true);
  await openTab(page, 'Progress');
  await expect(page.getByText('No signal here')).toBeVisible();
  await captureScreen(page, 'progress/offline');
});

test('progress that fails to load', async ({ page, backend, openApp }) => {
  await page.route(`${backend.url}/badges`, (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error' },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await openApp(await backend.createUser());
  await openTab(page, 'Progress');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'progress/error');
});
