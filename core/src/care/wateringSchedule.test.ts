import { expect, it } from 'vitest';
import { getWateringSchedule } from './wateringSchedule';

const TODAY = '2027-05-11';

/** Without weather, the default schedule is due today. */
function getSchedule(weatherByDate, overrides = {}) {
  const days = Object.entries(weatherByDate).map(([date, weather]) => ({
    date,
    minC: 10,
    maxC: 20,
    rainMm: 0,
    ...weather,
  }));
  const forecast = {
    pastDays: days.filter(({ date }) => date < TODAY),
    days: days.filter(({ date }) => date >= TODAY),
  };
  return getWateringSchedule({
    intervalDays: 4,
    lastWateredOn: '2027-05-07',
    forecast,
    today: TODAY,
    ...overrides,
  });
}

it('follows the interval without a forecast', () => {
  expect(getSchedule({}, { forecast: null })).toEqual({ dueOn: TODAY, reason: null, nextRainOn: null });
});

it('restarts the interval after 5 mm of rain', () => {
  expect(getSchedule({ '2027-05-10': { rainMm: 5 } })).toMatchObject({
    dueOn: '2027-05-14',
    reason: { type: 'rain', date: '2027-05-10', rainMm: 5 },
  });
});

it.each([4.9, null])('ignores %s mm of rain', (rainMm) => {
  expect(getSchedule({ '2027-05-10': { rainMm } })).toMatchObject({ dueOn: TODAY, reason: null });
});

it('gives no reason for rain before the last watering', () => {
  expect(getSchedule({ '2027-05-09': { rainMm: 9 } }, { lastWateredOn: '2027-05-10' }).reason).toBeNull();
});

it("waits for tomorrow's rain", () => {
  expect(getSchedule({ '2027-05-12': { rainMm: 8 } })).toMatchObject({
    dueOn: '2027-05-16',
    reason: { type: 'rain' },
  });
});

it('does not make an overdue bed wait for rain', () => {
  expect(getSchedule({ '2027-05-12': { rainMm: 8 } }, { lastWateredOn: '2027-05-01' }).dueOn).toBe(
    '2027-05-05',
  );
});

it('does not wait for rain on a hot day', () => {
  expect(getSchedule({ [TODAY]: { maxC: 33 }, '2027-05-12': { rainMm: 8 } }).dueOn).toBe(TODAY);
});

it('halves the interval at 30 °C', () => {
  expect(getSchedule({ [TODAY]: { maxC: 30 } }, { lastWateredOn: '2027-05-09' })).toMatchObject({
    dueOn: TODAY,
    reason: { type: 'heat', maxC: 30 },
  });
});

it('does not water twice on a hot day', () => {
  expect(getSchedule({ [TODAY]: { maxC: 35 } }, { lastWateredOn: TODAY, intervalDays: 1 }).dueOn).toBe(
    '2027-05-12',
  );
});

it('postpones watering while the soil is frozen', () => {
  expect(getSchedule({ [TODAY]: { maxC: -3 } })).toMatchObject({
    dueOn: '2027-05-12',
    reason: { type: 'freeze' },
  });
});

it('does not treat an unknown temperature as frost', () => {
  expect(getSchedule({ [TODAY]: { maxC: null } }).reason).toBeNull();
});
