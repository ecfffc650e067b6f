import { buildPlacements } from '@plotling/backend/test/gardenFixtures';
import { getButton } from '../support/actions';
import { captureScreen, captureViewport } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openPlanner } from '../support/openPlanner';
import {
  dragCropToCell,
  getCell,
  getTrayCrop,
  holdCropOverCell,
  waitUntilSheetsClose,
} from '../support/plannerActions';

const MIXED_CROP_IDS = [
  ...['tomato', null, 'pepper', null],
  ...[null, 'potato', null, null],
  ...[null, null, null, null],
  ...['marigold', 'lettuce', 'carrot', 'onion'],
];
const ROW_CROP_IDS = [
  'corn',
  'pole-bean',
  'tomato',
  'basil',
  'pepper',
  null,
  'kale',
  'onion',
  'pea',
  'lettuce',
  'marigold',
  'strawberry',
];

async function closeSheet(page) {
  await getButton(page, 'Close').tap();
  await waitUntilSheetsClose(page);
}

async function captureSheet(page, title, name) {
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  await captureScreen(page, `planner/${name}`);
}

test('new bed', async ({ page, backend, openApp }) => {
  await openPlanner({ page, backend, openApp });
  await captureScreen(page, 'planner/empty');

  await getButton(page, 'Tips').tap();
  await captureSheet(page, 'Size and soil tips', 'advice');
  await closeSheet(page);

  await getButton(page, /^Bed size/).tap();
  await captureSheet(page, 'Bed details', 'details');
  await closeSheet(page);

  await getButton(page, 'Ideas').tap();
  await captureSheet(page, 'Starter plans', 'starter-plans');
  await getButton(page, /^Salad bowl/).tap();
  await waitUntilSheetsClose(page);
  await getTrayCrop(page, 'Lettuce').tap();
  await captureScreen(page, 'planner/selected-crop');

  await getButton(page, 'More options').tap();
  await captureSheet(page, 'More options', 'menu');
  await getButton(page, /^Shopping list/).tap();
  await captureSheet(page, 'Shopping list', 'shopping-list');
});

test('bed with a conflict', async ({ page, backend, openApp, setOffline }) => {
  await openPlanner({ page, backend, openApp }, { bed: { cropIds: MIXED_CROP_IDS } });
  await captureScreen(page, 'planner/conflict');

  await getCell(page, 0, 0).tap();
  await captureSheet(page, 'Tomato', 'plant');
  await closeSheet(page);

  await getCell(page, 1, 0).tap();
  await captureSheet(page, 'Plant this square', 'picker');
  await page.getByLabel('Search crops').fill('zzzz');
  await captureSheet(page, 'No crops found', 'picker-empty');
  await closeSheet(page);

  const touch = await holdCropOverCell(page, 'Basil', 3, 1);
  await expect(page.getByText('Let go to plant the basil here')).toBeVisible();
  await captureViewport(page, 'planner/drag');
  await touch.endTouch();

  await setOffline(true);
  await getButton(page, 'Save bed').tap();
  await expect(page.getByText('Not saved yet. Your plan is kept.')).toBeVisible();
  await captureScreen(page, 'planner/offline');
});

test('growing bed', async ({ page, backend, openApp }) => {
  const bed = {
    name: 'The long bed behind the garage, next to the old apple tree',
    widthCells: 6,
    lengthCells: 3,
    sunClass: 'partial',
    cropIds: ['lettuce', 'radish', null, 'kale', null, 'beet'],
    plantedOn: '2027-05-01',
  };
  await openPlanner(
    { page, backend, openApp },
    { bed, tier: 'grower', profile: { lat: 51.5, lon: -0.12, units: 'metric' } },
  );
  await dragCropToCell(page, 'Tomato', 1, 1);
  await captureScreen(page, 'planner/hints');

  await getButton(page, /See all advice$/).tap();
  await captureSheet(page, 'Check your plan', 'issues');
  await closeSheet(page);

  await getButton(page, /^Bed size/).tap();
  await getButton(page, 'Decrease width').tap();
  await captureSheet(page, "1 plant won't fit", 'shrink');
});

test('largest bed', async ({ page, backend, openApp }) => {
  const plants = buildPlacements(
    ROW_CROP_IDS.flatMap((cropId) => Array(12).fill(cropId)),
    12,
  );
  await openPlanner(
    { page, backend, openApp },
    { tier: 'cultivator', bed: { widthCells: 12, lengthCells: 12, plants } },
  );
  await captureScreen(page, 'planner/largest');

  await getButton(page, 'Zoom in').tap();
  await captureScreen(page, 'planner/largest-zoomed');
});
