import { isLogOfPlant } from '@plotling/core/care/isLogOfPlant';
import type { Bed } from '@plotling/core/contracts/beds';
import type { Plant } from '@plotling/core/contracts/plants';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { getInstantDate, getLaterDate, type Instant, type LocalDate } from '@plotling/core/dates/localDate';
import { extendStreak, type StreakCheckpoint } from '@plotling/core/progress/streak';
import type { CareType } from '@plotling/core/contracts/care';

const MAXIMUM_UNDO_RECORDS = 20;

/** A care log or a harvest. */
interface Activity {
  id: string;
  type: CareType | 'harvest';
  bedId: string;
  plantId: string | null;
  at: Instant;
}

/** The summaries as they were before `activity`. */
interface UndoRecord {
  activity: Activity;
  streakCheckpoint: StreakCheckpoint;
  lastWateredOn: LocalDate | null;
  plantDates: Record<string, LocalDate | null>;
}

/** The cached snapshot. `undoRecords` exists only on the phone, oldest first. */
export interface LocalSnapshot extends Snapshot {
  undoRecords?: UndoRecord[];
}

function findWateredBed(draft: Snapshot, { type, bedId }: Activity): Bed | undefined {
  return type === 'water' ? draft.beds.find(({ id }) => id === bedId) : undefined;
}

function findDatedPlants(draft: Snapshot, activity: Activity): Plant[] {
  if (activity.type !== 'feed' && activity.type !== 'harvest') return [];
  const log = { ...activity, localDate: getInstantDate(activity.at) };
  return (
    draft.beds.find(({ id }) => id === activity.bedId)?.plants.filter((plant) => isLogOfPlant(log, plant)) ??
    []
  );
}

function getPlantDateField({ type }: Activity): 'lastFedOn' | 'lastHarvestOn' {
  return type === 'feed' ? 'lastFedOn' : 'lastHarvestOn';
}

/** Updates the streak, `lastWateredOn`, `lastFedOn` and `lastHarvestOn`, and records their previous values. */
export function addToSummaries(draft: LocalSnapshot, { id, type, bedId, plantId, at }: Activity): void {
  const activity = { id, type, bedId, plantId, at };
  const localDate = getInstantDate(at);
  const bed = findWateredBed(draft, activity);
  const plants = findDatedPlants(draft, activity);
  const field = getPlantDateField(activity);
  const records = draft.undoRecords ?? [];

  if (!records.some((record) => record.activity.id === id)) {
    const record = {
      activity,
      streakCheckpoint: { ...draft.user.streakCheckpoint },
      lastWateredOn: bed?.lastWateredOn ?? null,
      plantDates: Object.fromEntries(plants.map((plant) => [plant.id, plant[field]])),
    };
    draft.undoRecords = [...records, record].slice(-MAXIMUM_UNDO_RECORDS);
  }

  if (type !== 'harvest') draft.user.streakCheckpoint = extendStreak(draft.user.streakCheckpoint, localDate);
  if (bed) bed.lastWateredOn = getLaterDate(localDate, bed.lastWateredOn);
  for (const plant of plants) plant[field] = getLaterDate(localDate, plant[field]);
}

/** Restores each summary that still holds the activity's date. A later date came from another source. */
function restoreSummaries(
  draft: Snapshot,
  { activity, streakCheckpoint, lastWateredOn, plantDates }: UndoRecord,
): void {
  const localDate = getInstantDate(activity.at);
  const bed = findWateredBed(draft, activity);
  const field = getPlantDateField(activity);
  const { user } = draft;

  if (
    activity.type !== 'harvest' &&
    user.streakCheckpoint.lastActiveOn === localDate &&
    user.lastCheckIn !== localDate
  ) {
    user.streakCheckpoint = { ...streakCheckpoint };
  }
  if (bed?.lastWateredOn === localDate) bed.lastWateredOn = lastWateredOn;
  for (const plant of findDatedPlants(draft, activity)) {
    if (plant[field] === localDate) plant[field] = plantDates[plant.id] ?? null;
  }
}

/**
 * Rolls the summaries back to before `activityId`, then applies the later activities again.
 * Without an undo record they stay as they are until the server has recomputed them.
 */
export function removeFromSummaries(draft: LocalSnapshot, activityId: string): void {
  const records = draft.undoRecords ?? [];
  const index = records.findIndex(({ activity }) => activity.id === activityId);
  if (index === -1) return;

  const revertedRecords = records.splice(index);
  for (const record of [...revertedRecords].reverse()) restoreSummaries(draft, record);
  for (const { activity } of revertedRecords.slice(1)) addToSummaries(draft, activity);
}
