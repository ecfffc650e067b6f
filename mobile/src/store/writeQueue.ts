import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { saveQueryCache } from '../api/queryClient';
import { SNAPSHOT_QUERY_KEY } from '../api/snapshotQuery';
import { updateAccountState } from './accountSlice';
import type { LocalSnapshot } from './activitySummaries';
import { applyWrite } from './applyWrite';
import { applyWriteToCachedHistories, HISTORY_KEY_PREFIX } from './applyWriteToHistory';
import type { Runtime } from './runtime';
import type { KeyValueStorage } from './storage';
import { openSyncQueue, type QueueEntry, type SyncQueue } from './syncQueue';
import { getWriteRequest, type Write } from './writes';

/** The server's response has no `undoRecords`, so a refetch keeps the cached ones. */
function mergeSnapshots(cachedData: unknown, nextData: unknown): unknown {
  const nextSnapshot = nextData as LocalSnapshot;
  if (nextSnapshot.undoRecords) return nextSnapshot;
  const undoRecords = (cachedData as LocalSnapshot | undefined)?.undoRecords ?? [];
  return replaceEqualDeep(cachedData, { ...nextSnapshot, undoRecords });
}

/** Moves the effect of `entry` into the cache before the entry leaves the queue. */
async function cacheAcknowledgedWrite(queryClient: QueryClient, entry: QueueEntry<Write>): Promise<void> {
  // A fetch in flight may predate the write.
  await queryClient.cancelQueries({ queryKey: SNAPSHOT_QUERY_KEY });
  await queryClient.cancelQueries({ queryKey: [HISTORY_KEY_PREFIX] });
  queryClient.setQueryData<LocalSnapshot>(
    SNAPSHOT_QUERY_KEY,
    (snapshot) => snapshot && applyWrite(snapshot, entry),
  );
  applyWriteToCachedHistories(queryClient, entry.payload);
}

export function openWriteQueue(
  { apiClient, store }: Pick<Runtime, 'apiClient' | 'store'>,
  storage: KeyValueStorage,
  queryClient: QueryClient,
): Promise<SyncQueue<Write>> {
  queryClient.setQueryDefaults(SNAPSHOT_QUERY_KEY, { structuralSharing: mergeSnapshots });
  return openSyncQueue<Write>({
    storage,
    storageKey: 'writeQueue',
    async sendEntry(entry) {
      await apiClient.request(getWriteRequest(entry));
      await cacheAcknowledgedWrite(queryClient, entry);
      // The entry is about to leave the disk, so its effect must be there first.
      await saveQueryCache(queryClient, storage);
    },
    onStateChange: (writeQueue) => store.dispatch(updateAccountState({ writeQueue })),
    onFlushed: () => void queryClient.invalidateQueries(),
  });
}
