import { updateAlertsForEvent } from '../alerts/updateAlertsForEvent';
import { updateProgressForEvent } from '../progress/updateProgressForEvent';
import type { UserTransaction } from '../users/userTransaction';
import type { GardenEvent } from './gardenEvent';

/** Updates alerts, missions and badges in the transaction of the write. Call it after the write. */
export async function publishGardenEvent(transaction: UserTransaction, event: GardenEvent): Promise<void> {
  await updateAlertsForEvent(transaction, event);
  await updateProgressForEvent(transaction, event);
}
