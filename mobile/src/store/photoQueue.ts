import type { PlantPhoto } from '@plotling/core/contracts/plantPhotos';
import type { Instant } from '@plotling/core/dates/localDate';
import type { QueryClient } from '@tanstack/react-query';
import { getFailureCode } from '../api/apiErrors';
import { saveQueryCache } from '../api/queryClient';
import { uploadPhoto } from '../api/uploadPhoto';
import { updateAccountState } from './accountSlice';
import { cacheScoredPhoto, PHOTO_TRANSFER_KEY, type PhotoTransfer } from './photoCache';
import type { Runtime } from './runtime';
import type { KeyValueStorage } from './storage';
import { openSyncQueue, type QueueState, type SyncQueue } from './syncQueue';

/** A weekly photo that waits for upload and analysis. */
export interface PhotoUpload {
  photoId: string;
  plantId: string;
  takenAt: Instant;
}

async function sendPhoto(
  runtime: Runtime,
  queryClient: QueryClient,
  { photoId, plantId, takenAt }: PhotoUpload,
): Promise<void> {
  let stage: PhotoTransfer['stage'] = 'uploading';

  function setTransfer(transfer: PhotoTransfer): void {
    stage = transfer.stage;
    queryClient.setQueryData(PHOTO_TRANSFER_KEY, transfer);
  }

  /** axios throttles progress events, so one can arrive after the upload has ended. */
  function reportProgress(progress: number): void {
    if (stage === 'uploading') setTransfer({ photoId, stage, progress });
  }

  try {
    reportProgress(0);
    const key = await uploadPhoto(runtime, photoId, reportProgress);
    setTransfer({ photoId, stage: 'analysing' });
    const response = await runtime.apiClient.post<PlantPhoto>('/ai/plant-photo', {
      id: photoId,
      plantId,
      key,
      takenAt,
    });
    await cacheScoredPhoto(queryClient, response.data);
  } catch (error) {
    setTransfer({ photoId, stage: 'failed', failureCode: getFailureCode(error) });
    throw error;
  }
}

/** Photos have their own queue, so a slow upload never delays a log. */
export function openPhotoQueue(
  runtime: Runtime,
  storage: KeyValueStorage,
  queryClient: QueryClient,
): Promise<SyncQueue<PhotoUpload>> {
  let queuedPhotoIds: string[] = [];

  /** `photoQueue` is already on disk, so no restart can need the file of a removed entry. */
  function handleStateChange(photoQueue: QueueState<PhotoUpload>): void {
    const previousPhotoIds = queuedPhotoIds;
    queuedPhotoIds = [...photoQueue.pending, ...photoQueue.rejected].map(({ payload }) => payload.photoId);
    runtime.store.dispatch(updateAccountState({ photoQueue }));
    for (const photoId of previousPhotoIds) {
      if (!queuedPhotoIds.includes(photoId)) runtime.services.photos.deletePhoto(photoId);
    }
  }

  return openSyncQueue<PhotoUpload>({
    storage,
    storageKey: 'photoQueue',
    async sendEntry({ payload }) {
      await sendPhoto(runtime, queryClient, payload);
      await saveQueryCache(queryClient, storage);
    },
    onStateChange: handleStateChange,
    onFlushed: () => void queryClient.invalidateQueries(),
  });
}
