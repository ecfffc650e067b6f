import {
  buildBed,
  buildCareLogInput,
  buildCareTask,
  buildPlant,
  buildSnapshot,
  buildUser,
} from '@plotling/core/test/builders';
import { applyPendingWrites } from './applyPendingWrites';
import { applyWrite } from './applyWrite';
import { getWriteRequest } from './writes';

const NOW = '2027-05-11T09:00:00-05:00';
const plant = buildPlant({ lastFedOn: '2027-05-02' });
const snapshot = buildSnapshot({
  user: buildUser({ streakCheckpoint: { streak: 6, freezes: 0, lastActiveOn: '2027-05-10' } }),
  beds: [buildBed({ plants: [plant], lastWateredOn: '2027-05-08' })],
  careTasks: [buildCareTask()],
});

function buildEntry(payload) {
  return { id: 'entry', queuedAt: NOW, payload };
}

function buildCareEntries(type) {
  const careLog = buildCareLogInput({ type });
  return [
    buildEntry({ type: 'createCareLog', careLog }),
    buildEntry({ type: 'deleteCareLog', careLogId: careLog.id }),
  ];
}

/** Applies each entry on its own, as when the server acknowledges them in turn. */
function acknowledgeEntries(...entries) {
  return entries.reduce(applyWrite, snapshot);
}

it.each(['water', 'feed'])(
  'restores the dates, streak, tasks and XP when a synced %s log is undone',
  (type) => {
    const { user, beds, careTasks } = snapshot;

    expect(acknowledgeEntries(...buildCareEntries(type))).toMatchObject({ user, beds, careTasks });
  },
);

it('keeps the effect of a second log when the first is undone', () => {
  const [firstCreation, firstDeletion] = buildCareEntries('water');
  const [secondCreation] = buildCareEntries('water');

  const { user, beds } = acknowledgeEntries(firstCreation, secondCreation, firstDeletion);

  expect([user.streakCheckpoint.streak, beds[0].lastWateredOn]).toEqual([7, '2027-05-11']);
});

it('restores the streak when both logs of a day are undone, oldest first', () => {
  const [firstCreation, firstDeletion] = buildCareEntries('water');
  const [secondCreation, secondDeletion] = buildCareEntries('feed');

  expect(acknowledgeEntries(firstCreation, secondCreation, firstDeletion, secondDeletion).user).toEqual(
    snapshot.user,
  );
});

it("keeps the streak of a check-in when the day's log is undone", () => {
  const [creation, deletion] = buildCareEntries('water');

  const { user } = acknowledgeEntries(creation, buildEntry({ type: 'checkIn', at: NOW }), deletion);

  expect(user.streakCheckpoint.streak).toBe(7);
});

it('restores lastHarvestOn when a harvest is undone', () => {
  const harvest = { id: 'harvest', plantId: plant.id, at: NOW, weightG: 100, count: 0, note: '' };

  const { beds } = acknowledgeEntries(
    buildEntry({ type: 'createHarvest', harvest }),
    buildEntry({ type: 'deleteHarvest', harvestId: harvest.id }),
  );

  expect(beds).toEqual(snapshot.beds);
});

it('ignores a log that was undone while still queued', () => {
  expect(applyPendingWrites(snapshot, buildCareEntries('water'))).toBe(snapshot);
});

it('shows 10 XP in total for log, undo, log', () => {
  const [secondCreation] = buildCareEntries('water');

  expect(applyPendingWrites(snapshot, [...buildCareEntries('water'), secondCreation]).user.xp).toBe(10);
});

it('counts a queued log once when the snapshot already includes it', () => {
  const [creation] = buildCareEntries('water');

  expect(applyPendingWrites(acknowledgeEntries(creation), [creation]).user.xp).toBe(10);
});

it('returns the same snapshot when a log is applied twice', () => {
  const [creation] = buildCareEntries('feed');
  const nextSnapshot = acknowledgeEntries(creation);

  expect(applyWrite(nextSnapshot, creation)).toBe(nextSnapshot);
});

it('undoes a queued log that the snapshot already includes', () => {
  const [creation, deletion] = buildCareEntries('water');

  expect(applyPendingWrites(acknowledgeEntries(creation), [creation, deletion]).user.xp).toBe(0);
});

it('sends a plant removal with the date on which it was queued', () => {
  const entry = buildEntry({ type: 'updatePlant', plantId: plant.id, changes: { status: 'removed' } });

  expect(getWriteRequest(entry).data).toEqual({ status: 'removed', endedOn: '2027-05-11' });
});
