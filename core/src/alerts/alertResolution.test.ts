import { expect, it } from 'vitest';
import { buildAlert } from '../../test/alertBuilders';
import { buildCareLogInput } from '../../test/builders';
import { isResolvedByCare } from './alertResolution';
import { getResolvingCare } from './resolvingCare';

const period = { startDate: '2027-05-01', endDate: '2027-05-31' };
const alertByType = {
  frost: buildAlert(),
  drought: buildAlert({ details: { type: 'drought', ...period, days: [] } }),
  pest: buildAlert({ details: { type: 'pest', ...period, pestId: 'aphid' } }),
  fertiliser: buildAlert({
    details: { type: 'fertiliser', cycleStartDate: '2027-04-20', wasFed: true, intervalDays: 14 },
  }),
};

it.each(['drought', 'pest', 'fertiliser'])(
  'resolves a %s alert with the care that its action logs',
  (type) => {
    const [care] = getResolvingCare([alertByType[type]], []);

    expect(isResolvedByCare(alertByType[type], buildCareLogInput(care))).toBe(true);
  },
);

it('resolves a fertiliser alert with a feed of the whole bed', () => {
  expect(isResolvedByCare(alertByType.fertiliser, buildCareLogInput({ type: 'feed' }))).toBe(true);
});

it.each([
  ['frost', 'a watering', { type: 'water' }],
  ['drought', 'a watering dated a week earlier', { type: 'water', at: '2027-05-04T09:00:00-05:00' }],
  ['pest', 'a check of another bed', { type: 'pestCheck', bedId: 'other-bed' }],
  ['fertiliser', 'a feed of another plant', { type: 'feed', plantId: 'other-plant' }],
  ['fertiliser', 'a feed dated before its cycle', { type: 'feed', at: '2027-04-10T09:00:00-05:00' }],
])('keeps a %s alert after %s', (type, _description, care) => {
  expect(isResolvedByCare(alertByType[type], buildCareLogInput(care))).toBe(false);
});
