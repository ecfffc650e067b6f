import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildBedInput, buildPlacements, createBed } from '../../../test/gardenFixtures';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();

async function listBeds(user) {
  return (await user.get('/beds')).body;
}

describe('saving a bed', () => {
  it('stores new plants as planned', async () => {
    const user = await testApp.createUser();

    const bed = await createBed(user, { cropIds: ['tomato'] });

    expect(bed.plants).toMatchObject([{ cropId: 'tomato', status: 'planned', plantedOn: null }]);
  });

  it('keeps the planting date of a moved plant', async () => {
    const user = await testApp.createUser();
    const bed = await createBed(user, { cropIds: ['tomato'], plantedOn: '2027-05-01' });

    const response = await user.put(`/beds/${bed.id}`, { ...bed, plants: [{ ...bed.plants[0], cellX: 3 }] });

    expect(response.body.plants).toMatchObject([{ cellX: 3, plantedOn: '2027-05-01' }]);
  });

  it('removes the plants that it omits', async () => {
    const user = await testApp.createUser();
    const bed = await createBed(user, { cropIds: ['tomato', 'basil'] });

    const response = await user.put(`/beds/${bed.id}`, { ...bed, plants: [bed.plants[1]] });

    expect(response.body.plants).toMatchObject([{ cropId: 'basil' }]);
  });

  it.each([0, undefined])('refuses a change with version %s', async (version) => {
    const user = await testApp.createUser();
    const bed = await createBed(user, { cropIds: ['tomato'] });

    const response = await user.put(`/beds/${bed.id}`, { ...bed, plants: [], version });

    expect(response).toMatchObject({ status: 409, body: { code: 'stale_version' } });
    expect(await listBeds(user)).toEqual([bed]);
  });

  it('accepts a repeat of the stored layout without a version', async () => {
    const user = await testApp.createUser();
    const bed = await createBed(user, { cropIds: ['tomato'] });

    expect((await user.put(`/beds/${bed.id}`, { ...bed, version: undefined })).body).toEqual(bed);
  });
});

describe('tier limits', () => {
  it('acceptance check 3: a Free user cannot create a second bed', async () => {
    const user = await testApp.createUser({ tier: 'free' });
    await createBed(user);

    const response = await user.put(`/beds/${randomUUID()}`, buildBedInput());

    expect(response).toMatchObject({ status: 403, body: { code: 'tier_limit', gate: 'beds' } });
    expect(await listBeds(user)).toHaveLength(1);
  });

  it('holds the bed limit under 20 concurrent creations', async () => {
    const user = await testApp.createUser({ tier: 'grower' });

    await Promise.all(Array.from({ length: 20 }, () => user.put(`/beds/${randomUUID()}`, buildBedInput())));

    expect(await listBeds(user)).toHaveLength(3);
  });

  it('holds the plant limit under 20 concurrent creations', async () => {
    const user = await testApp.createUser({ tier: 'grower' });
    const saveEightPlants = () =>
      user.put(`/beds/${randomUUID()}`, buildBedInput({ plants: buildPlacements(Array(8).fill('radish')) }));

    await Promise.all(Array.from({ length: 20 }, saveEightPlants));

    expect((await listBeds(user)).flatMap(({ plants }) => plants)).toHaveLength(16);
  });

  it('lets a downgraded user move plants above the limit', async () => {
    const user = await testApp.createUser({ tier: 'grower' });
    const bed = await createBed(user, { cropIds: Array(10).fill('radish') });
    await testApp.setTier(user, 'free');

    const response = await user.put(`/beds/${bed.id}`, {
      ...bed,
      plants: bed.plants.with(0, { ...bed.plants[0], cellY: 3 }),
    });

    expect(response.status).toBe(200);
  });

  it('frees the quota of a deleted bed', async () => {
    const user = await testApp.createUser({ tier: 'free' });
    const bed = await createBed(user, { cropIds: Array(8).fill('radish') });
    await user.delete(`/beds/${bed.id}`);

    expect((await createBed(user, { cropIds: Array(8).fill('carrot') })).plants).toHaveLength(8);
  });
});
