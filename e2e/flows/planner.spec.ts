import { buildPlacements, getSuccessBody } from '@plotling/backend/test/gardenFixtures';
import { getButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { navigateToPlanner, openPlanner } from '../support/openPlanner';
import {
  dragCropToCell,
  getCell,
  getCentre,
  getTrayCrop,
  holdCropOverCell,
  startTouch,
  swipeBetween,
} from '../support/plannerActions';

const CONFLICT_RED = 'rgb(201, 54, 43)';
const COMPANION_GREEN = 'rgb(79, 138, 63)';
const MINIMUM_TOUCH_TARGET = 44;
const ZOOMED_CELL_SIZE = 56;

function expectTint(page, cellX, cellY, color) {
  return expect(getCell(page, cellX, cellY).getByTestId('cell-tint')).toHaveCSS('background-color', color);
}

function expectCell(page, cellX, cellY, content) {
  return expect(getCell(page, cellX, cellY)).toHaveAccessibleName(new RegExp(`: ${content}`));
}

async function dragElement(page, source, target) {
  await swipeBetween(page, await getCentre(source), await getCentre(target));
}

async function fetchStoredCropIds(user) {
  const beds = getSuccessBody(await user.get('/beds'));
  return beds.flatMap(({ plants }) => plants.map(({ cropId }) => cropId)).sort();
}

test('acceptance check 5: an antagonist in (2,2) beside a tomato in (1,1) marks both cells red', async ({
  page,
  backend,
  openApp,
}) => {
  await openPlanner({ page, backend, openApp });
  await dragCropToCell(page, 'Tomato', 1, 1);

  await dragCropToCell(page, 'Potato', 2, 2);

  await expectTint(page, 1, 1, CONFLICT_RED);
  await expectTint(page, 2, 2, CONFLICT_RED);
  await expect(page.getByText('Tomato and potato share blight.')).toBeVisible();
});

test('the drop preview turns red or green before release', async ({ page, backend, openApp }) => {
  await openPlanner({ page, backend, openApp }, { bed: { cropIds: ['tomato'] } });

  const touch = await holdCropOverCell(page, 'Potato', 1, 1);
  await expectTint(page, 1, 1, CONFLICT_RED);

  await touch.moveTo(await getCentre(getCell(page, 3, 3)));
  await expectTint(page, 3, 3, COMPANION_GREEN);
});

test('dragging moves, swaps and removes plants, and each can be undone', async ({
  page,
  backend,
  openApp,
}) => {
  await openPlanner({ page, backend, openApp }, { bed: { cropIds: ['tomato', 'basil'] } });

  await dragElement(page, getCell(page, 0, 0), getCell(page, 2, 2));
  await expectCell(page, 2, 2, 'Tomato');
  await expectCell(page, 0, 0, 'Empty');

  await dragElement(page, getCell(page, 2, 2), getCell(page, 1, 0));
  await expectCell(page, 1, 0, 'Tomato');
  await expectCell(page, 2, 2, 'Basil');

  await dragElement(page, getCell(page, 2, 2), page.getByTestId('crop-tray'));
  await expect(page.getByText('1 of 8 plants', { exact: true })).toBeVisible();

  await getButton(page, 'Undo').tap();
  await expectCell(page, 2, 2, 'Basil');
  await getButton(page, 'Undo').tap();
  await expectCell(page, 2, 2, 'Tomato');
  await getButton(page, 'Redo').tap();
  await expectCell(page, 2, 2, 'Basil');
});

test('a selected crop is planted in each tapped cell and saved', async ({ page, backend, openApp }) => {
  const { user } = await openPlanner({ page, backend, openApp });

  await getTrayCrop(page, 'Radish').tap();
  for (const cellX of [0, 1, 2]) await getCell(page, cellX, 3).tap();
  await expect(page.getByText('16×')).toHaveCount(3);
  await getButton(page, 'Save bed').tap();

  await expect(getButton(page, /^My first bed/)).toBeVisible();
  expect(await fetchStoredCropIds(user)).toEqual(['radish', 'radish', 'radish']);
});

test('the release of a mouse drag is not taken for a tap', async ({ page, backend, openApp }) => {
  await openPlanner({ page, backend, openApp }, { bed: { cropIds: ['tomato'] } });

  await getCell(page, 0, 0).dragTo(getCell(page, 2, 2), { steps: 6 });

  await expectCell(page, 2, 2, 'Tomato');
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Plant this square')).toHaveCount(0);
});

test('a sideways swipe scrolls the tray and lifts no crop', async ({ page, backend, openApp }) => {
  await openPlanner({ page, backend, openApp });
  const tray = page.getByTestId('crop-tray');
  const { x, y } = await getCentre(tray.getByRole('radio').nth(3));

  const touch = await startTouch(page, { x, y });
  await touch.moveTo({ x: x - 180, y: y - 20 });

  await expect.poll(() => tray.evaluate((element) => element.scrollLeft)).toBeGreaterThan(100);
  await expect(page.getByTestId('dragged-crop')).toHaveCount(0);
});

test('the draft survives a failed save and an offline restart', async ({
  page,
  backend,
  openApp,
  setOffline,
}) => {
  await openPlanner({ page, backend, openApp });
  await dragCropToCell(page, 'Radish', 2, 1);
  await setOffline(true);
  await getButton(page, 'Save bed').tap();
  await expect(page.getByText('Not saved yet. Your plan is kept.')).toBeVisible();

  await page.reload();
  await navigateToPlanner(page);

  await expectCell(page, 2, 1, 'Radish');
});

test('after a refused save, the draft keeps a plant that another device added', async ({
  page,
  backend,
  openApp,
}) => {
  const { user, bed } = await openPlanner({ page, backend, openApp }, { bed: { cropIds: [null, 'basil'] } });
  await dragCropToCell(page, 'Radish', 0, 0);
  getSuccessBody(
    await user.put(`/beds/${bed.id}`, { ...bed, plants: [...bed.plants, ...buildPlacements(['tomato'])] }),
  );

  await getButton(page, 'Save bed').tap();
  await expect(page.getByText('This bed was changed elsewhere')).toBeVisible();
  await getButton(page, 'Save bed').tap();

  await expect.poll(() => fetchStoredCropIds(user)).toEqual(['basil', 'radish', 'tomato']);
});

test('a ninth plant on Free opens the upgrade sheet and is planted after the upgrade', async ({
  page,
  backend,
  openApp,
}) => {
  await openPlanner({ page, backend, openApp }, { bed: { cropIds: Array(8).fill('lettuce') } });

  await dragCropToCell(page, 'Radish', 0, 3);
  await expectCell(page, 0, 3, 'Empty');
  await getButton(page, 'Continue with Grower').tap();

  await expectCell(page, 0, 3, 'Radish');
});

test.describe('a 12 x 12 bed at 320 px', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page, backend, openApp }) => {
    const bed = { widthCells: 12, lengthCells: 12, cropIds: ['tomato'] };
    await openPlanner({ page, backend, openApp }, { bed });
  });

  async function measureCellSize(page) {
    return Math.round((await getCell(page, 0, 0).boundingBox()).width);
  }

  async function zoomIn(page) {
    await getButton(page, 'Zoom in').tap();
    await expect.poll(() => measureCellSize(page)).toBe(ZOOMED_CELL_SIZE);
  }

  test('a pinch enlarges the cells to touch targets', async ({ page }) => {
    const { x, y } = await getCentre(page.getByTestId('bed-viewport'));

    const touch = await startTouch(page, { x: x - 15, y }, { x: x + 15, y });
    await touch.moveTo({ x: x - 35, y }, { x: x + 35, y });
    await touch.moveTo({ x: x - 150, y }, { x: x + 150, y });
    await touch.endTouch();

    await expect.poll(() => measureCellSize(page)).toBeGreaterThanOrEqual(MINIMUM_TOUCH_TARGET);
  });

  test('panning reaches the far corner, where a crop can be dropped', async ({ page }) => {
    await zoomIn(page);
    const { x, y } = await getCentre(page.getByTestId('bed-viewport'));

    for (let swipeCount = 0; swipeCount < 5; swipeCount++) {
      await swipeBetween(page, { x: x + 80, y: y + 80 }, { x: x - 100, y: y - 100 });
    }
    await dragCropToCell(page, 'Radish', 11, 11);

    await expectCell(page, 11, 11, 'Radish');
  });

  test('a long press lifts a plant while zoomed', async ({ page }) => {
    await zoomIn(page);

    const touch = await startTouch(page, await getCentre(getCell(page, 0, 0)));
    await expect(page.getByTestId('dragged-crop')).toBeVisible();
    await touch.moveTo(await getCentre(getCell(page, 2, 1)));
    await touch.endTouch();

    await expectCell(page, 2, 1, 'Tomato');
  });
});
