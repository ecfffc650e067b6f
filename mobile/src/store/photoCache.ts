import type { PlantPhoto } from '@plotling/core/contracts/plantPhotos';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { isSameIsoWeek } from '@plotling/core/photos/weeklyPhoto';
import { createNextState } from '@reduxjs/toolkit';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { FailureCode } from '../api/apiErrors';
import { SNAPSHOT_QUERY_KEY } from '../api/snapshotQuery';

/** The state of the photo queue's latest attempt. It is never persisted. */
export type PhotoTransfer = { photoId: string } & (
  | { stage: 'uploading'; progress: number }
  | { stage: 'analysing' }
  | { stage: 'failed'; failureCode: FailureCode }
);

export const PHOTO_TRANSFER_KEY = ['photoTransfer'];

export function getPlantPhotosKey(plantId: string): QueryKey {
  return ['plantPhotos', plantId];
}

function replaceWeekPhoto(photos: PlantPhoto[], photo: PlantPhoto): PlantPhoto[] {
  const otherPhotos = photos.filter(({ localDate }) => !isSameIsoWeek(localDate, photo.localDate));
  return [photo, ...otherPhotos].sort((first, second) => second.localDate.localeCompare(first.localDate));
}

function updatePlantHealth(snapshot: Snapshot, { plantId, localDate, score }: PlantPhoto): Snapshot {
  return createNextState(snapshot, (draft) => {
    const plant = draft.beds.flatMap(({ plants }) => plants).find(({ id }) => id === plantId);
    if (!plant || (plant.lastPhotoOn !== null && plant.lastPhotoOn > localDate)) return;
    plant.lastPhotoOn = localDate;
    plant.healthScore = score;
  });
}

export async function cacheScoredPhoto(queryClient: QueryClient, photo: PlantPhoto): Promise<void> {
  const photosKey = getPlantPhotosKey(photo.plantId);
  // A fetch in flight may predate the photo.
  await queryClient.cancelQueries({ queryKey: photosKey });
  await queryClient.cancelQueries({ queryKey: SNAPSHOT_QUERY_KEY });
  queryClient.setQueryData<PlantPhoto[]>(photosKey, (photos = []) => replaceWeekPhoto(photos, photo));
  queryClient.setQueryData<Snapshot>(
    SNAPSHOT_QUERY_KEY,
    (snapshot) => snapshot && updatePlantHealth(snapshot, photo),
  );
}
