import { listDates } from '@plotling/core/progress/calendarPeriods';
import { getMissionTally, listMissionProgress } from '@plotling/core/progress/missions';
import { beforeEach, expect, it } from 'vitest';
import { createBed, logCare } from '../../../../test/gardenFixtures';
import { checkInOnDates, getSnapshot } from '../../../../test/progressFixtures';
import { setUpTestApp } from '../../../../test/testApp';
import { storeMissionTally } from './missionRepository';

const testApp = setUpTestApp();
const TODAY = '2027-05-14';
let user;
let bed;

beforeEach(async () => {
  testApp.setClock(`${TODAY}T21:00:00-05:00`);
  user = await testApp.createUser();
  bed = await createBed(user, { cropIds: ['tomato'], plantedOn: '2027-05-01' });
  await storeMissionTally(testApp.dependencies.database, user.id, {
    ...getMissionTally([], 'weekly', TODAY),
    missionIds: ['steady-watering'],
  });
});

/** The logs are in the evening, when the UTC date is already the next day. */
async function waterOnMayDays(days) {
  const careLogs = [];
  for (const day of days)
    careLogs.push(await logCare(user, { bedId: bed.id, at: `2027-05-${day}T20:00:00-05:00` }));
  return careLogs;
}

function listMissionEntries() {
  return testApp.queryRows(
    "select source_key, amount from xp_entries where user_id = $1 and source_key like 'mission:%'",
    [user.id],
  );
}

it('lists one weekly mission and two seasonal challenges', async () => {
  const { body } = await user.get('/missions');

  expect(body.map(({ period }) => period)).toEqual(['weekly', 'seasonal', 'seasonal']);
});

it('pays a mission once, however many days follow', async () => {
  await waterOnMayDays([10, 11, 12, 13]);

  expect(await listMissionEntries()).toEqual([
    { source_key: 'mission:2027-W19:steady-watering', amount: 40 },
  ]);
  expect((await user.get('/me')).body.xp).toBe(4 * 10 + 40);
});

it("revokes a mission's XP when an undo reopens it", async () => {
  const careLogs = await waterOnMayDays([10, 11, 12]);

  await user.delete(`/care-logs/${careLogs[2].id}`);

  expect((await user.get('/me')).body.xp).toBe(2 * 10);
});

it('pays once in total for finish, undo, finish', async () => {
  const careLogs = await waterOnMayDays([10, 11, 12]);
  await user.delete(`/care-logs/${careLogs[2].id}`);

  await waterOnMayDays([12]);

  expect((await user.get('/me')).body.xp).toBe(3 * 10 + 40);
});

it('pays a mission whose logs sync after its week', async () => {
  testApp.setClock('2027-05-18T10:00:00-05:00');

  await waterOnMayDays([10, 11, 12]);

  expect(await listMissionEntries()).toMatchObject([{ amount: 40 }]);
});

it('pays a seasonal challenge', async () => {
  user = await testApp.createUser();

  await checkInOnDates(user, listDates({ startDate: '2027-05-01', endDate: TODAY }));

  expect(await listMissionEntries()).toContainEqual({
    source_key: 'mission:2027-03-01:spring-active-days',
    amount: 100,
  });
});

it('gives the app a snapshot from which it derives the same weekly mission', async () => {
  await waterOnMayDays([10, 11]);
  const snapshot = await getSnapshot(user);

  const [mission] = listMissionProgress(
    getMissionTally(snapshot.weeklyMissionTallies, 'weekly', TODAY),
    snapshot,
    TODAY,
  );

  expect(mission).toEqual({ ...(await user.get('/missions')).body[0], count: 2 });
});
