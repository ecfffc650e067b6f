import {
  MISSION_PERIODS,
  type Activity,
  type MissionProgress,
  type MissionTally,
} from '@plotling/core/contracts/missions';
import type { LocalDate } from '@plotling/core/dates/localDate';
import {
  getCareActivity,
  getCheckInActivity,
  getHarvestActivity,
  getPhotoActivity,
} from '@plotling/core/progress/activities';
import {
  addActivity,
  getMissionTally,
  listMissionProgress,
  listMissionXpChanges,
  removeActivity,
} from '@plotling/core/progress/missions';
import type { Dependencies } from '../../../dependencies';
import { getZonedDate } from '../../../time/timeZones';
import { findBeds } from '../../beds/bedRepository';
import type { GardenEvent } from '../../events/gardenEvent';
import type { UserRow } from '../../users/userRepository';
import type { UserTransaction } from '../../users/userTransaction';
import { setXpAmount } from '../../xp/xpService';
import { deletePendingCelebration, insertCelebration } from '../celebrations/celebrationRepository';
import { findMissionTallies, storeMissionTally } from './missionRepository';

export async function listMissions(
  user: UserRow,
  { database, clock }: Dependencies,
): Promise<MissionProgress[]> {
  const today = getZonedDate(clock.getNow(), user.timeZone);
  const [tallies, beds] = await Promise.all([
    findMissionTallies(database, user.id, today),
    findBeds(database, user.id),
  ]);
  return MISSION_PERIODS.flatMap((period) =>
    listMissionProgress(getMissionTally(tallies, period, today), { user, beds }, today),
  );
}

/** Applies `changeTally` to the week and the quarter around `localDate`, and pays or revokes mission XP. */
async function updateTallies(
  transaction: UserTransaction,
  localDate: LocalDate,
  changeTally: (tally: MissionTally) => MissionTally,
): Promise<void> {
  const { database, user } = transaction;
  const tallies = await findMissionTallies(database, user.id, localDate);
  for (const period of MISSION_PERIODS) {
    const tally = getMissionTally(tallies, period, localDate);
    const nextTally = changeTally(tally);
    await storeMissionTally(database, user.id, nextTally);

    for (const { mission, sourceKey, amount } of listMissionXpChanges(tally, nextTally)) {
      await setXpAmount(transaction, { sourceKey, amount, localDate });
      const id = `mission-${tally.startDate}-${mission.id}`;
      if (amount === 0) await deletePendingCelebration(database, user.id, id);
      else
        await insertCelebration(database, user.id, { id, type: 'mission', title: mission.title, xp: amount });
    }
  }
}

async function countActivity(transaction: UserTransaction, activity: Activity): Promise<void> {
  const { database, user } = transaction;
  const garden = { user, beds: await findBeds(database, user.id) };
  await updateTallies(transaction, activity.localDate, (tally) => addActivity(tally, activity, garden));
}

function discountActivity(transaction: UserTransaction, activity: Activity): Promise<void> {
  return updateTallies(transaction, activity.localDate, (tally) => removeActivity(tally, activity));
}

export async function updateMissionsForEvent(
  transaction: UserTransaction,
  event: GardenEvent,
): Promise<void> {
  switch (event.type) {
    case 'careLogged':
      return countActivity(transaction, getCareActivity(event.careLog, event.careLog.localDate));
    case 'careLogDeleted':
      return discountActivity(transaction, getCareActivity(event.careLog, event.careLog.localDate));
    case 'harvestLogged':
      return countActivity(transaction, getHarvestActivity(event.harvest, event.harvest.localDate));
    case 'harvestDeleted':
      return discountActivity(transaction, getHarvestActivity(event.harvest, event.harvest.localDate));
    case 'checkedIn':
      return countActivity(transaction, getCheckInActivity(event.at));
    case 'photoScored':
      return countActivity(transaction, getPhotoActivity(event.photo));
  }
}
