import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { getSuccessBody, uploadPhoto } from '../../../test/gardenFixtures';
import { createSpotPhoto } from '../../../test/spotPhotos';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();
const REPEATED_KEY = randomUUID();
let user;

beforeEach(async () => {
  user = await testApp.createUser();
});

async function uploadScene(owner, sceneName) {
  return getSuccessBody(await uploadPhoto(owner, await createSpotPhoto(sceneName))).key;
}

function findStoredAssessments() {
  return testApp.queryRows('select id from spot_assessments where user_id = $1', [user.id]);
}

it('classifies and stores a spot without photos', async () => {
  const { body } = await user.post('/ai/sun', { photoKeys: [], observedSunHours: 4.5 });

  expect(body).toMatchObject({ userId: user.id, observedSunHours: 4.5, sunClass: 'partial' });
  expect(await findStoredAssessments()).toEqual([{ id: body.id }]);
});

it('raises a borderline class when the uploaded photos show direct sun', async () => {
  const photoKeys = [await uploadScene(user, 'sunWithShadows'), await uploadScene(user, 'openSun')];

  const { body } = await user.post('/ai/sun', { photoKeys, observedSunHours: 5 });

  expect(body).toMatchObject({ photoKeys, photoLights: ['direct', 'direct'], sunClass: 'full' });
});

it('is not subject to the daily question limit', async () => {
  const responses = await Promise.all([1, 2, 3, 4].map(() => user.post('/ai/sun', { observedSunHours: 7 })));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

it('reports a provider failure as ai_unavailable', async () => {
  const photoKeys = [await uploadScene(user, 'openSun')];
  vi.spyOn(testApp.dependencies.aiProvider, 'assessSunlight').mockRejectedValueOnce(new Error('Timeout'));

  const response = await user.post('/ai/sun', { photoKeys, observedSunHours: 7 });

  expect(response.body.code).toBe('ai_unavailable');
  expect(await findStoredAssessments()).toEqual([]);
});

it.each([
  ['negative hours', { observedSunHours: -1 }],
  ['more than 24 hours', { observedSunHours: 25 }],
  ['missing hours', { photoKeys: [] }],
  ['four photos', { observedSunHours: 6, photoKeys: [1, 2, 3, 4].map(() => randomUUID()) }],
  ['a repeated photo', { observedSunHours: 6, photoKeys: [REPEATED_KEY, REPEATED_KEY] }],
])('refuses %s', async (_description, input) => {
  expect((await user.post('/ai/sun', input)).status).toBe(400);
  expect(await findStoredAssessments()).toEqual([]);
});
