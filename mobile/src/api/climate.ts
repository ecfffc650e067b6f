import type { ClimateEstimate, ClimateQuery, Coordinates, Town } from '@plotling/core/contracts/climate';
import { roundToDecimals } from '@plotling/core/units/units';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useRuntime } from '../hooks/useRuntime';
import type { Runtime } from '../store/runtime';
import { getFailureCode } from './apiErrors';

/** About 1 km, so the server never learns the user's address. */
const COORDINATE_DECIMAL_COUNT = 2;

export type LocationSearch =
  { type: 'text'; text: string } | { type: 'town'; town: Town } | { type: 'device' };

type LocationSearchResult =
  | { status: 'found'; estimate: ClimateEstimate }
  | { status: 'ambiguous'; towns: Town[] }
  | { status: 'unknownPostcode' | 'unknownTown' | 'denied' | 'unavailable' };

async function fetchClimate(apiClient: AxiosInstance, params: ClimateQuery): Promise<ClimateEstimate> {
  return (await apiClient.get<ClimateEstimate>('/climate', { params })).data;
}

async function searchByPostcode(apiClient: AxiosInstance, postcode: string): Promise<LocationSearchResult> {
  try {
    return { status: 'found', estimate: await fetchClimate(apiClient, { postcode }) };
  } catch (error) {
    if (getFailureCode(error) === 'unknown_postcode') return { status: 'unknownPostcode' };
    throw error;
  }
}

async function searchByTown(
  apiClient: AxiosInstance,
  { lat, lon, placeName }: Town,
): Promise<LocationSearchResult> {
  return { status: 'found', estimate: { ...(await fetchClimate(apiClient, { lat, lon })), placeName } };
}

async function searchByTownName(apiClient: AxiosInstance, query: string): Promise<LocationSearchResult> {
  const towns = (await apiClient.get<Town[]>('/towns', { params: { query } })).data;
  if (!towns[0]) return { status: 'unknownTown' };
  return towns.length === 1 ? searchByTown(apiClient, towns[0]) : { status: 'ambiguous', towns };
}

async function searchByDevice({ apiClient, services }: Runtime): Promise<LocationSearchResult> {
  const location = await services.location.requestLocation();
  if (location.status !== 'found') return location;
  const lat = roundToDecimals(location.lat, COORDINATE_DECIMAL_COUNT);
  const lon = roundToDecimals(location.lon, COORDINATE_DECIMAL_COUNT);
  return { status: 'found', estimate: await fetchClimate(apiClient, { lat, lon }) };
}

/** Text that contains a digit is a postcode. Other text is a town's name. */
export function useLocationSearchMutation(): UseMutationResult<LocationSearchResult, Error, LocationSearch> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn(search) {
      if (search.type === 'device') return searchByDevice(runtime);
      if (search.type === 'town') return searchByTown(runtime.apiClient, search.town);
      const searchByText = /\d/.test(search.text) ? searchByPostcode : searchByTownName;
      return searchByText(runtime.apiClient, search.text);
    },
  });
}

/** The query is disabled while `coordinates` is null. */
export function useClimateEstimateQuery(coordinates: Coordinates | null): UseQueryResult<ClimateEstimate> {
  const { apiClient } = useRuntime();
  return useQuery({
    queryKey: ['climate', coordinates],
    queryFn: coordinates ? () => fetchClimate(apiClient, coordinates) : skipToken,
  });
}
