import { beforeEach, expect, it } from 'vitest';
import { createBed, logHarvest } from '../../../test/gardenFixtures';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();
let user;
let plant;

beforeEach(async () => {
  user = await testApp.createUser();
  [plant] = (await createBed(user, { cropIds: ['tomato'], plantedOn: '2027-05-01' })).plants;
});

it('ends a plant on the date that the phone sends', async () => {
  await user.patch(`/plants/${plant.id}`, { status: 'removed', endedOn: '2027-05-08' });

  expect((await user.get(`/plants/${plant.id}`)).body).toMatchObject({
    status: 'removed',
    endedOn: '2027-05-08',
  });
});

it('never ends a plant before its planting date', async () => {
  const response = await user.patch(`/plants/${plant.id}`, { status: 'removed', endedOn: '2027-04-01' });

  expect(response.body.endedOn).toBe('2027-05-01');
});

it('refuses an end date in the future', async () => {
  const response = await user.patch(`/plants/${plant.id}`, { status: 'removed', endedOn: '2027-06-01' });

  expect(response.body.code).toBe('future_date');
  expect((await user.get(`/plants/${plant.id}`)).body.status).toBe('growing');
});

it('keeps a plant growing through repeated harvests', async () => {
  await logHarvest(user, { plantId: plant.id });
  await logHarvest(user, { plantId: plant.id });

  expect((await user.get(`/plants/${plant.id}`)).body).toMatchObject({
    status: 'growing',
    lastHarvestOn: '2027-05-11',
  });
});

it('keeps the harvests of a removed plant', async () => {
  await logHarvest(user, { plantId: plant.id });

  await user.delete(`/plants/${plant.id}`);

  expect((await user.get(`/harvests?plantId=${plant.id}`)).body).toHaveLength(1);
});

it('revokes the XP of a deleted harvest', async () => {
  const harvest = await logHarvest(user, { plantId: plant.id });

  await user.delete(`/harvests/${harvest.id}`);

  expect((await user.get('/me')).body.xp).toBe(0);
});
