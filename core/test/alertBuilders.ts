import { randomUUID } from 'node:crypto';
import { describeAlert } from '../src/alerts/alertText';
import { getFrostDetails } from '../src/alerts/frost';
import { addLocalDays } from '../src/dates/localDate';
import { buildPlant, USER_ID } from './builders';

/** A night in Chicago's summer time that is 10 °C, except for `minC` at 05:00. */
export function buildNight(minC, date = '2027-05-11') {
  const hours = Array.from({ length: 24 }, (_, index) => (12 + index) % 24);
  return {
    date,
    startMs: Date.parse(`${date}T12:00:00-05:00`),
    hours,
    temperaturesC: hours.map((hour) => (hour === 5 ? minC : 10)),
  };
}

export function buildRainDays(dailyRainMm, startDate = '2027-05-11') {
  return dailyRainMm.map((rainMm, index) => ({
    date: addLocalDays(startDate, index),
    minC: 10,
    maxC: 25,
    rainMm,
    weatherCode: 0,
  }));
}

/** An open alert as the API returns it. It is about frost unless `details` is given. */
export function buildAlert({
  details = getFrostDetails(buildNight(1)),
  plants = [buildPlant({ cropId: 'basil' })],
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    userId: USER_ID,
    type: details.type,
    targetId: plants[0].id,
    plants,
    details,
    ...describeAlert({ details, plants }, 'metric'),
    dueAt: '2027-05-11T12:00:00.000Z',
    expiresAt: null,
    state: 'sent',
    outcome: null,
    ...overrides,
  };
}
