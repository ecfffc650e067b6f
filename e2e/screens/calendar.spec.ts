import { createBed } from '@plotling/backend/test/gardenFixtures';
import { getButton, openTab } from '../support/actions';
import { getCropRow, searchCalendar, selectMonth } from '../support/calendarActions';
import { captureFullLength, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { acknowledgeCelebrations } from '../support/gardenScenarios';

test('calendar through the year', async ({ page, backend, openApp }) => {
  await backend.setClock('2027-01-08T10:00:00-06:00');
  const user = await backend.createUser();
  await createBed(user, { cropIds: ['lettuce'] });
  await acknowledgeCelebrations(user);
  await openApp(user);
  await openTab(page, 'Calendar');
  await expect(page.getByText('Nothing to start in January')).toBeVisible();
  await captureScreen(page, 'calendar/winter');

  await selectMonth(page, 'April');
  await captureScreen(page, 'calendar/month');

  await searchCalendar(page, 'artichoke');
  await captureScreen(page, 'calendar/search');

  await getButton(page, 'About Artichoke').tap();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'calendar/crop-unsuitable');

  await getButton(page, 'Close').tap();
  await expect(page.getByText('Hard to grow outdoors here')).toBeHidden();
  await page.getByRole('textbox').fill('xylophone');
  await captureScreen(page, 'calendar/no-results');
});

test('crop sheet', async ({ page, backend, openApp }) => {
  await openApp(await backend.createUser());
  await openTab(page, 'Calendar');
  await searchCalendar(page, 'tomato');
  await getButton(page, 'About Tomato').tap();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'calendar/crop');

  await page.getByRole('button', { name: /^Aphid/ }).tap();
  await page.getByText('When to plant here').scrollIntoViewIfNeeded();
  await captureFullLength(page, 'calendar/crop-full');

  await getButton(page, 'See why').first().tap();
  await page.getByText('slows whiteflies').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar/crop-neighbours');

  await getButton(page, 'Add to a bed').tap();
  await page.getByRole('dialog', { name: 'Add tomatoes to a bed' }).waitFor();
  await captureScreen(page, 'calendar/add-no-bed');
});

test('bed chooser in a frost-free climate', async ({ page, backend, openApp, setOffline }) => {
  await backend.setClock('2027-10-12T10:00:00-05:00');
  const user = await backend.createUser({ tier: 'grower', profile: { lat: 25.77, lon: -80.2 } });
  await createBed(user, { widthCells: 6, lengthCells: 3, cropIds: ['basil', null, 'lettuce', 'potato'] });
  await createBed(user, {
    name: 'The long narrow bed between the garage and the back fence',
    widthCells: 2,
    lengthCells: 1,
    sunClass: 'partial',
    cropIds: ['fennel'],
  });
  await createBed(user, {
    name: 'Herb box',
    widthCells: 3,
    lengthCells: 1,
    cropIds: ['mint', 'sage', 'chive'],
  });
  await acknowledgeCelebrations(user);
  await openApp(user);
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar/frost-free');

  await searchCalendar(page, 'tomato');
  await getCropRow(page, 'Tomato').tap();
  await page.getByRole('radio', { name: /^Kitchen bed/ }).tap();
  await captureScreen(page, 'calendar/add');

  await setOffline(true);
  await expect(getButton(page, 'Add to plan')).toBeDisabled();
  await captureScreen(page, 'calendar/add-offline');

  await page.getByRole('radio', { name: /^Herb box/ }).tap();
  await captureScreen(page, 'calendar/add-full');
});
