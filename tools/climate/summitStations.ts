import { loadCityRecords } from '@plotling/backend/modules/climate/gazetteer';
import type { Station } from './sourceData';
import { createNeighbourSearch } from './spatialIndex';

const NEIGHBOUR_COUNT = 6;
const NEIGHBOUR_RADIUS_KM = 100;
const SUMMIT_PROMINENCE_M = 400;
const CITY_POPULATION = 50_000;
const CITY_RADIUS_KM = 15;

/** Removes stations that lie far above a neighbour and serve no city. They would make nearby valleys too cold. */
export function removeSummitStations(stations: Station[]): Station[] {
  const findStations = createNeighbourSearch(stations);
  const findCities = createNeighbourSearch(
    loadCityRecords()
      .filter(({ population }) => population >= CITY_POPULATION)
      .map(({ loc }) => ({ lon: loc.coordinates[0], lat: loc.coordinates[1] })),
  );
  return stations.filter((station) => {
    const isElevated = findStations(station, NEIGHBOUR_COUNT, NEIGHBOUR_RADIUS_KM).some(
      (neighbour) => station.elevationM - neighbour.elevationM > SUMMIT_PROMINENCE_M,
    );
    return !isElevated || findCities(station, 1, CITY_RADIUS_KM).length > 0;
  });
}
