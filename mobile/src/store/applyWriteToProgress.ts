import type { Activity, MissionTally } from '@plotling/core/contracts/missions';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { getInstantDate } from '@plotling/core/dates/localDate';
import { getCareActivity, getCheckInActivity, getHarvestActivity } from '@plotling/core/progress/activities';
import {
  addActivity,
  getMissionTally,
  listMissionXpChanges,
  removeActivity,
} from '@plotling/core/progress/missions';
import { getRankNumber } from '@plotling/core/progress/ranks';
import { getXpSourceKey } from '@plotling/core/progress/xp';
import type { Write } from './writes';

function replaceTally(draft: Snapshot, tally: MissionTally, nextTally: MissionTally): void {
  draft.weeklyMissionTallies = [
    nextTally,
    ...draft.weeklyMissionTallies.filter(({ startDate }) => startDate !== tally.startDate),
  ];
  for (const { mission, amount } of listMissionXpChanges(tally, nextTally)) {
    draft.user.xp += amount > 0 ? amount : -mission.xp;
    draft.user.rank = getRankNumber(draft.user.xp);
  }
}

function countActivity(draft: Snapshot, activity: Activity): void {
  const isOnServer = draft.recentXpEntries.some(({ sourceKey }) => sourceKey === activity.sourceKey);
  if (isOnServer) return;
  const tally = getMissionTally(draft.weeklyMissionTallies, 'weekly', activity.localDate);
  replaceTally(draft, tally, addActivity(tally, activity, draft));
}

/** An activity that is no longer among the recent ones is discounted by the next fetch. */
function discountActivity(draft: Snapshot, sourceKey: string): void {
  for (const tally of draft.weeklyMissionTallies) {
    const activity = tally.recentActivities.find((recentActivity) => recentActivity.sourceKey === sourceKey);
    if (activity) return replaceTally(draft, tally, removeActivity(tally, activity));
  }
}

/** Must run before the write's own XP is applied to `draft`. */
export function applyWriteToProgress(draft: Snapshot, write: Write): void {
  switch (write.type) {
    case 'createCareLog':
      return countActivity(draft, getCareActivity(write.careLog, getInstantDate(write.careLog.at)));
    case 'deleteCareLog':
      return discountActivity(draft, getXpSourceKey('careLog', write.careLogId));
    case 'createHarvest':
      return countActivity(draft, getHarvestActivity(write.harvest, getInstantDate(write.harvest.at)));
    case 'deleteHarvest':
      return discountActivity(draft, getXpSourceKey('harvest', write.harvestId));
    case 'checkIn':
      return countActivity(draft, getCheckInActivity(write.at));
    case 'acknowledgeCelebration':
      draft.celebrations = draft.celebrations.filter(({ id }) => id !== write.celebrationId);
  }
}
