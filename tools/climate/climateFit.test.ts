import { getCellCentre, getCellIndex, readChannels } from '@plotling/backend/modules/climate/climateGrid';
import { describe, expect, it } from 'vitest';
import { createFrostSamples } from './frostSamples';
import { coverPoints, createInterpolator, fitLayers } from './interpolation';

const NORTHERN_MIN_C = [-8, -6, -1, 4, 10, 15, 18, 17, 12, 5, 0, -5];

function buildStation({ minC = NORTHERN_MIN_C, ...fields } = {}) {
  return { lat: 42, lon: -90, elevationM: 200, minC, maxC: minC.map((minimumC) => minimumC + 12), ...fields };
}

it('puts 180° E and 180° W in one cell', () => {
  expect(getCellCentre(getCellIndex({ lat: 10, lon: 180 }, 2), 2)).toEqual({ lat: 10, lon: -180 });
});

it('weights a sample at half the distance four times as much', () => {
  const interpolate = createInterpolator([
    { lat: 0, lon: -1, values: [0] },
    { lat: 0, lon: 2, values: [100] },
  ]);

  expect(interpolate({ lat: 0, lon: 0 })[0]).toBeCloseTo(20);
});

it.each([
  [10.3, 103],
  [12.3, 120],
])('reads latitude %d from the finest layer that covers it', (lat, expected) => {
  const points = [{ lat: 10, lon: 10 }];
  const layers = fitLayers(
    (centre) => [centre.lat * 10],
    [coverPoints(points, 0.1, 0.5), coverPoints(points, 2, 4)],
  );

  expect(readChannels(layers, { lat, lon: 10 })).toEqual([expected]);
});

describe('createFrostSamples', () => {
  const reference = buildStation({ frostDays: { last: 115, first: 285 } });

  it('unwraps a last frost that falls before New Year', () => {
    const [sample] = createFrostSamples([buildStation({ frostDays: { last: 364, first: 359 } })]);

    expect(sample.values).toEqual([100, -16, -21]);
  });

  it('gives a southern station the offsets of its northern counterpart', () => {
    const station = buildStation({
      lat: -42,
      minC: [...NORTHERN_MIN_C.slice(6), ...NORTHERN_MIN_C.slice(0, 6)],
    });

    const [expected, sample] = createFrostSamples([reference, station]);

    expect(Math.abs(sample.values[1] - expected.values[1])).toBeLessThanOrEqual(1);
  });

  it.each([
    [5, 0],
    [-2, 100],
  ])('gives an undated station with minima of %d °C a frost percentage of %d', (minimumC, expected) => {
    const [, sample] = createFrostSamples([reference, buildStation({ minC: Array(12).fill(minimumC) })]);

    expect(sample.values[0]).toBe(expected);
  });
});
