import { createBed } from '@plotling/backend/test/gardenFixtures';
import { getButton, openTab } from '../support/actions';
import { captureFullLength, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  acknowledgeCelebrations,
  closeSheet,
  createTendedGarden,
  openBed,
  openPlant,
  setWeather,
} from '../support/gardenScenarios';

async function openTendedGarden({ backend, openApp }) {
  const user = await backend.createUser({ tier: 'grower' });
  await setWeather(backend);
  await createTendedGarden(user);
  await openApp(user);
}

test('beds', async ({ page, backend, openApp }) => {
  await openTendedGarden({ backend, openApp });
  await openTab(page, 'Garden');
  await captureScreen(page, 'garden/beds');

  await openBed(page);
  await captureScreen(page, 'garden/bed');
  await captureFullLength(page, 'garden/bed-full');

  await getButton(page, 'Bed options').tap();
  await captureScreen(page, 'garden/bed-menu');
  await getButton(page, 'Care routine').tap();
  await captureScreen(page, 'garden/routine');
});

test('plants', async ({ page, backend, openApp }) => {
  await openTendedGarden({ backend, openApp });
  await openBed(page);
  await openPlant(page, 'Tomato');
  await captureScreen(page, 'garden/plant');

  await getButton(page, 'Log care').tap();
  await captureScreen(page, 'garden/log-care');
  await closeSheet(page);

  await getButton(page, 'Log harvest').tap();
  await getButton(page, 'Save harvest').tap();
  await captureScreen(page, 'garden/log-harvest');
  await page.getByLabel('How many').fill('4');
  await page.getByRole('switch', { name: 'Final harvest' }).tap();
  await getButton(page, 'Save harvest').tap();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'garden/final-harvest');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Save harvest').waitFor();
  await closeSheet(page);

  await getButton(page, 'Plant options').tap();
  await getButton(page, /^Edit details/).tap();
  await page.getByLabel('Variety', { exact: true }).waitFor();
  await captureScreen(page, 'garden/edit-plant');
  await closeSheet(page);

  await getButton(page, 'Back').tap();
  await openPlant(page, 'Radish');
  await page.getByRole('heading', { name: 'Harvests' }).waitFor();
  await captureFullLength(page, 'garden/plant-full');
});

test('an empty garden', async ({ page, backend, openApp, setOffline }) => {
  await openApp(await backend.createUser());
  await setOffline(true);
  await openTab(page, 'Garden');
  await captureScreen(page, 'garden/empty-offline');
});

test('a Free garden with long names', async ({ page, backend, openApp }) => {
  const user = await backend.createUser();
  const bed = await createBed(user, {
    name: 'The long bed behind the garage where the old swing once was',
    widthCells: 12,
    lengthCells: 4,
    cropIds: ['tomato', null, 'strawberry'],
  });
  await user.patch(`/plants/${bed.plants[0].id}`, {
    plantedOn: '2027-04-20',
    variety: 'Grandmother Josephine’s Giant Striped Heirloom Beefsteak',
  });
  await acknowledgeCelebrations(user);
  await openApp(user);
  await openBed(page, bed.name);
  await captureScreen(page, 'garden/bed-long-name');

  await openPlant(page, 'Tomato');
  await captureScreen(page, 'garden/plant-locked');
  await getButton(page, 'Back').tap();
  await openPlant(page, 'Strawberry');
  await captureScreen(page, 'garden/plant-planned');
});

test('seasons', async ({ page, backend, openApp }) => {
  const user = await backend.createUser({ tier: 'grower' });
  const bed = await createTendedGarden(user);
  await backend.setClock('2028-03-10T10:00:00-06:00');
  for (const { id } of bed.plants)
    await user.patch(`/plants/${id}`, { status: 'harvested', endedOn: '2027-09-20' });
  await user.post('/seasons', { previousSeasonId: bed.seasonId });
  await acknowledgeCelebrations(user);
  await openApp(user);
  await openTab(page, 'Garden');
  await getButton(page, 'Seasons').tap();
  await captureScreen(page, 'garden/seasons');

  await getButton(page, /^2027 season/).tap();
  await getButton(page, 'Show 5 more').waitFor();
  await captureScreen(page, 'garden/past-season');
  await getButton(page, 'Show 5 more').tap();
  await openPlant(page, 'Radish');
  await page.getByRole('heading', { name: 'Harvests' }).waitFor();
  await captureScreen(page, 'garden/plant-ended');
});
