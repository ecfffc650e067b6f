import type { CareLogInput } from '@plotling/core/contracts/care';
import type { HarvestInput } from '@plotling/core/contracts/harvests';
import type { Plant } from '@plotling/core/contracts/plants';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { getInstantDate, getLaterDate, type LocalDate } from '@plotling/core/dates/localDate';
import { getRankNumber } from '@plotling/core/progress/ranks';
import { extendStreak } from '@plotling/core/progress/streak';
import { getXpSourceKey, XP_AWARDS } from '@plotling/core/progress/xp';

type AwardType = keyof typeof XP_AWARDS;

/** `assumedAmount` is the row's amount when it is not among the recent ledger rows. */
function setXpEntry(
  draft: Snapshot,
  sourceKey: string,
  { amount, assumedAmount }: { amount: number; assumedAmount: number },
): void {
  const currentAmount =
    draft.recentXpEntries.find((entry) => entry.sourceKey === sourceKey)?.amount ?? assumedAmount;
  if (currentAmount === amount) return;
  draft.recentXpEntries.unshift({ sourceKey, amount });
  draft.user.xp += amount - currentAmount;
  draft.user.rank = getRankNumber(draft.user.xp);
}

function awardXp(draft: Snapshot, awardType: AwardType, sourceId: string): void {
  setXpEntry(draft, getXpSourceKey(awardType, sourceId), { amount: XP_AWARDS[awardType], assumedAmount: 0 });
}

export function revokeXp(draft: Snapshot, awardType: AwardType, sourceId: string): void {
  setXpEntry(draft, getXpSourceKey(awardType, sourceId), { amount: 0, assumedAmount: XP_AWARDS[awardType] });
}

function coversPlant({ plantId, at }: CareLogInput, plant: Plant): boolean {
  if (plantId !== null) return plant.id === plantId;
  return plant.plantedOn !== null && plant.plantedOn <= getInstantDate(at);
}

export function addCareLog(draft: Snapshot, careLog: CareLogInput): void {
  const localDate = getInstantDate(careLog.at);
  awardXp(draft, 'careLog', careLog.id);
  draft.user.streakCheckpoint = extendStreak(draft.user.streakCheckpoint, localDate);

  for (const task of draft.careTasks) {
    const completesTask =
      task.bedId === careLog.bedId &&
      task.type === careLog.type &&
      (careLog.plantId === null || careLog.plantId === task.plantId);
    if (!completesTask || task.recentLogs.some(({ id }) => id === careLog.id)) continue;
    task.recentLogs.unshift({ id: careLog.id, localDate });
    task.recentLogs.sort((first, second) => second.localDate.localeCompare(first.localDate));
  }

  const bed = draft.beds.find(({ id }) => id === careLog.bedId);
  if (bed && careLog.type === 'water') bed.lastWateredOn = getLaterDate(localDate, bed.lastWateredOn);
  if (bed && careLog.type === 'feed') {
    for (const plant of bed.plants) {
      if (coversPlant(careLog, plant)) plant.lastFedOn = getLaterDate(localDate, plant.lastFedOn);
    }
  }
}

export function removeCareLog(draft: Snapshot, careLogId: string): void {
  revokeXp(draft, 'careLog', careLogId);
  for (const task of draft.careTasks) task.recentLogs = task.recentLogs.filter(({ id }) => id !== careLogId);
}

export function addHarvest(draft: Snapshot, harvest: HarvestInput): void {
  awardXp(draft, 'harvest', harvest.id);
  const plant = draft.beds.flatMap(({ plants }) => plants).find(({ id }) => id === harvest.plantId);
  if (plant) plant.lastHarvestOn = getLaterDate(getInstantDate(harvest.at), plant.lastHarvestOn);
}

export function addCheckIn(draft: Snapshot, localDate: LocalDate): void {
  awardXp(draft, 'checkIn', localDate);
  draft.user.lastCheckIn = getLaterDate(localDate, draft.user.lastCheckIn);
  draft.user.streakCheckpoint = extendStreak(draft.user.streakCheckpoint, localDate);
}
