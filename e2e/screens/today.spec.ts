import { createBed, saveRoutine } from '@plotling/backend/test/gardenFixtures';
import { getButton } from '../support/actions';
import { captureFullLength, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  acknowledgeCelebrations,
  closeSheet,
  createTendedGarden,
  createWateredBed,
  setWeather,
} from '../support/gardenScenarios';

test('Today with tasks', async ({ page, backend, openApp, setOffline }) => {
  const user = await backend.createUser({ tier: 'grower' });
  await setWeather(backend, { rainMm: [0, 0, 0, 9] });
  await createTendedGarden(user);
  await openApp(user);
  await captureScreen(page, 'today/tasks');
  await captureFullLength(page, 'today/tasks-full');

  await getButton(page, 'Options for Water the Kitchen bed').tap();
  await captureScreen(page, 'today/task-sheet');
  await closeSheet(page);

  await setOffline(true);
  await page.getByRole('checkbox', { name: /^Water/ }).tap();
  await captureScreen(page, 'today/offline');
});

test('Today without plants', async ({ page, backend, openApp }) => {
  await openApp(await backend.createUser());
  await captureScreen(page, 'today/no-plants');
});

test('Today when all is done and rain postpones watering', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  const bed = await createBed(user, { cropIds: ['tomato'], plantedOn: '2027-05-01' });
  await saveRoutine(user, bed.id, [
    { type: 'water', intervalDays: 2 },
    { type: 'pestCheck', intervalDays: 7 },
  ]);
  await setWeather(backend, { rainMm: [12] });
  await acknowledgeCelebrations(user);
  await openApp(user);
  await page.getByRole('checkbox', { name: /^Check/ }).tap();
  await captureScreen(page, 'today/all-done');
});

test('Today in late winter, before planting', async ({ page, backend, openApp }) => {
  await backend.setClock('2027-03-29T10:00:00-05:00');
  const user = await backend.createUser();
  await createBed(user, { cropIds: ['tomato', 'pea', 'radish', 'basil'] });
  await acknowledgeCelebrations(user);
  await openApp(user);
  await captureScreen(page, 'today/preparation');

  await getButton(page, /^Plant the/).tap();
  await captureScreen(page, 'today/planting-sheet');
});

test('Today in a new year, with plants that nobody ended', async ({ page, backend, openApp }) => {
  const user = await backend.createUser({ tier: 'cultivator' });
  await createTendedGarden(user);
  await backend.setClock('2028-01-11T10:00:00-06:00');
  await backend.post('/dev/jobs/alerts');
  await openApp(user);
  const clearingTask = getButton(page, /^Check for finished plants/);
  await clearingTask.waitFor();
  await captureFullLength(page, 'today/winter-full');

  await clearingTask.tap();
  await page.getByRole('checkbox', { name: 'Tomato' }).tap();
  await captureScreen(page, 'today/clearing-sheet');
  await closeSheet(page);

  await getButton(page, /^Frost tonight/).tap();
  await captureFullLength(page, 'alerts/frost-winter-full');
});

test('Today without a location', async ({ page, backend, openApp }) => {
  await openApp(await backend.createUser({ profile: { zone: '6b' } }));
  await getButton(page, /^Add a location/).waitFor();
  await captureFullLength(page, 'today/no-location-full');
});

test('Today when its first request fails', async ({ page, backend, openApp }) => {
  await page.route(`${backend.url}/today`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await openApp(await backend.createUser());
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'today/error');
});

test('Today with a rejected entry', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  const bed = await createWateredBed(user);
  await setWeather(backend);
  await acknowledgeCelebrations(user);
  await openApp(user);
  await getButton(page, 'Options for Water the Kitchen bed').tap();
  await saveRoutine(user, bed.id, []);
  await getButton(page, '3 days').tap();
  await getButton(page, 'Review').tap();
  await captureScreen(page, 'today/rejected-entries');
});
