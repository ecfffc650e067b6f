import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { addLocalDays } from '@plotling/core/dates/localDate';
import { listDates } from '@plotling/core/progress/calendarPeriods';
import { beforeEach, expect, it } from 'vitest';
import { createBed, logCare, logHarvest, saveRoutine } from '../../../../test/gardenFixtures';
import { checkInOnDates, startNextSeason } from '../../../../test/progressFixtures';
import { setUpTestApp } from '../../../../test/testApp';
import { runUserTransaction } from '../../users/userTransaction';
import { updateProgressForEvent } from '../updateProgressForEvent';
import { BADGES } from './badgeDefinitions';

const testApp = setUpTestApp();
const TODAY = '2027-05-11';
const EIGHT_CROP_IDS = ['radish', 'carrot', 'lettuce', 'pea', 'onion', 'potato', 'tomato', 'basil'];
let user;

beforeEach(async () => {
  user = await testApp.createUser();
});

function growCrops(cropIds) {
  return createBed(user, { cropIds, plantedOn: '2027-01-01' });
}

async function repeatCare(logCount, fields) {
  const bed = await growCrops(['radish']);
  for (let index = 0; index < logCount; index++) await logCare(user, { bedId: bed.id, ...fields });
}

async function repeatHarvest(harvestCount, fields) {
  const { plants } = await growCrops(EIGHT_CROP_IDS.slice(0, harvestCount));
  for (let index = 0; index < harvestCount; index++)
    await logHarvest(user, { plantId: plants[index % plants.length].id, ...fields });
}

function checkInDaily(dayCount) {
  return checkInOnDates(user, listDates({ startDate: addLocalDays(TODAY, 1 - dayCount), endDate: TODAY }));
}

async function completeSteps(steps) {
  for (const completedStep of steps) await user.patch('/journey', { completedStep });
}

function applyEvent(event) {
  return runUserTransaction(user, testApp.dependencies, (transaction) =>
    updateProgressForEvent(transaction, event),
  );
}

function scorePhoto(score, earlierScores = []) {
  return applyEvent({
    type: 'photoScored',
    photo: { id: randomUUID(), localDate: TODAY, score },
    earlierScores,
  });
}

async function findBadge(badgeId) {
  return (await user.get('/badges')).body.find(({ id }) => id === badgeId);
}

const ACTION_BY_BADGE_ID = {
  'sun-seeker': () => completeSteps([1]),
  'first-bed': () => createBed(user),
  matchmaker: () => createBed(user, { cropIds: ['tomato', 'basil'] }),
  'first-planting': () => growCrops(['radish']),
  'first-routine': async () =>
    saveRoutine(user, (await createBed(user)).id, [{ type: 'water', intervalDays: 2 }]),
  'first-water': () => repeatCare(1),
  'first-harvest': () => repeatHarvest(1),
  'journey-complete': () => completeSteps([1, 2, 3, 4, 5, 6, 7]),
  'full-week': () => checkInDaily(7),
  regular: () => checkInDaily(10),
  'well-fed': () => repeatCare(3, { type: 'feed' }),
  'bug-patrol': () => repeatCare(5, { type: 'pestCheck' }),
  rainmaker: () => repeatCare(25),
  diarist: () => repeatCare(5, { note: 'New leaves' }),
  'curious-mind': () => applyEvent({ type: 'questionAnswered' }),
  'herb-corner': () => growCrops(['basil', 'parsley', 'thyme']),
  'full-basket': () => repeatHarvest(2, { weightG: 500 }),
  'first-photo': () => scorePhoto(70),
  evergreen: () => checkInDaily(30),
  'deep-roots': () => checkInDaily(100),
  devoted: () => repeatCare(200, { type: 'other' }),
  'busy-bee': () => repeatHarvest(25),
  'bumper-crop': () => repeatHarvest(2, { weightG: 5000 }),
  rainbow: () => repeatHarvest(5),
  patchwork: () => growCrops(EIGHT_CROP_IDS),
  'frost-guard': () => applyEvent({ type: 'alertConfirmed', alertType: 'frost' }),
  'time-lapse': () => scorePhoto(70, [70, 70, 70]),
  thriving: () => scorePhoto(90),
  'full-circle': () => {
    testApp.setClock('2028-03-15T10:00:00-05:00');
    return startNextSeason(user);
  },
  'best-in-show': () => repeatHarvest(110),
  'night-owl': () => repeatCare(1, { at: '2027-05-10T22:00:00-05:00' }),
  'early-bird': () => repeatCare(1, { at: '2027-05-11T05:59:00-05:00' }),
  whopper: () => repeatHarvest(1, { weightG: 1000, count: 1 }),
  'cold-hands': () => repeatHarvest(1, { at: '2027-02-20T12:00:00-06:00' }),
  'pizza-night': () => growCrops(['tomato', 'basil', 'pepper']),
  comeback: () => scorePhoto(75, [60]),
};

it.each(BADGES.map(({ id }) => id))('earns %s', async (badgeId) => {
  await ACTION_BY_BADGE_ID[badgeId]();

  expect(await findBadge(badgeId)).toMatchObject({ earnedAt: testApp.now.toISOString() });
});

it('has one drawing for each badge', () => {
  const fileNames = readdirSync(
    new URL('../../../../../mobile/assets/illustrations/badges', import.meta.url),
  );

  expect(fileNames.filter((name) => name.endsWith('.svg')).sort()).toEqual(
    BADGES.map(({ id }) => `${id}.svg`).sort(),
  );
});

it('grants only the badges whose rules are met', async () => {
  await repeatCare(1);

  const earnedBadges = (await user.get('/badges')).body.filter(({ earnedAt }) => earnedAt);

  expect(earnedBadges.map(({ id }) => id)).toEqual(['first-bed', 'first-planting', 'first-water']);
});

it('awards no XP for a badge', async () => {
  await createBed(user);

  expect((await user.get('/me')).body.xp).toBe(0);
});

it('omits Secret badges until they are earned', async () => {
  const { body } = await user.get('/badges');

  expect(new Set(body.map(({ tier }) => tier))).toEqual(new Set(['common', 'rare']));
});

it('shows the progress of a locked badge', async () => {
  await repeatCare(4, { type: 'pestCheck' });

  expect(await findBadge('bug-patrol')).toMatchObject({ progress: 4, target: 5, earnedAt: null });
});

it('gains no progress from logs that are undone', async () => {
  const bed = await createBed(user);

  for (let index = 0; index < 3; index++) {
    const careLog = await logCare(user, { bedId: bed.id, type: 'feed' });
    await user.delete(`/care-logs/${careLog.id}`);
  }

  expect(await findBadge('well-fed')).toMatchObject({ progress: 0, earnedAt: null });
});

it("states a weight in the user's units", async () => {
  user = await testApp.createUser({ units: 'us' });

  expect((await findBadge('bumper-crop')).rule).toBe('Harvest 22 lb in total.');
});
