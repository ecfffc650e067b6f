import type { Snapshot } from '@plotling/core/contracts/snapshot';
import type { Write } from './writes';

// SCAFFOLD: also remove the alerts that a care log, harvest or plant removal resolves.
export function applyWriteToAlerts(draft: Snapshot, write: Write): void {
  if (write.type === 'updateAlert') draft.alerts = draft.alerts.filter(({ id }) => id !== write.alertId);
}
