import { TENTHS_PER_DEGREE, type ClimateGrid } from '@plotling/backend/modules/climate/climateGrid';
import { getZoneTemperature } from '@plotling/core/climate/zones';
import type { Coordinates } from '@plotling/core/contracts/climate';
import { estimateExtremeMinimum } from './extremeMinimum';
import { createFrostSamples } from './frostSamples';
import { coverPoints, createInterpolator, fitLayers, type Sample } from './interpolation';
import type { SourceData } from './sourceData';
import { createNeighbourSearch, getDistanceKm } from './spatialIndex';
import { removeSummitStations } from './summitStations';

export const FINE_STEP_DEGREES = 0.1;

function toTemperatureSample({ lat, lon }: Coordinates, temperaturesC: number[]): Sample {
  return { lat, lon, values: temperaturesC.map((temperatureC) => temperatureC * TENTHS_PER_DEGREE) };
}

export function fitClimateGrid({ zipZones, usStations, worldStations }: SourceData): ClimateGrid {
  const lowlandStations = removeSummitStations(worldStations);
  const stations = [...usStations, ...lowlandStations];
  const findStations = createNeighbourSearch(stations);

  const usCoverage = coverPoints([...zipZones, ...usStations], FINE_STEP_DEGREES, 0.3);
  const worldCoverages = [
    coverPoints(stations, 0.25, 0.25),
    coverPoints(stations, 0.5, 1.5),
    coverPoints([{ lat: 0, lon: 0 }], 2, 180),
  ];
  const extremeMinimumSamples = [
    ...zipZones.map((zipZone) => toTemperatureSample(zipZone, [getZoneTemperature(zipZone.zone)])),
    ...lowlandStations.map((station) => toTemperatureSample(station, [estimateExtremeMinimum(station)])),
  ];
  const normalSamples = stations.map((station) =>
    toTemperatureSample(station, [...station.minC, ...station.maxC]),
  );

  return {
    extremeMinimum: fitLayers(createInterpolator(extremeMinimumSamples), [usCoverage, ...worldCoverages]),
    frost: fitLayers(createInterpolator(createFrostSamples(stations)), [usCoverage, ...worldCoverages]),
    normals: fitLayers(createInterpolator(normalSamples), worldCoverages),
    stationDistance: fitLayers(
      (centre) => findStations(centre, 1).map((station) => getDistanceKm(station, centre)),
      worldCoverages,
    ),
  };
}
