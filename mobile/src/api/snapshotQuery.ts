import type { Snapshot } from '@plotling/core/contracts/snapshot';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { ALWAYS_PERSISTED } from './queryClient';

export const SNAPSHOT_QUERY_KEY = ['snapshot'];

export function getSnapshotQueryOptions(apiClient: AxiosInstance): UseQueryOptions<Snapshot> {
  return {
    queryKey: SNAPSHOT_QUERY_KEY,
    queryFn: async ({ signal }) => (await apiClient.get<Snapshot>('/today', { signal })).data,
    meta: ALWAYS_PERSISTED,
  };
}
