import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import type { Coordinates } from '@plotling/core/contracts/climate';
import { ASSETS_DIRECTORY } from '../../paths';

export const CLIMATE_GRID_PATH = join(ASSETS_DIRECTORY, 'climate', 'grid.json.br');
export const TENTHS_PER_DEGREE = 10;

/** A sparse raster of integers. `channels[c][i]` is the value of channel `c` in cell `cellIndexes[i]`. */
export interface GridLayer {
  stepDegrees: number;
  cellIndexes: number[];
  channels: number[][];
}

/** Each field lists its layers from finest to coarsest. The last layer covers the globe. */
export interface ClimateGrid {
  /** One channel, in tenths of °C. */
  extremeMinimum: GridLayer[];
  /** Channels: percentage of stations with frost, then last and first frost in days from midwinter. */
  frost: GridLayer[];
  /** Channels: 12 monthly minima, then 12 monthly maxima, in tenths of °C. */
  normals: GridLayer[];
  /** One channel: kilometres to the nearest station. */
  stationDistance: GridLayer[];
}

let bundledGrid: ClimateGrid | undefined;

/** Reads the file on the first call. */
export function loadClimateGrid(): ClimateGrid {
  bundledGrid ??= JSON.parse(brotliDecompressSync(readFileSync(CLIMATE_GRID_PATH)).toString()) as ClimateGrid;
  return bundledGrid;
}

/** Cells are centred on multiples of `stepDegrees`, and numbered row by row from 90° S, 180° W. */
export function getCellIndex({ lat, lon }: Coordinates, stepDegrees: number): number {
  const columnCount = Math.round(360 / stepDegrees);
  return (
    Math.round((lat + 90) / stepDegrees) * columnCount + (Math.round((lon + 180) / stepDegrees) % columnCount)
  );
}

export function getCellCentre(cellIndex: number, stepDegrees: number): Coordinates {
  const columnCount = Math.round(360 / stepDegrees);
  return {
    lat: Math.floor(cellIndex / columnCount) * stepDegrees - 90,
    lon: (cellIndex % columnCount) * stepDegrees - 180,
  };
}

/** Returns the channel values of the finest layer that covers `coordinates`. */
export function readChannels(layers: GridLayer[], coordinates: Coordinates): number[] {
  for (const { stepDegrees, cellIndexes, channels } of layers) {
    const valueIndex = cellIndexes.indexOf(getCellIndex(coordinates, stepDegrees));
    if (valueIndex !== -1) return channels.map((channel) => channel[valueIndex] ?? NaN);
  }
  throw new Error(`No grid layer covers lat ${coordinates.lat}, lon ${coordinates.lon}`);
}
