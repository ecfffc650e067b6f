import { expect, it } from 'vitest';
import { buildRainDays } from '../../test/alertBuilders';
import { chooseWeatherAdvice } from './weatherAdvice';

it.each([
  ['wintry', { minC: -8, maxC: 1 }],
  ['heat', { maxC: 33 }],
  ['coldNights', { minC: 3 }],
  ['soakingRain', { rainMm: 12 }],
  ['showers', { rainMm: 3 }],
  ['dry', {}],
  ['settled', { minC: null, maxC: null, rainMm: null }],
])('chooses %s when tomorrow has %j', (expectedTopic, values) => {
  const [today, tomorrow] = buildRainDays([0, 0]);

  expect(chooseWeatherAdvice([today, { ...tomorrow, ...values }], today.date).topic).toBe(expectedTopic);
});
