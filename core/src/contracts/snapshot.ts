import { z } from 'zod';
import { alertSchema } from './alerts';
import { bedSchema } from './beds';
import { careTaskSchema } from './care';
import { celebrationSchema } from './celebrations';
import { forecastSchema } from './forecast';
import { journeyProgressSchema } from './journey';
import { missionTallySchema } from './missions';
import { seasonSchema } from './seasons';
import { userSchema } from './users';

/** Keeps a large garden's snapshot within the size of one row of the phone's storage. */
export const MAXIMUM_SNAPSHOT_ALERT_COUNT = 200;

/** The response of `GET /today`: the current state of one account, without its histories. */
export const snapshotSchema = z.object({
  user: userSchema,
  journey: journeyProgressSchema,
  /** Newest first. */
  seasons: z.array(seasonSchema),
  beds: z.array(bedSchema),
  careTasks: z.array(careTaskSchema),
  /** Pending and sent alerts, most urgent type first. `GET /alerts` also lists those beyond the maximum count. */
  alerts: z.array(alertSchema),
  /** Null when weather data is unavailable. */
  forecast: forecastSchema.nullable(),
  /** The most recently changed XP ledger rows. They show whether `user.xp` already includes a queued write. */
  recentXpEntries: z.array(z.object({ sourceKey: z.string(), amount: z.int() })),
  /** The latest weeks with activity. `listMissionProgress` derives the weekly mission from them, also offline. */
  weeklyMissionTallies: z.array(missionTallySchema),
  /** Unacknowledged celebrations, oldest first. */
  celebrations: z.array(celebrationSchema),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
