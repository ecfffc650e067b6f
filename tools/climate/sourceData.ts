import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findPostcode } from '@plotling/backend/modules/climate/postcodes';
import type { Coordinates, MonthlyNormals } from '@plotling/core/contracts/climate';
import { parse } from 'csv-parse/sync';
import { calculateMean } from './statistics';

const MONTH_SUFFIXES = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
const MAXIMUM_DAILY_RANGE_C = 25;

type CsvRow = Record<string, string>;

export interface Station extends Coordinates, MonthlyNormals {
  elevationM: number;
  /** The median days of the year, where the source publishes them. */
  frostDays?: { last: number; first: number };
}

interface ZipZone extends Coordinates {
  zone: string;
}

export interface SourceData {
  zipZones: ZipZone[];
  /** Includes the ZIP codes that `zipZones` omits for lack of coordinates. */
  zipCount: number;
  usStations: Station[];
  worldStations: Station[];
}

export interface Observation extends Coordinates {
  group: string;
  extremeMinimumC: number;
  /** NaN at a frost-free station. */
  lastFrostDay: number;
}

function readRows(directory: string, fileName: string): CsvRow[] {
  return parse<CsvRow>(readFileSync(join(directory, fileName)), { columns: true });
}

/** Returns NaN for an empty cell. */
function readNumber(row: CsvRow, columnName: string): number {
  return Number.parseFloat(row[columnName] ?? '');
}

function readCoordinates(row: CsvRow): Coordinates {
  return { lat: readNumber(row, 'lat'), lon: readNumber(row, 'lon') };
}

/** A month's normal is the mean of its columns, which end in `periodSuffixes`. */
function toStation(row: CsvRow, periodSuffixes: string[]): Station {
  const readMonths = (prefix: string): number[] =>
    MONTH_SUFFIXES.map((month) =>
      calculateMean(periodSuffixes.map((period) => readNumber(row, `${prefix}_${month}${period}`))),
    );
  return {
    ...readCoordinates(row),
    elevationM: readNumber(row, 'elevation_m'),
    minC: readMonths('tmin_c'),
    maxC: readMonths('tmax_c'),
  };
}

function hasPlausibleNormals({ minC, maxC }: Station): boolean {
  return minC.every((minimumC, monthIndex) => {
    const rangeC = (maxC[monthIndex] ?? NaN) - minimumC;
    return rangeC > 0 && rangeC <= MAXIMUM_DAILY_RANGE_C;
  });
}

function readUsStations(directory: string): Station[] {
  const frostDaysByStationId = new Map(
    readRows(directory, 'us_frost_1991_2020.csv').map((row) => [
      row.station_id,
      { last: readNumber(row, 'last_32f_p50'), first: readNumber(row, 'first_32f_p50') },
    ]),
  );
  return readRows(directory, 'us_temperature_normals.csv').map((row) => ({
    ...toStation(row, ['a', 'b']),
    frostDays: frostDaysByStationId.get(row.station_id),
  }));
}

export function readSourceData(directory: string): SourceData {
  const zipRows = readRows(directory, 'us_zip_zone_2023.csv');
  return {
    zipZones: zipRows.flatMap(({ zip = '', zone = '' }) => {
      const location = findPostcode(zip);
      return location ? [{ lat: location.lat, lon: location.lon, zone }] : [];
    }),
    zipCount: zipRows.length,
    usStations: readUsStations(directory),
    worldStations: readRows(directory, 'world_normals_1991_2020.csv')
      .filter(({ country }) => country !== 'United_States')
      .map((row) => toStation(row, ['']))
      .filter(hasPlausibleNormals),
  };
}

export function readObservations(directory: string): Observation[] {
  return readRows(directory, 'observed_extreme_minima.csv').map((row) => ({
    ...readCoordinates(row),
    group: row.group ?? '',
    extremeMinimumC: readNumber(row, 'mean_extreme_min_c'),
    lastFrostDay: readNumber(row, 'median_last_frost_day'),
  }));
}

/** Returns the first command-line argument, or exits with the usage of `scriptName`. */
export function requireDirectoryArgument(scriptName: string): string {
  const directory = process.argv[2];
  if (directory) return directory;
  console.error(`Usage: npm run ${scriptName} -- DIRECTORY\ndocs/climate.md lists the files in DIRECTORY.`);
  process.exit(2);
}
