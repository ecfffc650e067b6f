import type { CodeVerification, TokenPair } from '@plotling/core/contracts/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../hooks/useRuntime';

export function useRequestCodeMutation(): UseMutationResult<unknown, Error, string> {
  const { apiClient } = useRuntime();
  return useMutation({ mutationFn: (email) => apiClient.post('/auth/code', { email }) });
}

export function useVerifyCodeMutation(): UseMutationResult<void, Error, CodeVerification> {
  const { apiClient, session } = useRuntime();
  return useMutation({
    mutationFn: async (verification) =>
      session.setTokens((await apiClient.post<TokenPair>('/auth/verify', verification)).data),
  });
}
