import { getCurrentStreak, listFrozenDatesSince, type StreakState } from '@plotling/core/progress/streak';
import { useSnapshot } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';

interface StreakStatus extends StreakState {
  isActiveToday: boolean;
  /** The number of Freezes used since the latest active day. */
  usedFreezeCount: number;
}

/** Derives the streak for the phone's date, with queued writes applied. */
export function useStreak(): StreakStatus {
  const today = useToday();
  return useSnapshot(({ user: { streakCheckpoint } }) => ({
    ...getCurrentStreak(streakCheckpoint, today),
    isActiveToday: (streakCheckpoint.lastActiveOn ?? '') >= today,
    usedFreezeCount: listFrozenDatesSince(streakCheckpoint, today).length,
  }));
}
