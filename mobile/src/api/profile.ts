import type { User, UserChanges } from '@plotling/core/contracts/users';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../hooks/useRuntime';
import { updateSnapshot } from './snapshot';

/** Saving needs a connection, because the server derives the climate. Preferences use the sync queue instead. */
export function useSaveProfileMutation(): UseMutationResult<User, Error, UserChanges> {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes) => (await apiClient.patch<User>('/me', changes)).data,
    onSuccess: (user) => updateSnapshot(queryClient, (snapshot) => ({ ...snapshot, user })),
  });
}
