import type { Ticket } from '@plotling/core/contracts/tickets';
import type { Tier } from '@plotling/core/tiers/tiers';
import type { Dependencies } from '../../dependencies';
import { requireRecord } from '../../http/apiError';
import { findTickets } from '../tickets/ticketRepository';
import { setTier } from '../tiers/tierService';
import { findUser, findUserByEmail, type UserRow } from '../users/userRepository';
import { runUserTransaction } from '../users/userTransaction';
import {
  countLivingCrops,
  findTierChanges,
  insertTierChange,
  type CropCount,
  type TierChange,
} from './adminRepository';

const RECENT_TICKET_COUNT = 10;

interface UserOverview {
  user: UserRow;
  crops: CropCount[];
  tickets: Ticket[];
  tierChanges: TierChange[];
}

export async function findUserOverview(
  email: string,
  { database }: Dependencies,
): Promise<UserOverview | undefined> {
  const user = await findUserByEmail(database, email);
  if (!user) return undefined;
  const [crops, tickets, tierChanges] = await Promise.all([
    countLivingCrops(database, [user.id]),
    findTickets(database, user.id, { limit: RECENT_TICKET_COUNT }),
    findTierChanges(database, user.id),
  ]);
  return { user, crops, tickets, tierChanges };
}

/** Sets the tier and writes its audit record in one transaction. Returns the updated user. */
export async function setTierAsAgent(
  { userId, nextTier, agentEmail }: { userId: string; nextTier: Tier; agentEmail: string },
  dependencies: Dependencies,
): Promise<UserRow> {
  const user = requireRecord(await findUser(dependencies.database, userId), 'User', userId);
  return runUserTransaction(user, dependencies, async (transaction) => {
    const previousTier = transaction.user.tier;
    if (previousTier !== nextTier) {
      await setTier(transaction, nextTier);
      await insertTierChange(transaction.database, {
        userId,
        agentEmail,
        previousTier,
        nextTier,
        at: transaction.now.toISOString(),
      });
    }
    return transaction.user;
  });
}
