import { beforeEach, expect, it } from 'vitest';
import { createBed, logHarvest } from '../../../../test/gardenFixtures';
import { acknowledgeCelebrations, getSnapshot } from '../../../../test/progressFixtures';
import { setUpTestApp } from '../../../../test/testApp';

const testApp = setUpTestApp();
let user;
let plantId;

beforeEach(async () => {
  user = await testApp.createUser();
  plantId = (await createBed(user, { cropIds: ['tomato'] })).plants[0].id;
});

async function listCelebrationIds() {
  return (await getSnapshot(user)).celebrations.map(({ id }) => id);
}

it('lists a new badge in the snapshot', async () => {
  expect((await getSnapshot(user)).celebrations).toEqual([
    { id: 'badge-first-bed', type: 'badge', badgeId: 'first-bed', name: 'Bed maker' },
  ]);
});

it('accepts a repeated acknowledgement', async () => {
  await user.delete('/celebrations/badge-first-bed');

  expect((await user.delete('/celebrations/badge-first-bed')).status).toBe(204);
  expect(await listCelebrationIds()).toEqual([]);
});

it("leaves another user's celebration pending", async () => {
  const otherUser = await testApp.createUser();

  await otherUser.delete('/celebrations/badge-first-bed');

  expect(await listCelebrationIds()).toEqual(['badge-first-bed']);
});

it('refuses an id that contains NUL', async () => {
  expect((await user.delete('/celebrations/a%00b')).status).toBe(400);
});

it('celebrates only the highest of several new ranks', async () => {
  await Promise.all(Array.from({ length: 6 }, () => logHarvest(user, { plantId })));

  expect((await listCelebrationIds()).filter((id) => id.startsWith('rank'))).toEqual([
    'rank-3',
    'rank-card-3',
  ]);
});

it('does not celebrate a rank or a badge again after an undo', async () => {
  const logTwoHarvests = () => Promise.all([logHarvest(user, { plantId }), logHarvest(user, { plantId })]);
  const harvests = await logTwoHarvests();
  await acknowledgeCelebrations(user);
  await Promise.all(harvests.map(({ id }) => user.delete(`/harvests/${id}`)));

  await logTwoHarvests();

  expect(await listCelebrationIds()).toEqual([]);
});
