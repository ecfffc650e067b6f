import { addLocalDays, countDaysBetween, type LocalDate } from '../dates/localDate';

export const MAXIMUM_FREEZES = 2;
export const DAYS_PER_FREEZE = 7;

export interface StreakState {
  streak: number;
  freezes: number;
}

/** The streak state at the end of the latest active day. */
export interface StreakCheckpoint extends StreakState {
  lastActiveOn: LocalDate | null;
}

export const INITIAL_STREAK_CHECKPOINT: StreakCheckpoint = { streak: 0, freezes: 0, lastActiveOn: null };

/** Returns the state after one more day. A frozen day keeps the streak and does not lengthen it. */
export function advanceStreak({ streak, freezes }: StreakState, isActiveDay: boolean): StreakState {
  if (!isActiveDay) return freezes > 0 ? { streak, freezes: freezes - 1 } : { streak: 0, freezes: 0 };
  const earnsFreeze = (streak + 1) % DAYS_PER_FREEZE === 0;
  return { streak: streak + 1, freezes: earnsFreeze ? Math.min(freezes + 1, MAXIMUM_FREEZES) : freezes };
}

/** Returns the state on `today`. Days after the checkpoint count as missed, except `today` itself. */
export function getCurrentStreak(
  { lastActiveOn, ...checkpointState }: StreakCheckpoint,
  today: LocalDate,
): StreakState {
  const missedDayCount = lastActiveOn === null ? 0 : countDaysBetween(lastActiveOn, today) - 1;
  let state: StreakState = checkpointState;
  for (let dayIndex = 0; dayIndex < missedDayCount && state.streak > 0; dayIndex++) {
    state = advanceStreak(state, false);
  }
  return state;
}

/** Adds an active date after the checkpoint. An earlier date needs `calculateStreak`. */
export function extendStreak(checkpoint: StreakCheckpoint, activeDate: LocalDate): StreakCheckpoint {
  if (checkpoint.lastActiveOn !== null && activeDate <= checkpoint.lastActiveOn) return checkpoint;
  return { ...advanceStreak(getCurrentStreak(checkpoint, activeDate), true), lastActiveOn: activeDate };
}

/** `activeDates` may be in any order and may repeat. */
export function calculateStreak(activeDates: readonly LocalDate[]): StreakCheckpoint {
  return [...activeDates].sort().reduce(extendStreak, INITIAL_STREAK_CHECKPOINT);
}

/** Returns the missed dates between the checkpoint and `date` on which a Freeze is used. */
export function listFrozenDatesSince(
  { lastActiveOn, freezes }: StreakCheckpoint,
  date: LocalDate,
): LocalDate[] {
  if (lastActiveOn === null) return [];
  const coveredDates = Array.from({ length: freezes }, (_, index) => addLocalDays(lastActiveOn, index + 1));
  return coveredDates.filter((coveredDate) => coveredDate < date);
}

/** Returns the dates between `activeDates` on which a Freeze was used. */
export function calculateFrozenDates(activeDates: readonly LocalDate[]): LocalDate[] {
  const frozenDates = [];
  let checkpoint = INITIAL_STREAK_CHECKPOINT;
  for (const activeDate of [...activeDates].sort()) {
    frozenDates.push(...listFrozenDatesSince(checkpoint, activeDate));
    checkpoint = extendStreak(checkpoint, activeDate);
  }
  return frozenDates;
}
