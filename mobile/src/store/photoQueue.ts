import type { Instant } from '@plotling/core/dates/localDate';
import type { QueryClient } from '@tanstack/react-query';
import { uploadPhoto } from '../api/uploadPhoto';
import { updateAccountState } from './accountSlice';
import type { Runtime } from './runtime';
import type { KeyValueStorage } from './storage';
import { openSyncQueue, type SyncQueue } from './syncQueue';

/** A weekly photo that waits for upload and analysis. */
export interface PhotoUpload {
  photoId: string;
  plantId: string;
  takenAt: Instant;
}

/** Photos have their own queue, so a slow upload never delays a log. */
export function openPhotoQueue(
  runtime: Runtime,
  storage: KeyValueStorage,
  queryClient: QueryClient,
): Promise<SyncQueue<PhotoUpload>> {
  return openSyncQueue<PhotoUpload>({
    storage,
    storageKey: 'photoQueue',
    async sendEntry({ payload: { photoId, plantId, takenAt } }) {
      const key = await uploadPhoto(runtime, photoId);
      await runtime.apiClient.post('/ai/plant-photo', { id: photoId, plantId, key, takenAt });
      // SCAFFOLD: cache the result, and delete the local file once the entry has left the queue.
    },
    onStateChange: (photoQueue) => runtime.store.dispatch(updateAccountState({ photoQueue })),
    onFlushed: () => void queryClient.invalidateQueries(),
  });
}
