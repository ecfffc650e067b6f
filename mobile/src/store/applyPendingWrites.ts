import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { getXpSourceKey } from '@plotling/core/progress/xp';
import { applyWrite } from './applyWrite';
import type { QueueEntry } from './syncQueue';
import type { Write } from './writes';

/** Returns the XP source key of the record that `write` creates or deletes. */
function getRecordKey(write: Write): string | null {
  if (write.type === 'createCareLog') return getXpSourceKey('careLog', write.careLog.id);
  if (write.type === 'deleteCareLog') return getXpSourceKey('careLog', write.careLogId);
  if (write.type === 'createHarvest') return getXpSourceKey('harvest', write.harvest.id);
  if (write.type === 'deleteHarvest') return getXpSourceKey('harvest', write.harvestId);
  return null;
}

function collectRecordKeys(entries: QueueEntry<Write>[], types: Write['type'][]): Set<string | null> {
  return new Set(
    entries.filter(({ payload }) => types.includes(payload.type)).map(({ payload }) => getRecordKey(payload)),
  );
}

/**
 * Applies `entries` in order. It skips a record that was created and undone before `snapshot` knew
 * of it, which also keeps the alerts that the record would have resolved.
 */
export function applyPendingWrites(snapshot: Snapshot, entries: QueueEntry<Write>[]): Snapshot {
  const createdKeys = collectRecordKeys(entries, ['createCareLog', 'createHarvest']);
  const deletedKeys = collectRecordKeys(entries, ['deleteCareLog', 'deleteHarvest']);

  function isUndone({ payload }: QueueEntry<Write>): boolean {
    const key = getRecordKey(payload);
    const isInSnapshot = snapshot.recentXpEntries.some(({ sourceKey }) => sourceKey === key);
    return createdKeys.has(key) && deletedKeys.has(key) && !isInSnapshot;
  }

  return entries
    .filter((entry) => !isUndone(entry))
    .reduce((result, entry) => applyWrite(result, entry), snapshot);
}
