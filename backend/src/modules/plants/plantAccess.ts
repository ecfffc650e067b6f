import type { Plant } from '@plotling/core/contracts/plants';
import { requireRecord } from '../../http/apiError';
import type { UserTransaction } from '../users/userTransaction';
import { findPlant } from './plantRepository';

/** Returns the user's plant, whatever its status. */
export async function requireOwnPlant(
  { database, user }: Pick<UserTransaction, 'database' | 'user'>,
  plantId: string,
): Promise<Plant> {
  return requireRecord(await findPlant(database, user.id, plantId), 'Plant', plantId);
}
