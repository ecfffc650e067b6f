import type { SpotAssessment } from '@plotling/core/contracts/spots';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../hooks/useRuntime';
import { uploadPhoto } from './uploadPhoto';

interface SpotObservation {
  photoIds: string[];
  observedSunHours: number;
}

export function useAssessSpotMutation(): UseMutationResult<SpotAssessment, Error, SpotObservation> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn({ photoIds, observedSunHours }) {
      const photoKeys = await Promise.all(photoIds.map((photoId) => uploadPhoto(runtime, photoId)));
      return (await runtime.apiClient.post<SpotAssessment>('/ai/sun', { photoKeys, observedSunHours })).data;
    },
  });
}
