import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRuntime } from '../hooks/useRuntime';
import { useSnapshot } from './snapshot';
import { getSnapshotQueryOptions } from './snapshotQuery';

const RETRY_COUNT = 3;
const RETRY_DELAY_MS = 1000;

/**
 * The backend fetches a new location's forecast in a job. While the forecast is missing, this refetches
 * the snapshot a few times, once for each location. Returns whether it is still trying.
 */
export function useIsAwaitingForecast(): boolean {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  const { lat, lon, isMissing } = useSnapshot(({ user, forecast }) => ({
    lat: user.lat,
    lon: user.lon,
    isMissing: forecast === null,
  }));

  const query = useQuery({
    queryKey: ['forecastArrival', lat, lon],
    async queryFn() {
      const { forecast } = await queryClient.fetchQuery<Snapshot>({
        ...getSnapshotQueryOptions(apiClient),
        staleTime: 0,
      });
      if (!forecast) throw new Error('The snapshot has no forecast');
      return forecast.fetchedAt;
    },
    enabled: ({ state }) => isMissing && state.errorUpdateCount === 0,
    retry: RETRY_COUNT,
    retryDelay: RETRY_DELAY_MS,
  });
  return isMissing && query.isFetching;
}
