import type { Alert } from '@plotling/core/contracts/alerts';
import type { PageQuery } from '@plotling/core/contracts/primitives';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRuntime } from '../hooks/useRuntime';
import { PERSISTED } from './queryClient';

const HISTORY_QUERY_KEY = ['alerts', 'history'];
const PAGE_SIZE = 30;
const FIRST_PAGE: PageQuery = { limit: PAGE_SIZE };

/** Every alert, newest first. */
export function useAlertHistoryQuery(): UseInfiniteQueryResult<Alert[]> {
  const { apiClient } = useRuntime();
  return useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: async ({ pageParam, signal }) =>
      (await apiClient.get<Alert[]>('/alerts/history', { params: pageParam, signal })).data,
    initialPageParam: FIRST_PAGE,
    getNextPageParam(page) {
      const lastAlert = page[PAGE_SIZE - 1];
      return lastAlert && { limit: PAGE_SIZE, before: lastAlert.dueAt, beforeId: lastAlert.id };
    },
    select: ({ pages }) => pages.flat(),
    meta: PERSISTED,
  });
}

/** For an alert that is not in the snapshot. The history's copy shows at once, also offline. */
export function useAlertQuery(alertId: string, { isEnabled }: { isEnabled: boolean }): UseQueryResult<Alert> {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  return useQuery<Alert>({
    queryKey: ['alerts', alertId],
    queryFn: async ({ signal }) => (await apiClient.get<Alert>(`/alerts/${alertId}`, { signal })).data,
    placeholderData: () =>
      queryClient
        .getQueryData<InfiniteData<Alert[]>>(HISTORY_QUERY_KEY)
        ?.pages.flat()
        .find(({ id }) => id === alertId),
    enabled: isEnabled,
  });
}
