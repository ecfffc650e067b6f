import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createBed, getSuccessBody, logCare, uploadPhoto } from '../../../test/gardenFixtures';
import { createSpotPhoto } from '../../../test/spotPhotos';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();
const ANSWER = { verdict: 'Pick them off.', text: 'Use a torch.', sources: [] };

function askQuestion(user, fields = {}) {
  return user.post('/ai/coach', { id: randomUUID(), text: 'How do I stop slugs?', ...fields });
}

async function askThreeQuestions(user) {
  for (let index = 0; index < 3; index++) getSuccessBody(await askQuestion(user));
}

async function getRemainingCount(user) {
  return (await user.get('/coach/usage')).body.remainingQuestionCount;
}

async function createPhotoKey(user) {
  return getSuccessBody(await uploadPhoto(user, await createSpotPhoto('openSun'))).key;
}

function spyOnProvider() {
  return vi.spyOn(testApp.dependencies.aiProvider, 'answerQuestion');
}

afterEach(() => vi.restoreAllMocks());

describe('daily limit', () => {
  it('acceptance check 4: blocks a fourth question on Free until local midnight', async () => {
    const user = await testApp.createUser();
    await askThreeQuestions(user);

    testApp.setClock('2027-05-11T23:59:59-05:00');
    expect(await askQuestion(user)).toMatchObject({
      status: 403,
      body: { code: 'tier_limit', gate: 'dailyQuestions' },
    });

    testApp.setClock('2027-05-12T00:00:00-05:00');
    expect(await askQuestion(user)).toMatchObject({ status: 200, body: { remainingQuestionCount: 2 } });
  });

  it.each([
    ['free', 2],
    ['grower', 9],
    ['cultivator', null],
  ])('reports the remaining count on %s', async (tier, expectedCount) => {
    const user = await testApp.createUser({ tier });

    expect((await askQuestion(user)).body.remainingQuestionCount).toBe(expectedCount);
  });

  it('does not refill when timeZone moves to the next date', async () => {
    const user = await testApp.createUser();
    await askThreeQuestions(user);

    getSuccessBody(await user.patch('/me', { timeZone: 'Pacific/Auckland' }));

    expect(await getRemainingCount(user)).toBe(0);
  });

  it('does not refill again at the midnight of a zone further west', async () => {
    const user = await testApp.createUser();
    await askQuestion(user);
    testApp.setClock('2027-05-12T00:30:00-05:00');
    getSuccessBody(await user.patch('/me', { timeZone: 'America/Denver' }));
    await askThreeQuestions(user);

    testApp.setClock('2027-05-12T00:30:00-06:00');

    expect(await getRemainingCount(user)).toBe(0);
  });

  it('stores only three of eight concurrent questions', async () => {
    const user = await testApp.createUser();

    const responses = await Promise.all(Array.from({ length: 8 }, () => askQuestion(user)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 403, 403, 403, 403, 403]);
    expect((await user.get('/coach/messages')).body).toHaveLength(6);
  });

  it('does not count a provider failure', async () => {
    const user = await testApp.createUser();
    spyOnProvider().mockRejectedValue(new Error('Provider failure'));

    expect((await askQuestion(user)).body.code).toBe('ai_unavailable');
    expect(await getRemainingCount(user)).toBe(3);
  });

  it('does not count an unsure answer', async () => {
    const { body } = await askQuestion(await testApp.createUser(), { text: 'Who won the football?' });

    expect(body).toMatchObject({ reply: { details: { isUnsure: true } }, remainingQuestionCount: 3 });
  });
});

describe('retries', () => {
  it('counts concurrent requests with one id once', async () => {
    const user = await testApp.createUser();
    const id = randomUUID();

    const responses = await Promise.all(Array.from({ length: 4 }, () => askQuestion(user, { id })));

    expect(new Set(responses.map(({ body }) => body.reply.id)).size).toBe(1);
    expect(await getRemainingCount(user)).toBe(2);
  });

  it('returns the stored reply when no question is left', async () => {
    const user = await testApp.createUser();
    await askThreeQuestions(user);
    const [reply, question] = (await user.get('/coach/messages')).body;

    expect((await askQuestion(user, { id: question.id })).body.reply).toEqual(reply);
  });
});

describe('photos', () => {
  it('rejects a photo on Free', async () => {
    const user = await testApp.createUser();

    expect((await askQuestion(user, { photoKey: await createPhotoKey(user) })).body.gate).toBe('photoPestId');
  });

  it('passes a photo without text to the provider', async () => {
    const user = await testApp.createUser({ tier: 'grower' });
    const answerQuestion = spyOnProvider().mockResolvedValue(ANSWER);

    await askQuestion(user, { text: '', photoKey: await createPhotoKey(user) });

    expect(answerQuestion).toHaveBeenCalledWith(
      expect.objectContaining({ question: '', photo: expect.any(Buffer) }),
    );
  });
});

it("accepts the user's other writes during a provider call", async () => {
  const user = await testApp.createUser();
  spyOnProvider().mockImplementation(async () => {
    await createBed(user);
    return ANSWER;
  });

  expect((await askQuestion(user)).status).toBe(200);
});

it('answers from the stored care history', async () => {
  const user = await testApp.createUser();
  const bed = await createBed(user, { cropIds: ['tomato'], plantedOn: '2027-05-01' });
  await logCare(user, { bedId: bed.id, type: 'water', at: '2027-05-07T09:00:00-05:00' });

  const { body } = await askQuestion(user, { text: 'Do my tomatoes need water this week?' });

  expect(body.reply.text).toContain('Kitchen bed was last watered 4 days ago');
});

it('resolves a follow-up against the stored conversation', async () => {
  const user = await testApp.createUser();
  await askQuestion(user, { text: 'When should I plant tomatoes?' });

  expect((await askQuestion(user, { text: 'and peppers?' })).body.reply.details.verdict).toMatch(
    /^Plant out peppers/,
  );
});

it('awards a badge for the first answer', async () => {
  const user = await testApp.createUser();

  await askQuestion(user);

  expect((await user.get('/today')).body.celebrations).toMatchObject([{ badgeId: 'curious-mind' }]);
});

it('pages the history, newest first', async () => {
  const user = await testApp.createUser();
  for (const text of ['Slugs?', 'Aphids?']) await askQuestion(user, { text });

  const firstPage = (await user.get('/coach/messages?limit=2')).body;
  const secondPage = (await user.get(`/coach/messages?before=${firstPage[1].at}&beforeId=${firstPage[1].id}`))
    .body;

  expect([...firstPage, ...secondPage]).toMatchObject([
    { role: 'coach' },
    { text: 'Aphids?' },
    { role: 'coach' },
    { text: 'Slugs?' },
  ]);
});

it.each([
  ['blank', '  '],
  ['oversized', 'a'.repeat(501)],
  ['NUL', 'slugs\0'],
])('rejects %s text', async (_name, text) => {
  expect((await askQuestion(await testApp.createUser(), { text })).status).toBe(400);
});
