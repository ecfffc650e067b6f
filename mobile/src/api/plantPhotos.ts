import type { PlantPhoto } from '@plotling/core/contracts/plantPhotos';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../hooks/useRuntime';
import { getPlantPhotosKey, PHOTO_TRANSFER_KEY, type PhotoTransfer } from '../store/photoCache';
import { PERSISTED } from './queryClient';

/** The photos are sorted newest first. */
export function usePlantPhotos(plantId: string): UseQueryResult<PlantPhoto[]> {
  const { apiClient } = useRuntime();
  return useQuery({
    queryKey: getPlantPhotosKey(plantId),
    queryFn: async ({ signal }) =>
      (await apiClient.get<PlantPhoto[]>(`/plants/${plantId}/photos`, { signal })).data,
    meta: PERSISTED,
  });
}

export function usePhotoTransfer(): PhotoTransfer | undefined {
  return useQuery<PhotoTransfer>({ queryKey: PHOTO_TRANSFER_KEY, queryFn: skipToken }).data;
}
