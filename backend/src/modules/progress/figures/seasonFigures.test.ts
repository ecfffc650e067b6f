import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createBed, logCare, logHarvest } from '../../../../test/gardenFixtures';
import { getActiveSeason, insertPhotoScore, startNextSeason } from '../../../../test/progressFixtures';
import { setUpTestApp } from '../../../../test/testApp';

const testApp = setUpTestApp();
let user;
let bed;
let tomato;
let basil;

async function createGardener(columns) {
  user = await testApp.createUser({ tier: 'cultivator', ...columns });
  bed = await createBed(user, { cropIds: ['tomato', 'basil'], plantedOn: '2027-03-01' });
  [tomato, basil] = bed.plants;
}

async function getFigures(season) {
  return (await user.get(`/seasons/${(season ?? (await getActiveSeason(user))).id}/figures`)).body;
}

async function requestSummary() {
  return user.post(`/seasons/${(await getActiveSeason(user)).id}/summary`);
}

beforeEach(() => createGardener());
afterEach(() => vi.restoreAllMocks());

describe('figures', () => {
  it('sums harvests by their local month', async () => {
    await logHarvest(user, { plantId: tomato.id, at: '2027-04-30T21:00:00-05:00', weightG: 300, count: 2 });
    await logHarvest(user, { plantId: basil.id, at: '2027-04-02T09:00:00-05:00', weightG: 50 });

    expect((await getFigures()).harvestMonths).toEqual([
      { month: '2027-04', weightG: 350, itemCount: 2, harvestCount: 2 },
    ]);
  });

  it('lists crops by weight, including a removed plant', async () => {
    await logHarvest(user, { plantId: tomato.id, weightG: 300 });
    await user.delete(`/plants/${tomato.id}`);

    expect((await getFigures()).crops).toMatchObject([
      { cropId: 'tomato', weightG: 300, lostPlantCount: 0 },
      { cropId: 'basil', weightG: 0 },
    ]);
  });

  it('counts a plant that was removed before any harvest as lost', async () => {
    await user.delete(`/plants/${basil.id}`);

    expect((await getFigures()).crops[0]).toMatchObject({ cropId: 'basil', lostPlantCount: 1 });
  });

  it('counts care by day and by type', async () => {
    await logCare(user, { bedId: bed.id });
    await logCare(user, { bedId: bed.id, type: 'feed' });

    expect(await getFigures()).toMatchObject({
      careDays: [{ localDate: '2027-05-11', logCount: 2 }],
      careCounts: { water: 1, feed: 1, pestCheck: 0, other: 0 },
    });
  });

  it('averages the scores of a week for each crop and for the garden', async () => {
    await insertPhotoScore(testApp.dependencies, user, {
      plantId: tomato.id,
      localDate: '2027-05-04',
      score: 70,
    });
    await insertPhotoScore(testApp.dependencies, user, {
      plantId: basil.id,
      localDate: '2027-05-09',
      score: 90,
    });

    expect((await getFigures()).healthWeeks).toEqual([
      { cropId: 'basil', startDate: '2027-05-03', score: 90 },
      { cropId: 'tomato', startDate: '2027-05-03', score: 70 },
      { cropId: null, startDate: '2027-05-03', score: 80 },
    ]);
  });

  it('puts Melbourne harvests of December and February into one season', async () => {
    testApp.setClock('2027-09-01T10:00:00+10:00');
    await createGardener({ lat: -37.8, timeZone: 'Australia/Melbourne' });
    testApp.setClock('2028-02-20T10:00:00+11:00');

    await logHarvest(user, { plantId: tomato.id, at: '2027-12-20T09:00:00+11:00' });
    await logHarvest(user, { plantId: tomato.id, at: '2028-02-10T09:00:00+11:00' });

    expect((await getFigures()).harvestMonths.map(({ month }) => month)).toEqual(['2027-12', '2028-02']);
  });

  it("divides one plant's harvests between seasons by date", async () => {
    const firstSeason = await getActiveSeason(user);
    await logHarvest(user, { plantId: tomato.id, weightG: 300 });
    testApp.setClock('2028-04-01T10:00:00-05:00');
    await startNextSeason(user);

    await logHarvest(user, { plantId: tomato.id, weightG: 80, at: '2028-04-01T09:00:00-05:00' });

    expect((await getFigures(firstSeason)).crops[0].weightG).toBe(300);
    expect((await getFigures()).crops[0].weightG).toBe(80);
  });
});

describe('summary', () => {
  it("stores a summary of the season's figures on the season", async () => {
    await logHarvest(user, { plantId: tomato.id, weightG: 1500 });

    await requestSummary();

    expect((await getActiveSeason(user)).summary).toContain('Your tomatoes gave 1.5 kg from 1 harvest.');
  });

  it('refuses a Grower', async () => {
    await testApp.setTier(user, 'grower');

    expect((await requestSummary()).body).toMatchObject({ code: 'tier_feature', gate: 'seasonSummary' });
    expect((await getActiveSeason(user)).summary).toBeNull();
  });

  it('keeps the stored summary when the provider fails', async () => {
    const { summary } = (await requestSummary()).body;
    vi.spyOn(testApp.dependencies.aiProvider, 'summariseSeason').mockRejectedValue(new Error('timeout'));

    expect((await requestSummary()).body.code).toBe('ai_unavailable');
    expect((await getActiveSeason(user)).summary).toBe(summary);
  });
});
