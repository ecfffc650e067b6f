import type { Badge } from '@plotling/core/contracts/badges';
import type { MissionProgress } from '@plotling/core/contracts/missions';
import type { SeasonFigures } from '@plotling/core/contracts/seasonFigures';
import type { Season } from '@plotling/core/contracts/seasons';
import type { StreakDay } from '@plotling/core/contracts/streakDays';
import type { YearMonth } from '@plotling/core/progress/calendarPeriods';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRuntime } from '../hooks/useRuntime';
import { PERSISTED } from './queryClient';
import { updateSnapshot } from './snapshot';

function useProgressQuery<Body>(path: string, isEnabled = true): UseQueryResult<Body> {
  const { apiClient } = useRuntime();
  return useQuery({
    queryKey: ['progress', path],
    queryFn: async ({ signal }) => (await apiClient.get<Body>(path, { signal })).data,
    enabled: isEnabled,
    meta: PERSISTED,
  });
}

export function useBadgesQuery(): UseQueryResult<Badge[]> {
  return useProgressQuery('/badges');
}

export function useMissionsQuery(): UseQueryResult<MissionProgress[]> {
  return useProgressQuery('/missions');
}

export function useStreakDaysQuery(month: YearMonth): UseQueryResult<StreakDay[]> {
  return useProgressQuery(`/streak-days?month=${month}`);
}

/** Without `seasonId`, the query is disabled. */
export function useSeasonFiguresQuery(seasonId: string | undefined): UseQueryResult<SeasonFigures> {
  return useProgressQuery(`/seasons/${seasonId}/figures`, seasonId !== undefined);
}

/** The mutation takes a season id. */
export function useSeasonSummaryMutation(): UseMutationResult<Season, Error, string> {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (seasonId) => (await apiClient.post<Season>(`/seasons/${seasonId}/summary`, {})).data,
    onSuccess: (savedSeason) =>
      updateSnapshot(queryClient, (snapshot) => ({
        ...snapshot,
        seasons: snapshot.seasons.map((season) => (season.id === savedSeason.id ? savedSeason : season)),
      })),
  });
}
