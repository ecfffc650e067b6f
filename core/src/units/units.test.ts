import { expect, it } from 'vitest';
import { formatBedSize, formatLength, formatTemperature, formatWeight } from './units';

it.each([
  [1, 'us', '34 °F'],
  [-0.2, 'metric', '0 °C'],
])('formats %s °C in %s units as %s', (temperatureC, units, expected) => {
  expect(formatTemperature(temperatureC, units)).toBe(expected);
});

it.each([
  [0.6, 'us', '¼ in'],
  [30, 'us', '12 in'],
  [150, 'us', '5 ft'],
  [150, 'metric', '1.5 m'],
])('formats %s cm in %s units as %s', (lengthCm, units, expected) => {
  expect(formatLength(lengthCm, units)).toBe(expected);
});

it.each([
  [250, 'metric', '250 g'],
  [1500, 'metric', '1.5 kg'],
  [227, 'us', '8 oz'],
  [907, 'us', '2 lb'],
])('formats %s g in %s units as %s', (weightG, units, expected) => {
  expect(formatWeight(weightG, units)).toBe(expected);
});

it('formats a bed size in metres', () => {
  expect(formatBedSize({ widthCells: 4, lengthCells: 3 }, 'metric')).toBe('1.2 × 0.9 m');
});
