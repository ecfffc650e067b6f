import { listDates } from '@plotling/core/progress/calendarPeriods';
import { calculateStreak } from '@plotling/core/progress/streak';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createBed, logCare } from '../../../test/gardenFixtures';
import { checkInOnDates, getSnapshot } from '../../../test/progressFixtures';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();
const FULL_WEEK = listDates({ startDate: '2027-05-03', endDate: '2027-05-09' });

async function logCareAtInstants(user, instants) {
  const bed = await createBed(user);
  const careLogs = [];
  for (const at of instants) careLogs.push(await logCare(user, { bedId: bed.id, at }));
  return careLogs;
}

async function listFreezeNotices(user) {
  return (await getSnapshot(user)).celebrations.filter(({ type }) => type === 'freeze');
}

async function listFrozenDates(user) {
  const { body } = await user.get('/streak-days?month=2027-05');
  return body.filter(({ status }) => status === 'frozen').map(({ localDate }) => localDate);
}

it('acceptance check 6: a streak of 5 with 1 Freeze is 6 with none on the day after a missed day', async () => {
  const user = await testApp.createUser({ streak: 5, freezes: 1, lastActiveOn: '2027-05-09' });

  await checkInOnDates(user, ['2027-05-11']);

  expect((await user.get('/me')).body).toMatchObject({ streak: 6, freezes: 0 });
});

it('counts 3, 4 and 5 April in Melbourne as 3 days, although DST ends', async () => {
  testApp.setClock('2027-04-05T23:45:00+10:00');
  const user = await testApp.createUser({ lat: -37.8, timeZone: 'Australia/Melbourne' });

  await logCareAtInstants(user, [
    '2027-04-03T00:30:00+11:00',
    '2027-04-04T23:30:00+10:00',
    '2027-04-05T00:30:00+10:00',
  ]);

  expect((await user.get('/me')).body.streak).toBe(3);
});

it('uses no Freeze for logs from Monday to Wednesday that sync on Thursday', async () => {
  testApp.setClock('2027-05-13T10:00:00-05:00');
  const user = await testApp.createUser();
  await checkInOnDates(user, FULL_WEEK);

  await logCareAtInstants(
    user,
    ['10', '11', '12'].map((day) => `2027-05-${day}T09:00:00-05:00`),
  );

  expect((await user.get('/me')).body).toMatchObject({ streak: 10, freezes: 1 });
});

it('stores the same streak for any order in which logs sync', async () => {
  const dates = listDates({ startDate: '2027-04-24', endDate: '2027-05-11' });
  const property = fc.asyncProperty(fc.shuffledSubarray(dates, { minLength: 15 }), async (syncedDates) => {
    const user = await testApp.createUser();

    await logCareAtInstants(
      user,
      syncedDates.map((date) => `${date}T09:00:00-05:00`),
    );

    expect((await user.get('/me')).body.streakCheckpoint).toEqual(calculateStreak(syncedDates.toSorted()));
  });

  await fc.assert(property, { seed: 7, numRuns: 10 });
});

it('drops a day from the streak when its only log is deleted', async () => {
  const user = await testApp.createUser();
  const [, careLog] = await logCareAtInstants(user, [
    '2027-05-10T09:00:00-05:00',
    '2027-05-11T09:00:00-05:00',
  ]);

  await user.delete(`/care-logs/${careLog.id}`);

  expect((await user.get('/me')).body.streak).toBe(1);
});

it('awards 5 XP for the first check-in of a day only', async () => {
  const user = await testApp.createUser();

  await checkInOnDates(user, ['2027-05-11', '2027-05-11']);

  expect((await user.get('/me')).body.xp).toBe(5);
});

it('creates a notice when a Freeze keeps the streak', async () => {
  const user = await testApp.createUser();

  await checkInOnDates(user, [...FULL_WEEK, '2027-05-11']);

  expect(await listFreezeNotices(user)).toMatchObject([{ frozenOn: '2027-05-10' }]);
});

it('creates no notice when the Freezes do not cover the gap', async () => {
  const user = await testApp.createUser({ streak: 5, freezes: 1, lastActiveOn: '2027-05-07' });

  await checkInOnDates(user, ['2027-05-11']);

  expect(await listFreezeNotices(user)).toEqual([]);
});

it('withdraws a Freeze when its day syncs late', async () => {
  const user = await testApp.createUser();

  await checkInOnDates(user, [...FULL_WEEK, '2027-05-11', '2027-05-10']);

  expect(await listFreezeNotices(user)).toEqual([]);
  expect(await listFrozenDates(user)).toEqual([]);
});

it.each([
  ['before', FULL_WEEK],
  ['after', [...FULL_WEEK, '2027-05-11']],
])('lists a frozen day %s the next check-in', async (_moment, dates) => {
  const user = await testApp.createUser();

  await checkInOnDates(user, dates);

  expect(await listFrozenDates(user)).toEqual(['2027-05-10']);
});

it('lists only the days of the requested month', async () => {
  const user = await testApp.createUser();
  await checkInOnDates(user, ['2027-04-30', '2027-05-01']);

  expect((await user.get('/streak-days?month=2027-04')).body).toEqual([
    { localDate: '2027-04-30', status: 'active' },
  ]);
});

it('refuses an impossible month', async () => {
  const user = await testApp.createUser();

  expect((await user.get('/streak-days?month=2027-13')).status).toBe(400);
});
