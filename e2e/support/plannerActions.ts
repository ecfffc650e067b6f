import { expect } from '@playwright/test';
import { getButton } from './actions';

const MOVE_STEP_COUNT = 6;
/** An upward movement that takes a crop out of the tray. */
const LIFT_DISTANCE = 40;
/** Chromium treats the release of a moving finger as a fling, and suppresses the tap that interrupts it. */
const RELEASE_DELAY_MS = 200;

/** Cells count from 0. Their labels count from 1. */
export function getCell(page, cellX, cellY) {
  return page.getByLabel(`Row ${cellY + 1}, column ${cellX + 1}:`);
}

export function getTrayCrop(page, cropName) {
  return page.getByTestId('crop-tray').getByLabel(cropName, { exact: true });
}

export async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger on each of `startPoints`, with real touch events. */
export async function startTouch(page, ...startPoints) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  let currentPoints = startPoints;
  await dispatchTouch('touchStart', startPoints);

  return {
    async moveTo(...targets) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const progress = step / MOVE_STEP_COUNT;
        const points = currentPoints.map(({ x, y }, index) => ({
          x: x + (targets[index].x - x) * progress,
          y: y + (targets[index].y - y) * progress,
        }));
        await dispatchTouch('touchMove', points);
      }
      currentPoints = targets;
    },
    async endTouch() {
      await page.waitForTimeout(RELEASE_DELAY_MS);
      await dispatchTouch('touchEnd', []);
      await session.detach();
    },
  };
}

export async function swipeBetween(page, startPoint, endPoint) {
  const touch = await startTouch(page, startPoint);
  await touch.moveTo(endPoint);
  await touch.endTouch();
}

export function waitUntilSheetsClose(page) {
  return expect(page.locator('[aria-modal]')).toHaveCount(0);
}

/** Finds the crop by search, which selects it and puts it first in the tray. */
async function selectCrop(page, cropName) {
  await getButton(page, 'Find a crop').tap();
  await page.getByLabel('Search crops').fill(cropName);
  await page.getByRole('button', { name: new RegExp(`^${cropName}, \\d+ per square`) }).tap();
  await waitUntilSheetsClose(page);
}

/** Drags a crop from the tray over a cell, and returns the touch without ending it. */
export async function holdCropOverCell(page, cropName, cellX, cellY) {
  await page.getByTestId('crop-tray').waitFor();
  const crop = getTrayCrop(page, cropName);
  if ((await crop.count()) === 0) await selectCrop(page, cropName);
  await crop.evaluate((element) => element.scrollIntoView({ block: 'nearest', inline: 'nearest' }));

  const startPoint = await getCentre(crop);
  const touch = await startTouch(page, startPoint);
  await touch.moveTo({ x: startPoint.x, y: startPoint.y - LIFT_DISTANCE });
  await touch.moveTo(await getCentre(getCell(page, cellX, cellY)));
  return touch;
}

export async function dragCropToCell(page, cropName, cellX, cellY) {
  const touch = await holdCropOverCell(page, cropName, cellX, cellY);
  await touch.endTouch();
  await expect(page.getByTestId('dragged-crop')).toHaveCount(0);
}
