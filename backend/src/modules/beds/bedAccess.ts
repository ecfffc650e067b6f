import { requireRecord } from '../../http/apiError';
import type { UserTransaction } from '../users/userTransaction';
import { findBedRow, type BedRow } from './bedRepository';

/** Returns the user's bed, deleted or not, because a queued write can arrive after the deletion. */
export async function requireOwnBed(
  { database, user }: Pick<UserTransaction, 'database' | 'user'>,
  bedId: string,
): Promise<BedRow> {
  return requireRecord(await findBedRow(database, user.id, bedId), 'Bed', bedId);
}
