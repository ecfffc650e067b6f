import type { CareLogInput } from '@plotling/core/contracts/care';
import type { HarvestInput } from '@plotling/core/contracts/harvests';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { getInstantDate, getLaterDate, type LocalDate } from '@plotling/core/dates/localDate';
import { getRankNumber } from '@plotling/core/progress/ranks';
import { extendStreak } from '@plotling/core/progress/streak';
import { getXpSourceKey, XP_AWARDS } from '@plotling/core/progress/xp';
import { addToSummaries, removeFromSummaries } from './activitySummaries';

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

function revokeXp(draft: Snapshot, awardType: AwardType, sourceId: string): void {
  setXpEntry(draft, getXpSourceKey(awardType, sourceId), { amount: 0, assumedAmount: XP_AWARDS[awardType] });
}

function completeTasks(draft: Snapshot, { id, bedId, plantId, type, at }: CareLogInput): void {
  const localDate = getInstantDate(at);
  for (const task of draft.careTasks) {
    const completesTask =
      task.bedId === bedId && task.type === type && (plantId === null || plantId === task.plantId);
    if (!completesTask || task.recentLogs.some((log) => log.id === id)) continue;
    task.recentLogs.unshift({ id, localDate });
    task.recentLogs.sort((first, second) => second.localDate.localeCompare(first.localDate));
    if (task.snoozedUntil !== null && task.snoozedUntil > localDate) task.snoozedUntil = null;
  }
}

function completeChore(draft: Snapshot, { id, bedId, choreId, at }: CareLogInput): void {
  const bed = draft.beds.find((candidate) => candidate.id === bedId);
  if (!bed || !choreId) return;
  const otherLogs = bed.choreLogs?.filter((log) => log.choreId !== choreId) ?? [];
  bed.choreLogs = [...otherLogs, { id, choreId, localDate: getInstantDate(at) }];
}

export function addCareLog(draft: Snapshot, careLog: CareLogInput): void {
  awardXp(draft, 'careLog', careLog.id);
  addToSummaries(draft, careLog);
  completeTasks(draft, careLog);
  completeChore(draft, careLog);
}

export function removeCareLog(draft: Snapshot, careLogId: string): void {
  revokeXp(draft, 'careLog', careLogId);
  removeFromSummaries(draft, careLogId);
  for (const task of draft.careTasks) task.recentLogs = task.recentLogs.filter(({ id }) => id !== careLogId);
  for (const bed of draft.beds) bed.choreLogs &&= bed.choreLogs.filter(({ id }) => id !== careLogId);
}

export function addHarvest(draft: Snapshot, harvest: HarvestInput): void {
  awardXp(draft, 'harvest', harvest.id);
  const bed = draft.beds.find(({ plants }) => plants.some(({ id }) => id === harvest.plantId));
  if (bed) addToSummaries(draft, { ...harvest, type: 'harvest', bedId: bed.id });
}

export function removeHarvest(draft: Snapshot, harvestId: string): void {
  revokeXp(draft, 'harvest', harvestId);
  removeFromSummaries(draft, harvestId);
}

export function addCheckIn(draft: Snapshot, localDate: LocalDate): void {
  if (draft.user.lastCheckIn === localDate) return;
  awardXp(draft, 'checkIn', localDate);
  draft.user.lastCheckIn = getLaterDate(localDate, draft.user.lastCheckIn);
  draft.user.streakCheckpoint = extendStreak(draft.user.streakCheckpoint, localDate);
}
