import { beforeEach, expect, it } from 'vitest';
import { getSuccessBody } from '../../../test/gardenFixtures';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();
let user;

beforeEach(async () => {
  user = await testApp.createUser();
});

async function completeSteps(steps) {
  for (const completedStep of steps) getSuccessBody(await user.patch('/journey', { completedStep }));
}

async function getJourney() {
  return (await user.get('/journey')).body;
}

async function getSeasons() {
  return (await user.get('/today')).body.seasons;
}

it('stores the step at which the journey resumes', async () => {
  await user.patch('/journey', { step: 3 });

  expect((await getJourney()).step).toBe(3);
});

it('stays incomplete while a step is skipped', async () => {
  await completeSteps([1, 2, 3, 4, 5, 7]);

  expect((await getJourney()).completedAt).toBeNull();
  expect(await getSeasons()).toHaveLength(1);
});

it('plans the next season on completion and keeps the current one active', async () => {
  await completeSteps([1, 2, 3, 4, 5, 6, 7]);

  expect(await getSeasons()).toMatchObject([
    { name: '2028', status: 'planned' },
    { name: '2027', status: 'active' },
  ]);
});

it('keeps completedAt when the last step is replayed', async () => {
  await completeSteps([1, 2, 3, 4, 5, 6, 7]);
  const { completedAt } = await getJourney();
  testApp.advanceClock(60_000);

  await completeSteps([7]);

  expect((await getJourney()).completedAt).toBe(completedAt);
});

it.each([0, 8, 2.5])('refuses step %d', async (step) => {
  expect((await user.patch('/journey', { step })).status).toBe(400);
  expect((await getJourney()).step).toBe(1);
});
