import type { Dependencies } from '../../../dependencies';
import type { UserRow } from '../../users/userRepository';
import type { UserTransaction } from '../../users/userTransaction';
import {
  deletePendingRankCelebrations,
  insertCelebration,
  markCelebrationAcknowledged,
} from './celebrationRepository';

/** Replaces the celebrations of a lower rank that the user has not seen yet. */
export async function celebrateRank({ database, user }: UserTransaction, rank: number): Promise<void> {
  await deletePendingRankCelebrations(database, user.id);
  await insertCelebration(database, user.id, { id: `rank-${rank}`, type: 'rank', rank });
  await insertCelebration(database, user.id, { id: `rank-card-${rank}`, type: 'rankCard', rank });
}

/** Succeeds for a repeated or unknown `celebrationId`, because the server can withdraw a pending celebration. */
export function acknowledgeCelebration(
  user: UserRow,
  celebrationId: string,
  { database, clock }: Dependencies,
): Promise<void> {
  return markCelebrationAcknowledged(database, user.id, celebrationId, clock.getNow().toISOString());
}
