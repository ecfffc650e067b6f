import type { Tier } from '@plotling/core/tiers/tiers';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { changeUser, type UserTransaction } from '../users/userTransaction';

export async function setTier(transaction: UserTransaction, tier: Tier): Promise<void> {
  await changeUser(transaction, { tier });
  await publishGardenEvent(transaction, { type: 'tierChanged' });
}
