import { z } from 'zod';
import { localDateSchema } from './primitives';

export const MISSION_PERIODS = ['weekly', 'seasonal'] as const;

const goalTypeSchema = z.enum([
  'water',
  'feed',
  'pestCheck',
  'other',
  'anyCare',
  'plantCare',
  'note',
  'harvest',
  'weighedHarvest',
  'photo',
  'checkIn',
  'activeDay',
]);

/** One care log, harvest, photo or check-in, with the goals that it counts towards. */
const activitySchema = z.object({
  sourceKey: z.string(),
  localDate: localDateSchema,
  goalTypes: z.array(goalTypeSchema),
});

/** One user's activity in one week or quarter. Mission progress derives from it. */
export const missionTallySchema = z.object({
  period: z.enum(MISSION_PERIODS),
  startDate: localDateSchema,
  endDate: localDateSchema,
  /** The missions that were on offer at the latest activity. */
  missionIds: z.array(z.string()),
  /** The number of records, by local date and then by goal type. */
  recordCounts: z.record(z.string(), z.record(z.string(), z.int())),
  /** Newest first. They let the app recognise a replayed write and predict an undo. */
  recentActivities: z.array(activitySchema),
});

export const missionProgressSchema = z.object({
  missionId: z.string(),
  period: z.enum(MISSION_PERIODS),
  title: z.string(),
  tip: z.string(),
  goalType: goalTypeSchema,
  target: z.int(),
  xp: z.int(),
  count: z.int(),
  done: z.boolean(),
  endDate: localDateSchema,
});

export type MissionPeriod = (typeof MISSION_PERIODS)[number];
export type GoalType = z.infer<typeof goalTypeSchema>;
export type Activity = z.infer<typeof activitySchema>;
export type MissionTally = z.infer<typeof missionTallySchema>;
export type MissionProgress = z.infer<typeof missionProgressSchema>;
