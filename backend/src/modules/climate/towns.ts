import { groupByKey } from '@plotling/core/alerts/alertGroups';
import type { Coordinates, Town } from '@plotling/core/contracts/climate';
import { loadCityRecords, type CityRecord } from './gazetteer';
import { getRegion } from './regions';
import { ENGLISH_NAMES, toSearchKey } from './townNames';

const MAXIMUM_RESULT_COUNT = 8;
const MINIMUM_PREFIX_LENGTH = 3;
const MAXIMUM_TOWN_DISTANCE_DEGREES = 0.5;
const DISTRICT_FEATURE_CODE = 'PPLX';

interface IndexedTown extends Coordinates {
  name: string;
  searchKey: string;
  countryCode: string;
  adminCode: string;
  population: number;
  isDistrict: boolean;
}

/** Each list is sorted by population, largest first. */
interface TownIndex {
  townsByPrefix: Map<string, IndexedTown[]>;
  townsByRoundedLat: Map<number, IndexedTown[]>;
}

let townIndex: TownIndex | undefined;

/** Returns one entry for each name of the town. */
function indexTown({ name, country, adminCode, featureCode, population, loc }: CityRecord): IndexedTown[] {
  const [lon, lat] = loc.coordinates;
  const isDistrict = featureCode === DISTRICT_FEATURE_CODE;
  // A few names end in their region, as "Washington, D.C." does.
  const localName = name.replace(/,.*/, '');
  const englishName = ENGLISH_NAMES.get(name);
  return (englishName ? [localName, englishName] : [localName]).map((searchName) => ({
    name: localName,
    searchKey: toSearchKey(searchName),
    countryCode: country,
    adminCode,
    population,
    isDistrict,
    lat,
    lon,
  }));
}

function getIndexPrefix(searchKey: string): string {
  return searchKey.slice(0, MINIMUM_PREFIX_LENGTH).replace(/ .*/, '');
}

function buildTownIndex(): TownIndex {
  const towns = loadCityRecords()
    .flatMap(indexTown)
    .sort((first, second) => second.population - first.population);
  return {
    townsByPrefix: groupByKey(towns, ({ searchKey }) => getIndexPrefix(searchKey)),
    townsByRoundedLat: groupByKey(towns, ({ lat }) => Math.round(lat)),
  };
}

function loadTownIndex(): TownIndex {
  townIndex ??= buildTownIndex();
  return townIndex;
}

function listCandidates(queryKey: string): IndexedTown[] {
  return loadTownIndex().townsByPrefix.get(getIndexPrefix(queryKey)) ?? [];
}

function toTown(town: IndexedTown): Town {
  const { name, population, lat, lon } = town;
  const { shortName, fullName } = getRegion(town);
  return { name, region: fullName, placeName: `${name}, ${shortName}`, population, lat, lon };
}

function isInRegion(town: IndexedTown, regionKey: string): boolean {
  return regionKey === '' || getRegion(town).aliases.some((alias) => toSearchKey(alias) === regionKey);
}

/** Tries each division of `queryKey` into a name and a region, longest name first. "New York" matches "New York City". */
function findByWholeWords(queryKey: string): IndexedTown[] {
  const words = queryKey.split(' ');
  const candidates = listCandidates(queryKey);
  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount -= 1) {
    const nameKey = words.slice(0, nameWordCount).join(' ');
    const regionKey = words.slice(nameWordCount).join(' ');
    const matches = candidates.filter(
      (town) => `${town.searchKey} `.startsWith(`${nameKey} `) && isInRegion(town, regionKey),
    );
    // A longer name such as "London Colney" is only listed when it is the most populous match.
    if (matches.length > 0) return matches.filter((town, index) => index === 0 || town.searchKey === nameKey);
  }
  return [];
}

function findByPrefix(queryKey: string): IndexedTown[] {
  if (queryKey.length < MINIMUM_PREFIX_LENGTH) return [];
  return listCandidates(queryKey).filter(({ searchKey }) => searchKey.startsWith(queryKey));
}

/** `query` is a town's name, optionally followed by its state or country. The most populous match is first. */
export function searchTowns(query: string): Town[] {
  const queryKey = toSearchKey(query);
  const wholeWordMatches = findByWholeWords(queryKey);
  const matches = wholeWordMatches.length > 0 ? wholeWordMatches : findByPrefix(queryKey);
  return matches.slice(0, MAXIMUM_RESULT_COUNT).map(toTown);
}

/** Returns the town within about 55 km that best names the point. A larger town reaches further. */
export function findNearbyTown({ lat, lon }: Coordinates): Town | undefined {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  const getDistance = (town: IndexedTown): number => Math.hypot(town.lat - lat, (town.lon - lon) * lonScale);
  const getWeightedDistance = (town: IndexedTown): number =>
    getDistance(town) / Math.cbrt(town.population + 1);
  const [nearbyTown] = [lat - MAXIMUM_TOWN_DISTANCE_DEGREES, lat + MAXIMUM_TOWN_DISTANCE_DEGREES]
    .flatMap((boundaryLat) => loadTownIndex().townsByRoundedLat.get(Math.round(boundaryLat)) ?? [])
    .filter((town) => !town.isDistrict && getDistance(town) <= MAXIMUM_TOWN_DISTANCE_DEGREES)
    .sort((first, second) => getWeightedDistance(first) - getWeightedDistance(second));
  return nearbyTown && toTown(nearbyTown);
}
