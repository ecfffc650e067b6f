import { createBilling } from '@plotling/mobile/device/adapters/billingAdapter';
import type { BillingFactory, PurchaseOutcome } from '@plotling/mobile/device/billing';

/** Plays the purchase outcome chosen on the dev controls page. */
export const createFakeBilling: BillingFactory = (apiClient) => ({
  ...createBilling(apiClient),
  async purchase(tier) {
    const { outcome } = (await apiClient.get<{ outcome: PurchaseOutcome }>('/dev/billing')).data;
    if (outcome === 'success') {
      const { email } = (await apiClient.get<{ email: string }>('/me')).data;
      await apiClient.put('/dev/tier', { email, tier });
    }
    return outcome;
  },
});
