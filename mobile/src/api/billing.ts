import type { SupportContact } from '@plotling/core/contracts/users';
import type { Tier } from '@plotling/core/tiers/tiers';
import { getHigherTiers } from '@plotling/core/tiers/upgradeOptions';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Billing } from '../device/billing';
import { useRuntime } from '../hooks/useRuntime';
import { updateSnapshot, useSnapshot } from './snapshot';

export type BillingRequest = { type: 'purchase'; tier: Tier } | { type: 'restore' };

/** A result that ends the offer. */
export interface FinalBillingResult {
  isFinal: true;
  outcome: 'success' | 'restored' | 'pending' | 'unavailable';
  tier: Tier;
}

type BillingResult =
  FinalBillingResult | { isFinal: false; outcome: 'cancelled' | 'failed' | 'nothingToRestore'; tier: Tier };

export type BillingMutation = UseMutationResult<BillingResult, Error, BillingRequest>;

export function hasGrantedTier({ outcome }: BillingResult): boolean {
  return outcome === 'success' || outcome === 'restored';
}

async function purchaseTier(billing: Billing, tier: Tier): Promise<BillingResult> {
  const outcome = await billing.purchase(tier);
  if (outcome === 'cancelled' || outcome === 'failed') return { isFinal: false, outcome, tier };
  // The backend holds the tier, so a purchase is pending until the backend reports it.
  const isUnconfirmed = outcome === 'success' && (await billing.getTier()) !== tier;
  return { isFinal: true, outcome: isUnconfirmed ? 'pending' : outcome, tier };
}

async function restoreTier(billing: Billing, currentTier: Tier): Promise<BillingResult> {
  const tier = await billing.restore();
  return getHigherTiers(currentTier).includes(tier)
    ? { isFinal: true, outcome: 'restored', tier }
    : { isFinal: false, outcome: 'nothingToRestore', tier };
}

export function useBillingMutation(): BillingMutation {
  const { billing, services } = useRuntime();
  const queryClient = useQueryClient();
  const currentTier = useSnapshot(({ user }) => user.tier);
  return useMutation({
    mutationFn: (request) =>
      request.type === 'purchase' ? purchaseTier(billing, request.tier) : restoreTier(billing, currentTier),
    async onSuccess(result) {
      if (!hasGrantedTier(result)) return;
      services.playHaptic('success');
      await updateSnapshot(queryClient, (snapshot) => ({
        ...snapshot,
        user: { ...snapshot.user, tier: result.tier },
      }));
    },
  });
}

export function useSupportContactQuery(): UseQueryResult<SupportContact> {
  const { apiClient } = useRuntime();
  return useQuery({
    queryKey: ['supportContact'],
    queryFn: async ({ signal }) => (await apiClient.get<SupportContact>('/support-contact', { signal })).data,
  });
}
