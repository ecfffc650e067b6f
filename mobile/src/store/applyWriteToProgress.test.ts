import { getMissionTally, listMissionProgress } from '@plotling/core/progress/missions';
import { buildBed, buildCareLogInput, buildPlant, buildSnapshot } from '@plotling/core/test/builders';
import { applyWrite } from './applyWrite';

const TODAY = '2027-05-12';
const WATERINGS = [10, 11, 12].map((day) => ({
  type: 'createCareLog',
  careLog: buildCareLogInput({ at: `2027-05-${day}T09:00:00-05:00` }),
}));
const UNDO = { type: 'deleteCareLog', careLogId: WATERINGS[2].careLog.id };

function applyWrites(writes) {
  const snapshot = buildSnapshot({
    beds: [buildBed({ plants: [buildPlant()] })],
    weeklyMissionTallies: [{ ...getMissionTally([], 'weekly', TODAY), missionIds: ['steady-watering'] }],
  });
  return writes.reduce(
    (result, payload) => applyWrite(result, { id: 'entry', queuedAt: `${TODAY}T10:00:00-05:00`, payload }),
    snapshot,
  );
}

it('advances the weekly mission', () => {
  const snapshot = applyWrites(WATERINGS.slice(0, 2));

  expect(listMissionProgress(snapshot.weeklyMissionTallies[0], snapshot, TODAY)).toMatchObject([
    { count: 2 },
  ]);
});

it("adds a finished mission's XP once when the last write is applied twice", () => {
  expect(applyWrites([...WATERINGS, WATERINGS[2]]).user.xp).toBe(3 * 10 + 40);
});

it("subtracts a reopened mission's XP once when the undo is applied twice", () => {
  expect(applyWrites([...WATERINGS, UNDO, UNDO]).user.xp).toBe(2 * 10);
});
