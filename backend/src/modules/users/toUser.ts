import type { User } from '@plotling/core/contracts/users';
import { getRankNumber } from '@plotling/core/progress/ranks';
import { getCurrentStreak } from '@plotling/core/progress/streak';
import { getZonedDate } from '../../time/timeZones';
import type { UserRow } from './userRepository';

/** Adds the fields that derive from `row` at `now`. */
export function toUser(row: UserRow, now: Date): User {
  const streakCheckpoint = { streak: row.streak, freezes: row.freezes, lastActiveOn: row.lastActiveOn };
  return {
    ...row,
    ...getCurrentStreak(streakCheckpoint, getZonedDate(now, row.timeZone)),
    streakCheckpoint,
    rank: getRankNumber(row.xp),
  };
}
