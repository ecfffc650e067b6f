import { estimateClimate } from '@plotling/backend/modules/climate/estimateClimate';
import { getZoneForTemperature } from '@plotling/core/climate/zones';
import { crossValidateLastFrost, FOLD_COUNT, measureFrostError, measureZoneError } from './measureErrors';
import {
  readObservations,
  readSourceData,
  requireDirectoryArgument,
  type Observation,
  type SourceData,
} from './sourceData';
import { calculateQuantile } from './statistics';

const TARGETS = {
  exactZonePercentage: 93,
  adjacentZonePercentage: 99.5,
  medianFrostDays: 5,
  p90FrostDays: 16,
};

function calculatePercentageWithin(errors: number[], maximumError: number): number {
  return (100 * errors.filter((error) => error <= maximumError).length) / errors.length;
}

function reportTarget(description: string, isMet: boolean): void {
  console.log(`  ${description}: ${isMet ? 'met' : 'MISSED'}`);
  if (!isMet) process.exitCode = 1;
}

function reportPercentage(label: string, percentage: number, target: number): void {
  reportTarget(`${label} ${percentage.toFixed(2)}%, target at least ${target}%`, percentage >= target);
}

function reportDays(label: string, dayCount: number, target: number): void {
  reportTarget(`${label} ${dayCount} days, target at most ${target}`, dayCount <= target);
}

function reportZones({ zipZones, zipCount }: SourceData): void {
  const missingErrors = Array.from({ length: zipCount - zipZones.length }, () => Infinity);
  const errors = [...zipZones.map((zipZone) => measureZoneError(zipZone, zipZone.zone)), ...missingErrors];
  console.log(
    `Zone of ${zipCount} US ZIP codes in the fit (${missingErrors.length} without coordinates count as wrong)`,
  );
  reportPercentage('exact', calculatePercentageWithin(errors, 0), TARGETS.exactZonePercentage);
  reportPercentage(
    'within a half-zone',
    calculatePercentageWithin(errors, 1),
    TARGETS.adjacentZonePercentage,
  );
}

function reportLastFrost(sourceData: SourceData): void {
  const errors = crossValidateLastFrost(sourceData);
  console.log(
    `Last-frost error at ${errors.length} held-out US stations (${FOLD_COUNT}-fold cross-validation)`,
  );
  reportDays('median', calculateQuantile(errors, 0.5), TARGETS.medianFrostDays);
  reportDays('p90', calculateQuantile(errors, 0.9), TARGETS.p90FrostDays);
}

function reportObservations(regionName: string, observations: Observation[]): void {
  const zoneErrors = observations.map((station) =>
    measureZoneError(station, getZoneForTemperature(station.extremeMinimumC)),
  );
  const frostErrors = observations
    .filter(({ lastFrostDay }) => !Number.isNaN(lastFrostDay))
    .map((station) =>
      measureFrostError(estimateClimate(station).lastFrostDate, station.lastFrostDay, station.lat),
    );
  const frostFreeStations = observations.filter(({ lastFrostDay }) => Number.isNaN(lastFrostDay));
  const recognisedCount = frostFreeStations.filter(
    (station) => estimateClimate(station).lastFrostDate === null,
  ).length;

  console.log(`${regionName}: ${observations.length} observed series`);
  console.log(`  zone exact ${calculatePercentageWithin(zoneErrors, 0).toFixed(0)}%`);
  console.log(`  zone within a half-zone ${calculatePercentageWithin(zoneErrors, 1).toFixed(0)}%`);
  console.log(
    `  last-frost error median ${calculateQuantile(frostErrors, 0.5)} days, p90 ${calculateQuantile(frostErrors, 0.9)} days`,
  );
  console.log(`  frost-free stations recognised ${recognisedCount} of ${frostFreeStations.length}`);
}

const directory = requireDirectoryArgument('eval:climate');
const sourceData = readSourceData(directory);
const observations = readObservations(directory);
reportZones(sourceData);
reportLastFrost(sourceData);
reportObservations(
  'Europe',
  observations.filter(({ group }) => group === 'EU'),
);
reportObservations(
  'Australia',
  observations.filter(({ group }) => group === 'AU'),
);
