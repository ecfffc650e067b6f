import { join } from 'node:path';
import { expect } from '@playwright/test';
import { createBed, getSuccessBody } from '@plotling/backend/test/gardenFixtures';
import sharp from 'sharp';
import { getButton } from './actions';
import { acknowledgeCelebrations } from './gardenScenarios';
import { waitUntilSheetsClose } from './plannerActions';

const GARDEN_SCENE_PATH = join(
  import.meta.dirname,
  '../../mobile/assets/illustrations/scenes/garden-day.svg',
);
const SCENE_REGION_BY_TIME = {
  Morning: { left: 0, top: 98, width: 280, height: 208 },
  Noon: { left: 80, top: 50, width: 310, height: 230 },
};

const STEP_TITLES = [
  'Find your spot',
  'Design your bed',
  'Choose your plants',
  'Plant them well',
  'Build a care routine',
  'Pick your first harvest',
  'Celebrate and plan ahead',
];

/** Places and dates that cover winter, desert heat, the tropics, a maritime spring and the southern hemisphere. */
export const JOURNEY_SCENARIOS = [
  { name: 'minneapolis', date: '2027-01-08', profile: { lat: 44.98, lon: -93.27, units: 'us' } },
  { name: 'phoenix', date: '2027-07-15', profile: { lat: 33.45, lon: -112.07, units: 'us' } },
  { name: 'miami', date: '2027-10-15', profile: { lat: 25.77, lon: -80.19, units: 'us' } },
  { name: 'london', date: '2027-04-15', profile: { lat: 51.51, lon: -0.13, units: 'metric' } },
  { name: 'melbourne', date: '2027-09-15', profile: { lat: -37.81, lon: 144.96, units: 'metric' } },
];

/** Returns a user who has done every step before `step`. From step 3 on, `bed` describes their bed. */
export async function createUserAtStep(backend, step, { bed = {}, ...userOptions } = {}) {
  const user = await backend.createUser(userOptions);
  if (step > 1)
    getSuccessBody(await user.patch('/journey', { spot: { observedSunHours: 7, sunClass: 'full' } }));
  if (step > 2) getSuccessBody(await user.patch('/journey', { bedId: (await createBed(user, bed)).id }));
  for (let completedStep = 1; completedStep < step; completedStep++) {
    getSuccessBody(await user.patch('/journey', { completedStep, step }));
  }
  await acknowledgeCelebrations(user);
  return user;
}

export function expectStep(page, step) {
  return expect(page.getByText(`Step ${step} of 7`, { exact: true })).toBeVisible();
}

export function resumeJourney(page) {
  return page.getByRole('button', { name: /^Resume your journey/ }).tap();
}

export async function closeJourney(page) {
  await getButton(page, 'Close the journey').tap();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
}

/** Opens a step from another one, through the overview. */
export async function switchToStep(page, step) {
  await getButton(page, 'All steps').tap();
  await page.getByRole('button', { name: new RegExp(`^${STEP_TITLES[step - 1]}`) }).tap();
  await expectStep(page, step);
}

/** Adds a region of the sunlit garden scene. */
export async function addSpotPhoto(page, time) {
  const buffer = await sharp(GARDEN_SCENE_PATH).extract(SCENE_REGION_BY_TIME[time]).jpeg().toBuffer();
  await getButton(page, `${time}: add a photo`).tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').tap();
  await (await fileChooser).setFiles({ name: 'spot.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, `${time}: remove the photo`)).toBeVisible();
  await waitUntilSheetsClose(page);
}

export function getCropCheckbox(page, cropName) {
  return page.getByRole('checkbox', { name: `Choose ${cropName}`, exact: true });
}
