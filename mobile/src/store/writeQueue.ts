import type { Snapshot } from '@plotling/core/contracts/snapshot';
import type { QueryClient } from '@tanstack/react-query';
import { SNAPSHOT_QUERY_KEY } from '../api/snapshotQuery';
import { updateAccountState } from './accountSlice';
import { applyWrite } from './applyWrite';
import type { Runtime } from './runtime';
import type { KeyValueStorage } from './storage';
import { openSyncQueue, type SyncQueue } from './syncQueue';
import { getWriteRequest, type Write } from './writes';

export function openWriteQueue(
  { apiClient, store }: Pick<Runtime, 'apiClient' | 'store'>,
  storage: KeyValueStorage,
  queryClient: QueryClient,
): Promise<SyncQueue<Write>> {
  return openSyncQueue<Write>({
    storage,
    storageKey: 'writeQueue',
    async sendEntry(entry) {
      await apiClient.request(getWriteRequest(entry.payload));
      // The entry is about to leave the queue, and a fetch in flight may predate it.
      await queryClient.cancelQueries({ queryKey: SNAPSHOT_QUERY_KEY });
      queryClient.setQueryData<Snapshot>(
        SNAPSHOT_QUERY_KEY,
        (snapshot) => snapshot && applyWrite(snapshot, entry),
      );
    },
    onStateChange: (writeQueue) => store.dispatch(updateAccountState({ writeQueue })),
    onFlushed: () => void queryClient.invalidateQueries(),
  });
}
