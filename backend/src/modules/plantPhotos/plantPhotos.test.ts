import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createBed, getSuccessBody, logCare } from '../../../test/gardenFixtures';
import { buildAnalysis, createPhotoInput } from '../../../test/photoFixtures';
import { setUpTestApp } from '../../../test/testApp';

const analysePlantPhoto = vi.fn();
const testApp = setUpTestApp(() => ({ dependencies: { aiProvider: { analysePlantPhoto } } }));
let user;
let plant;

beforeEach(async () => {
  analysePlantPhoto.mockReset().mockResolvedValue(buildAnalysis());
  user = await testApp.createUser({ tier: 'cultivator' });
  [plant] = (await createBed(user, { cropIds: ['tomato'], plantedOn: '2026-12-01' })).plants;
});

const createInput = (fields) => createPhotoInput(user, { plantId: plant.id, ...fields });
const postPhoto = (input) => user.post('/ai/plant-photo', input);
const getBody = async (url) => getSuccessBody(await user.get(url));
const listScores = async () => (await getBody(`/plants/${plant.id}/photos`)).map(({ score }) => score);
const listAnomalyAlerts = async () => (await getBody('/alerts')).filter(({ type }) => type === 'anomaly');

async function addPhoto(date, score) {
  analysePlantPhoto.mockResolvedValue(buildAnalysis({ score }));
  return getSuccessBody(await postPhoto(await createInput({ takenAt: `${date}T09:00:00-05:00` })));
}

async function listPhotoAwards() {
  const { recentXpEntries } = await getBody('/today');
  return recentXpEntries
    .filter(({ sourceKey }) => sourceKey.startsWith('weeklyPhoto'))
    .map(({ amount }) => amount);
}

describe('anomalies', () => {
  it('acceptance check 8: a score of 60 after 80, 82 and 78 is an anomaly with an alert', async () => {
    await addPhoto('2027-04-20', 80);
    await addPhoto('2027-04-27', 82);
    await addPhoto('2027-05-04', 78);

    expect(await addPhoto('2027-05-11', 60)).toMatchObject({ score: 60, anomaly: true });
    expect(await listAnomalyAlerts()).toHaveLength(1);
  });

  it('raises no alert for a late photo when a later one has no anomaly', async () => {
    await addPhoto('2027-05-11', 90);
    analysePlantPhoto.mockResolvedValue(
      buildAnalysis({ findings: [{ code: 'early-blight', confidence: 0.9 }] }),
    );

    const { body } = await postPhoto(await createInput({ takenAt: '2027-05-04T09:00:00-05:00' }));

    expect(body.anomaly).toBe(true);
    expect(await listAnomalyAlerts()).toEqual([]);
  });
});

describe('one photo a week', () => {
  it('replaces the photo of 31 December 2026 with that of 3 January 2027', async () => {
    await addPhoto('2026-12-31', 70);
    await addPhoto('2027-01-03', 85);

    expect(await listScores()).toEqual([85]);
  });

  it('keeps the later photo when the earlier one arrives second', async () => {
    await addPhoto('2027-05-11', 85);
    await addPhoto('2027-05-10', 70);

    expect(await listScores()).toEqual([85]);
  });

  it('uses the local date of takenAt', async () => {
    const { body } = await postPhoto(await createInput({ takenAt: '2027-05-09T23:00:00-05:00' }));

    expect(body.localDate).toBe('2027-05-09');
  });

  it('adds no XP or mission progress for a replacement', async () => {
    await addPhoto('2027-05-10', 80);
    const previousSnapshot = await getBody('/today');

    await addPhoto('2027-05-11', 80);

    expect(await getBody('/today')).toMatchObject({ user: { xp: previousSnapshot.user.xp } });
    expect(await listPhotoAwards()).toEqual([20]);
  });

  it("takes the plant's health from its latest week", async () => {
    await addPhoto('2027-05-11', 85);
    await addPhoto('2027-05-04', 70);

    expect(await getBody(`/plants/${plant.id}`)).toMatchObject({
      healthScore: 85,
      lastPhotoOn: '2027-05-11',
    });
  });
});

describe('retries and concurrency', () => {
  it('does not analyse a replay', async () => {
    const input = await createInput();
    const { body } = await postPhoto(input);

    expect((await postPhoto(input)).body).toEqual(body);
    expect(analysePlantPhoto).toHaveBeenCalledOnce();
  });

  it('stores concurrent copies of a request once', async () => {
    const input = await createInput();

    const responses = await Promise.all([input, input, input].map(postPhoto));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listPhotoAwards()).toEqual([20]);
  });

  it("accepts the user's other writes during an analysis", async () => {
    analysePlantPhoto.mockImplementation(async () => {
      await logCare(user, { bedId: plant.bedId });
      return buildAnalysis();
    });

    expect((await postPhoto(await createInput())).status).toBe(200);
  });
});

describe('refusals', () => {
  it('asks for a retake of an unusable photo and keeps the earlier one', async () => {
    await addPhoto('2027-05-10', 85);
    analysePlantPhoto.mockResolvedValue({ isUsable: false, retakeReason: 'dark' });

    expect(await postPhoto(await createInput())).toMatchObject({
      status: 422,
      body: { code: 'unusable_photo', reason: 'dark' },
    });
    expect(await listScores()).toEqual([85]);
  });

  it('reports a failed analysis as ai_unavailable', async () => {
    analysePlantPhoto.mockRejectedValue(new Error('Worker exited'));

    expect((await postPhoto(await createInput())).body.code).toBe('ai_unavailable');
  });

  it('refuses the Free tier', async () => {
    await testApp.setTier(user, 'free');

    expect(await postPhoto(await createInput())).toMatchObject({
      status: 403,
      body: { gate: 'growthMonitoring' },
    });
  });

  it('refuses a future takenAt', async () => {
    expect((await postPhoto(await createInput({ takenAt: '2027-06-01T09:00:00Z' }))).body.code).toBe(
      'future_date',
    );
  });

  it.each(['id', 'plantId', 'key'])("returns 404 for another user's %s", async (field) => {
    const ownerPhoto = await addPhoto('2027-05-11', 85);
    const otherUser = await testApp.createUser({ tier: 'grower' });
    const { plants } = await createBed(otherUser, { cropIds: ['tomato'], plantedOn: '2027-05-01' });
    const input = await createPhotoInput(otherUser, { plantId: plants[0].id, [field]: ownerPhoto[field] });

    expect((await otherUser.post('/ai/plant-photo', input)).status).toBe(404);
  });
});

it('keeps the timeline readable after a downgrade', async () => {
  await user.post('/ai/plant-photo', await createPhotoInput(user, { plantId: plant.id }));

  await testApp.setTier(user, 'free');

  expect((await user.get(`/plants/${plant.id}/photos`)).body).toHaveLength(1);
});
