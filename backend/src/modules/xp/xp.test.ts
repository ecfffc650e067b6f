import { randomUUID } from 'node:crypto';
import { buildCareLogInput } from '@plotling/core/test/builders';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createBed } from '../../../test/gardenFixtures';
import { setUpTestApp } from '../../../test/testApp';

const testApp = setUpTestApp();
const RECORD_COUNT = 5;

/** Each record index has one id and one date, so a repeated index is a replay or an undo. */
function createOperations(user, bed) {
  const ids = Array.from({ length: RECORD_COUNT }, () => randomUUID());
  const getInstant = (index) => `2027-05-0${3 + index}T09:00:00-05:00`;
  return {
    logCare: (index) =>
      user.post('/care-logs', buildCareLogInput({ id: ids[index], bedId: bed.id, at: getInstant(index) })),
    deleteCareLog: (index) => user.delete(`/care-logs/${ids[index]}`),
    logHarvest: (index) =>
      user.post('/harvests', { id: ids[index], plantId: bed.plants[0].id, at: getInstant(index), count: 1 }),
    deleteHarvest: (index) => user.delete(`/harvests/${ids[index]}`),
    checkIn: (index) => user.post('/check-ins', { at: getInstant(index) }),
  };
}

it("keeps XP equal to the ledger's sum through concurrent writes, replays and undos", async () => {
  const step = fc.tuple(
    fc.constantFrom('logCare', 'deleteCareLog', 'logHarvest', 'deleteHarvest', 'checkIn'),
    fc.nat(RECORD_COUNT - 1),
  );
  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), async (steps) => {
    const user = await testApp.createUser();
    const operations = createOperations(user, await createBed(user, { cropIds: ['radish'] }));

    await Promise.all(steps.map(([name, index]) => operations[name](index)));

    const [{ sum }] = await testApp.queryRows(
      'select coalesce(sum(amount), 0)::int as sum from xp_entries where user_id = $1',
      [user.id],
    );
    expect((await user.get('/me')).body.xp).toBe(sum);
  });

  await fc.assert(property, { seed: 7, numRuns: 15 });
});
