import { getCellCentre, getCellIndex, type GridLayer } from '@plotling/backend/modules/climate/climateGrid';
import type { Coordinates } from '@plotling/core/contracts/climate';
import { createNeighbourSearch, getDistanceKm } from './spatialIndex';
import { calculateSum } from './statistics';

const NEIGHBOUR_COUNT = 5;
const MINIMUM_DISTANCE_KM = 1;

export interface Sample extends Coordinates {
  values: number[];
}

/** The cells of one layer. */
type Coverage = Omit<GridLayer, 'channels'>;

type Estimator = (coordinates: Coordinates) => number[];

/** Returns the cells within `radiusDegrees` of latitude and longitude of any point. */
export function coverPoints(points: Coordinates[], stepDegrees: number, radiusDegrees: number): Coverage {
  const radiusCells = Math.round(radiusDegrees / stepDegrees);
  const offsets = Array.from(
    { length: 2 * radiusCells + 1 },
    (_, index) => (index - radiusCells) * stepDegrees,
  );
  const cellIndexes = new Set<number>();
  for (const point of points) {
    const latitudes = offsets.map((offset) => point.lat + offset).filter((lat) => Math.abs(lat) <= 90);
    const longitudes = offsets
      .map((offset) => point.lon + offset)
      .map((lon) => (lon < -180 ? lon + 360 : lon));
    for (const lat of latitudes)
      for (const lon of longitudes) cellIndexes.add(getCellIndex({ lat, lon }, stepDegrees));
  }
  return { stepDegrees, cellIndexes: [...cellIndexes].sort((first, second) => first - second) };
}

/** Weights the nearest samples by the inverse of their squared distance. */
export function createInterpolator(samples: Sample[]): Estimator {
  const findNeighbours = createNeighbourSearch(samples);
  const channelCount = samples[0]?.values.length ?? 0;
  return (coordinates) => {
    const neighbours = findNeighbours(coordinates, NEIGHBOUR_COUNT).map((sample) => ({
      values: sample.values,
      weight: Math.max(getDistanceKm(sample, coordinates), MINIMUM_DISTANCE_KM) ** -2,
    }));
    const totalWeight = calculateSum(neighbours.map(({ weight }) => weight));
    return Array.from(
      { length: channelCount },
      (_, channel) =>
        calculateSum(neighbours.map(({ values, weight }) => (values[channel] ?? NaN) * weight)) / totalWeight,
    );
  };
}

/** Evaluates `estimateValues` at the centre of each cell, and rounds the results. */
export function fitLayers(estimateValues: Estimator, coverages: Coverage[]): GridLayer[] {
  return coverages.map(({ stepDegrees, cellIndexes }) => {
    const cells = cellIndexes.map((cellIndex) => estimateValues(getCellCentre(cellIndex, stepDegrees)));
    const channels = (cells[0] ?? []).map((_, channel) =>
      cells.map((values) => Math.round(values[channel] ?? NaN)),
    );
    return { stepDegrees, cellIndexes, channels };
  });
}
