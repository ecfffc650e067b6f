import type { User } from '@plotling/core/contracts/users';
import type { Tier } from '@plotling/core/tiers/tiers';
import type { AxiosInstance } from 'axios';
import type { Billing } from '../billing';

/** The backend holds the tier. No store billing library is linked, so `purchase` reports `unavailable`. */
export function createBilling(apiClient: AxiosInstance): Billing {
  const getTier = async (): Promise<Tier> => (await apiClient.get<User>('/me')).data.tier;
  return { getTier, restore: getTier, purchase: () => Promise.resolve('unavailable') };
}
