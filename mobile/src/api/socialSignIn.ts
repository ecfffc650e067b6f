import type { TokenPair } from '@plotling/core/contracts/auth';
import type { AuthorizationSettings, SocialProviderId } from '@plotling/core/contracts/socialSignIn';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { requestAuthorization } from '../device/requestAuthorization';
import { useRuntime } from '../hooks/useRuntime';

export function useSocialProvidersQuery(): UseQueryResult<SocialProviderId[]> {
  const { apiClient } = useRuntime();
  return useQuery({
    queryKey: ['socialProviders'],
    queryFn: async ({ signal }) =>
      (await apiClient.get<SocialProviderId[]>('/auth/providers', { signal })).data,
  });
}

export function useSocialSignInMutation(): UseMutationResult<void, Error, SocialProviderId> {
  const { apiClient, session } = useRuntime();
  return useMutation({
    async mutationFn(providerId) {
      const providerPath = `/auth/providers/${providerId}`;
      const { data: settings } = await apiClient.get<AuthorizationSettings>(providerPath);
      const grant = await requestAuthorization(settings);
      if (!grant) return;
      const { data: tokens } = await apiClient.post<TokenPair>(`${providerPath}/verify`, grant);
      await session.setTokens(tokens);
    },
  });
}
