import type { Activity, MissionPeriod, MissionProgress, MissionTally } from '../contracts/missions';
import { DAYS_PER_WEEK } from '../dates/durations';
import {
  countDaysBetween,
  getIsoWeekKey,
  getIsoWeekRange,
  isDateInRange,
  type LocalDate,
} from '../dates/localDate';
import { getQuarterRange, listDates } from './calendarPeriods';
import { MISSIONS, type Mission } from './missionDefinitions';
import { isMissionEligible, type MissionGarden } from './missionEligibility';
import { getXpSourceKey } from './xp';

const OFFERED_MISSION_COUNT: Record<MissionPeriod, number> = { weekly: 1, seasonal: 2 };
const RECENT_ACTIVITY_COUNT = 5;

/** A Monday before the earliest supported date. */
const ROTATION_START_DATE = '1989-12-25';

/** Returns the tally of the period around `date`, or an empty one if `tallies` has none. */
export function getMissionTally(
  tallies: readonly MissionTally[],
  period: MissionPeriod,
  date: LocalDate,
): MissionTally {
  const storedTally = tallies.find((tally) => tally.period === period && isDateInRange(date, tally));
  if (storedTally) return storedTally;
  const dateRange = period === 'weekly' ? getIsoWeekRange(date) : getQuarterRange(date);
  return { period, ...dateRange, missionIds: [], recordCounts: {}, recentActivities: [] };
}

/** `assumedDates` count as if each had a record. */
function countProgress(mission: Mission, tally: MissionTally, assumedDates: LocalDate[] = []): number {
  const recordedDates = Object.entries(tally.recordCounts)
    .filter(([, countByGoalType]) => (countByGoalType[mission.goalType] ?? 0) > 0)
    .map(([date]) => date);
  const dates = [...recordedDates, ...assumedDates];
  return Math.min(new Set(mission.countsWeeks ? dates.map(getIsoWeekKey) : dates).size, mission.target);
}

function isDone(mission: Mission, tally: MissionTally): boolean {
  return countProgress(mission, tally) === mission.target;
}

function getAssignedMissions({ period, missionIds }: MissionTally): Mission[] {
  return MISSIONS[period].filter(({ id }) => missionIds.includes(id));
}

function orderByPreference(missions: Mission[], { period, startDate }: MissionTally): Mission[] {
  if (period === 'seasonal' || missions.length === 0) return missions;
  const firstIndex = (countDaysBetween(ROTATION_START_DATE, startDate) / DAYS_PER_WEEK) % missions.length;
  return [...missions.slice(firstIndex), ...missions.slice(0, firstIndex)];
}

/** An assigned mission stays while it is done or eligible. A new one must also fit into the days from `date`. */
function chooseMissions(tally: MissionTally, garden: MissionGarden, date: LocalDate): Mission[] {
  const remainingRange = { startDate: date, endDate: tally.endDate };
  const isEligible = (mission: Mission): boolean =>
    isMissionEligible(mission, garden, {
      ...remainingRange,
      missingCount: mission.target - countProgress(mission, tally),
    });

  const keptMissions = getAssignedMissions(tally).filter(
    (mission) => isDone(mission, tally) || isEligible(mission),
  );
  const vacancyCount = OFFERED_MISSION_COUNT[tally.period] - keptMissions.length;
  if (vacancyCount <= 0) return keptMissions;

  const remainingDates = listDates(remainingRange);
  const newMissions = orderByPreference(MISSIONS[tally.period].filter(isEligible), tally).filter(
    (mission) =>
      !keptMissions.includes(mission) &&
      !isDone(mission, tally) &&
      countProgress(mission, tally, remainingDates) === mission.target,
  );
  return [...keptMissions, ...newMissions.slice(0, vacancyCount)];
}

/** Returns the missions on offer `today`. There are none when too few days of the period remain. */
export function listMissionProgress(
  tally: MissionTally,
  garden: MissionGarden,
  today: LocalDate,
): MissionProgress[] {
  return chooseMissions(tally, garden, today).map((mission) => ({
    missionId: mission.id,
    period: tally.period,
    title: mission.title,
    tip: mission.tip,
    goalType: mission.goalType,
    target: mission.target,
    xp: mission.xp,
    count: countProgress(mission, tally),
    done: isDone(mission, tally),
    endDate: tally.endDate,
  }));
}

function adjustRecordCounts(
  { recordCounts }: MissionTally,
  { localDate, goalTypes }: Activity,
  increment: 1 | -1,
): MissionTally['recordCounts'] {
  const countByGoalType = { ...recordCounts[localDate] };
  for (const goalType of goalTypes)
    countByGoalType[goalType] = Math.max((countByGoalType[goalType] ?? 0) + increment, 0);
  return { ...recordCounts, [localDate]: countByGoalType };
}

/** Also assigns the missions that were on offer on the activity's date. Repeating a recent activity changes nothing. */
export function addActivity(tally: MissionTally, activity: Activity, garden: MissionGarden): MissionTally {
  if (tally.recentActivities.some(({ sourceKey }) => sourceKey === activity.sourceKey)) return tally;
  return {
    ...tally,
    missionIds: chooseMissions(tally, garden, activity.localDate).map(({ id }) => id),
    recordCounts: adjustRecordCounts(tally, activity, 1),
    recentActivities: [activity, ...tally.recentActivities].slice(0, RECENT_ACTIVITY_COUNT),
  };
}

export function removeActivity(tally: MissionTally, activity: Activity): MissionTally {
  return {
    ...tally,
    recordCounts: adjustRecordCounts(tally, activity, -1),
    recentActivities: tally.recentActivities.filter(({ sourceKey }) => sourceKey !== activity.sourceKey),
  };
}

/** Returns the new ledger amount of each mission that the change from `tally` to `nextTally` finished or reopened. */
export function listMissionXpChanges(
  tally: MissionTally,
  nextTally: MissionTally,
): { mission: Mission; sourceKey: string; amount: number }[] {
  const periodKey = tally.period === 'weekly' ? getIsoWeekKey(tally.startDate) : tally.startDate;
  return getAssignedMissions(nextTally)
    .filter((mission) => isDone(mission, tally) !== isDone(mission, nextTally))
    .map((mission) => ({
      mission,
      sourceKey: getXpSourceKey('mission', `${periodKey}:${mission.id}`),
      amount: isDone(mission, nextTally) ? mission.xp : 0,
    }));
}
