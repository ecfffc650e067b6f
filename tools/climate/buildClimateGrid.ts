import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { CLIMATE_GRID_PATH } from '@plotling/backend/modules/climate/climateGrid';
import { fitClimateGrid } from './fitClimateGrid';
import { readSourceData, requireDirectoryArgument } from './sourceData';

const grid = fitClimateGrid(readSourceData(requireDirectoryArgument('build:climate')));
const compressedGrid = brotliCompressSync(JSON.stringify(grid));
mkdirSync(dirname(CLIMATE_GRID_PATH), { recursive: true });
writeFileSync(CLIMATE_GRID_PATH, compressedGrid);
console.log(`Wrote ${compressedGrid.length} bytes to ${CLIMATE_GRID_PATH}`);
