import type { Alert } from '@plotling/core/contracts/alerts';
import type { alerts } from '../../database/schema';
import type { UserRow } from '../users/userRepository';

// SCAFFOLD
export function toVisibleAlerts(
  _user: UserRow,
  openAlerts: (typeof alerts.$inferSelect)[],
  _now: Date,
): Alert[] {
  return openAlerts;
}
