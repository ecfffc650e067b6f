import type { Bed } from '@plotling/core/contracts/beds';
import type { Season } from '@plotling/core/contracts/seasons';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { PERSISTED } from './queryClient';
import { updateSnapshot } from './snapshot';

/** The beds with every plant that grew in them during the season. It is disabled without `seasonId`. */
export function useSeasonBedsQuery(seasonId: string | undefined): UseQueryResult<Bed[]> {
  const { apiClient } = useRuntime();
  return useQuery({
    queryKey: ['seasons', seasonId, 'beds'],
    queryFn: async ({ signal }) => (await apiClient.get<Bed[]>(`/seasons/${seasonId}/beds`, { signal })).data,
    enabled: seasonId !== undefined,
    meta: PERSISTED,
  });
}

/** The variable is the id of the season to close. */
export function useStartSeasonMutation(): UseMutationResult<Season[], Error, string> {
  const { apiClient } = useRuntime();
  const { writeQueue } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(previousSeasonId) {
      // A queued journey step may create the planned season.
      await writeQueue.flushEntries();
      return (await apiClient.post<Season[]>('/seasons', { previousSeasonId })).data;
    },
    onSuccess: (seasons) => updateSnapshot(queryClient, (snapshot) => ({ ...snapshot, seasons })),
  });
}
