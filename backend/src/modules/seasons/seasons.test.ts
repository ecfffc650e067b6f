import { beforeEach, expect, it } from 'vitest';
import { createBed, getSuccessBody } from '../../../test/gardenFixtures';
import { setUpTestApp } from '../../../test/testApp';
import { runUserTransaction } from '../users/userTransaction';
import { localiseSeasons, planNextSeason } from './seasonService';

const testApp = setUpTestApp();
let user;
let firstSeason;

beforeEach(async () => {
  user = await testApp.createUser();
  [firstSeason] = await getSeasons();
});

async function getSeasons() {
  return getSuccessBody(await user.get('/seasons'));
}

function startSeasonOn(date, previousSeason = firstSeason) {
  testApp.setClock(`${date}T12:00:00-05:00`);
  return user.post('/seasons', { previousSeasonId: previousSeason.id });
}

async function getSeasonCropIds({ id }) {
  return getSuccessBody(await user.get(`/seasons/${id}/beds`)).flatMap(({ plants }) =>
    plants.map(({ cropId }) => cropId),
  );
}

it('sets the boundary dates of both seasons', async () => {
  expect((await startSeasonOn('2028-03-10')).body).toMatchObject([
    { name: '2028', status: 'active', startDate: '2028-03-10', endDate: null },
    { name: '2027', status: 'closed', endDate: '2028-03-09' },
  ]);
});

it('leaves a season its first day', async () => {
  expect((await startSeasonOn('2027-05-11')).body[1]).toMatchObject({
    startDate: '2027-05-11',
    endDate: '2027-05-11',
  });
});

it('activates the planned season under the name of the year in which it starts', async () => {
  await runUserTransaction(user, testApp.dependencies, planNextSeason);

  expect((await startSeasonOn('2030-04-01')).body.map(({ name }) => name)).toEqual(['2030', '2027']);
});

it('starts one season when the request is repeated', async () => {
  await Promise.all([1, 2, 3].map(() => startSeasonOn('2028-03-10')));

  expect(await getSeasons()).toHaveLength(2);
});

it('refuses to run two seasons ahead of the calendar', async () => {
  const [secondSeason] = (await startSeasonOn('2027-10-20')).body;

  expect((await startSeasonOn('2027-11-20', secondSeason)).status).toBe(409);
  expect(await getSeasons()).toHaveLength(2);
});

it('keeps the name of a season that started early when the profile changes', async () => {
  await startSeasonOn('2027-10-20');

  await runUserTransaction(user, testApp.dependencies, localiseSeasons);

  expect((await getSeasons())[0].name).toBe('2028');
});

it('moves beds and living plants to the new season', async () => {
  await createBed(user, { cropIds: ['strawberry'], plantedOn: '2027-05-01' });

  const [secondSeason] = (await startSeasonOn('2028-03-10')).body;

  expect((await user.get('/beds')).body).toMatchObject([
    { seasonId: secondSeason.id, plants: [{ cropId: 'strawberry' }] },
  ]);
});

it('lists a plant in each season in which it grew', async () => {
  const bed = await createBed(user, { cropIds: ['tomato', 'strawberry'], plantedOn: '2027-05-01' });
  await user.patch(`/plants/${bed.plants[0].id}`, { status: 'harvested' });

  const [secondSeason] = (await startSeasonOn('2028-03-10')).body;

  expect(await getSeasonCropIds(firstSeason)).toEqual(['tomato', 'strawberry']);
  expect(await getSeasonCropIds(secondSeason)).toEqual(['strawberry']);
});

it('keeps the plants of a deleted bed in its season', async () => {
  const bed = await createBed(user, { cropIds: ['tomato'], plantedOn: '2027-05-01' });

  await user.delete(`/beds/${bed.id}`);

  expect(await getSeasonCropIds(firstSeason)).toEqual(['tomato']);
});
