import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { createQueryClient, persistQueryCache, saveQueryCache } from '../api/queryClient';
import { SNAPSHOT_QUERY_KEY } from '../api/snapshotQuery';
import { INITIAL_ACCOUNT_STATE, updateAccountState } from './accountSlice';
import { createAccountStorage, type AccountStorage } from './accountStorage';
import { restoreDrafts } from './drafts';
import { openPhotoQueue, type PhotoUpload } from './photoQueue';
import type { Runtime } from './runtime';
import type { AppStore } from './store';
import type { SyncQueue } from './syncQueue';
import { openWriteQueue } from './writeQueue';
import type { Write } from './writes';

/** The cache and queues of the signed-in user. */
export interface Account {
  userId: string;
  storage: AccountStorage;
  queryClient: QueryClient;
  writeQueue: SyncQueue<Write>;
  photoQueue: SyncQueue<PhotoUpload>;
  /** Stops syncing. The stored data remains for the user's next sign-in. */
  closeAccount: () => void;
}

/** Copies the cached snapshot to `store` now and after each change. Returns a function that stops. */
function mirrorSnapshot(queryClient: QueryClient, store: AppStore): () => void {
  function copySnapshot(): void {
    const serverSnapshot = queryClient.getQueryData<Snapshot>(SNAPSHOT_QUERY_KEY);
    if (serverSnapshot && serverSnapshot !== store.getState().account.serverSnapshot)
      store.dispatch(updateAccountState({ serverSnapshot }));
  }
  copySnapshot();
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated') copySnapshot();
  });
}

/** Loads the account's stored data and starts syncing. It waits for no request. */
export async function openAccount(runtime: Runtime, userId: string): Promise<Account> {
  runtime.store.dispatch(updateAccountState(INITIAL_ACCOUNT_STATE));
  const storage = createAccountStorage(userId);
  const queryClient = createQueryClient();
  const [stopPersisting, writeQueue, photoQueue] = await Promise.all([
    persistQueryCache(queryClient, storage),
    openWriteQueue(runtime, storage, queryClient),
    openPhotoQueue(runtime, storage, queryClient),
    restoreDrafts(runtime.store, storage),
  ]);
  // The last save may predate the last acknowledged write.
  void queryClient.invalidateQueries();

  function flushQueues(isAvailable: boolean): void {
    if (!isAvailable) return;
    void writeQueue.flushEntries();
    void photoQueue.flushEntries();
  }
  flushQueues(onlineManager.isOnline());

  function handleFocusChange(isFocused: boolean): void {
    flushQueues(isFocused);
    // Timers stop in the background, so a throttled save might never run.
    if (!isFocused) void saveQueryCache(queryClient, storage);
  }

  const cleanUps = [
    stopPersisting,
    writeQueue.stopSending,
    photoQueue.stopSending,
    mirrorSnapshot(queryClient, runtime.store),
    onlineManager.subscribe(flushQueues),
    focusManager.subscribe(handleFocusChange),
  ];
  return {
    userId,
    storage,
    queryClient,
    writeQueue,
    photoQueue,
    closeAccount: () => cleanUps.forEach((runCleanUp) => runCleanUp()),
  };
}
