import type { Tier } from '@plotling/core/tiers/tiers';
import type { AxiosInstance } from 'axios';

export type PurchaseOutcome = 'success' | 'pending' | 'cancelled' | 'failed' | 'unavailable';

export interface Billing {
  getTier: () => Promise<Tier>;
  purchase: (tier: Tier) => Promise<PurchaseOutcome>;
  restore: () => Promise<Tier>;
}

export type BillingFactory = (apiClient: AxiosInstance) => Billing;
