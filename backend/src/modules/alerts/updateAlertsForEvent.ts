import type { GardenEvent } from '../events/gardenEvent';
import type { UserTransaction } from '../users/userTransaction';

// SCAFFOLD
export async function updateAlertsForEvent(
  _transaction: UserTransaction,
  _event: GardenEvent,
): Promise<void> {}
