import { expect, it } from 'vitest';
import { buildAlert } from '../../test/alertBuilders';
import { BED_ID } from '../../test/builders';
import { getResolvingCare, isCompletedByCare } from './resolvingCare';

const fertiliserAlert = buildAlert({
  details: { type: 'fertiliser', cycleStartDate: '2027-04-20', wasFed: true, intervalDays: 14 },
});

it("feeds only the alert's plant", () => {
  expect(getResolvingCare([fertiliserAlert], [])).toMatchObject([{ plantId: fertiliserAlert.targetId }]);
});

it('feeds the whole bed when its feeding task is open', () => {
  expect(getResolvingCare([fertiliserAlert], [BED_ID])).toEqual([
    { type: 'feed', bedId: BED_ID, plantId: null },
  ]);
});

it.each([
  [{}, true],
  [{ type: 'feed' }, false],
  [{ bedId: 'other-bed' }, false],
  [{ plantId: 'one-plant' }, false],
])('reports whether care with %j completes the watering of a bed: %s', (overrides, expected) => {
  const care = { type: 'water', bedId: BED_ID, plantId: null };

  expect(isCompletedByCare({ ...care, kind: 'care', status: 'due' }, { ...care, ...overrides })).toBe(
    expected,
  );
});
