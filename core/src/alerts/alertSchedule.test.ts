import { expect, it } from 'vitest';
import { getDeliveryTime, getReminderTime } from './alertSchedule';

it.each([
  [0, { date: '2027-05-11', hour: 7 }],
  [7, null],
  [20, null],
  [21, { date: '2027-05-12', hour: 7 }],
])('delivers a push from %i:00 at %j', (hour, expectedTime) => {
  expect(getDeliveryTime({ type: 'harvest' }, { date: '2027-05-11', hour })).toEqual(expectedTime);
});

it.each([
  { date: '2027-05-11', hour: 22 },
  { date: '2027-05-12', hour: 2 },
])('delivers frost for the current night at once at $hour:00', (localTime) => {
  expect(getDeliveryTime({ type: 'frost', nightDate: '2027-05-11' }, localTime)).toBeNull();
});

it('holds frost for a later night until the morning', () => {
  const deliveryTime = getDeliveryTime(
    { type: 'frost', nightDate: '2027-05-12' },
    { date: '2027-05-12', hour: 2 },
  );

  expect(deliveryTime).toEqual({ date: '2027-05-12', hour: 7 });
});

it('drops the reminder when frost is no longer forecast', () => {
  expect(getReminderTime({ type: 'frost', nightDate: '2027-05-11', minC: 5 })).toBeNull();
});
