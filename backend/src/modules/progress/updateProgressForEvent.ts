import type { GardenEvent } from '../events/gardenEvent';
import type { UserTransaction } from '../users/userTransaction';

// SCAFFOLD
export async function updateProgressForEvent(
  _transaction: UserTransaction,
  _event: GardenEvent,
): Promise<void> {}
