import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, localDateSchema, pageQuerySchema } from './primitives';

export const CARE_TYPES = ['water', 'feed', 'pestCheck', 'other'] as const;
export const CARE_TASK_TYPES = ['water', 'feed', 'pestCheck'] as const;
export const WINTER_CHORE_IDS = [
  'mulchBeds',
  'cleanTools',
  'planRotation',
  'checkSeeds',
  'checkFrames',
] as const;
export const PREPARATION_CHORE_IDS = ['gatherSupplies', 'sowIndoors', 'prepareSoil', 'hardenOff'] as const;
export const CHORE_IDS = [...PREPARATION_CHORE_IDS, 'clearPlants', ...WINTER_CHORE_IDS] as const;
export const MAXIMUM_NOTE_LENGTH = 1000;
export const MAXIMUM_INTERVAL_DAYS = 365;

export const noteSchema = createTextSchema(MAXIMUM_NOTE_LENGTH);
export const choreLogSchema = z.object({
  id: idSchema,
  choreId: z.enum(CHORE_IDS),
  localDate: localDateSchema,
});

export const careLogInputSchema = z.object({
  id: idSchema,
  bedId: idSchema,
  /** Null for care of the whole bed. */
  plantId: idSchema.nullable().default(null),
  type: z.enum(CARE_TYPES),
  at: instantSchema,
  note: noteSchema.default(''),
  /** The chore that this log finishes. */
  choreId: z.enum(CHORE_IDS).nullish(),
});

export const careLogSchema = careLogInputSchema.extend({ localDate: localDateSchema });

/** `plantId` selects the logs of that plant and the whole-bed logs from its time in the bed. */
export const careLogQuerySchema = pageQuerySchema.extend({
  bedId: idSchema.optional(),
  plantId: idSchema.optional(),
});

const careTaskInputSchema = z.object({
  id: idSchema,
  plantId: idSchema.nullable().default(null),
  type: z.enum(CARE_TASK_TYPES),
  intervalDays: z.int().min(1).max(MAXIMUM_INTERVAL_DAYS),
});

/** The complete routine of one bed. */
export const careRoutineSchema = z.object({
  tasks: z
    .array(careTaskInputSchema)
    .max(300)
    .refine((tasks) => new Set(tasks.map(({ id }) => id)).size === tasks.length, 'must not share an id'),
});

export const careTaskChangesSchema = z.object({ snoozedUntil: localDateSchema.nullable() });

export const careTaskSchema = careTaskInputSchema.extend({
  bedId: idSchema,
  createdOn: localDateSchema,
  snoozedUntil: localDateSchema.nullable(),
  /** The latest logs that complete this task, newest first. The second restores the due date after an undo. */
  recentLogs: z.array(z.object({ id: idSchema, localDate: localDateSchema })),
});

export type CareType = (typeof CARE_TYPES)[number];
export type ChoreId = (typeof CHORE_IDS)[number];
export type ChoreLog = z.infer<typeof choreLogSchema>;
export type CareLogInput = z.infer<typeof careLogInputSchema>;
export type CareLog = z.infer<typeof careLogSchema>;
export type CareLogQuery = z.infer<typeof careLogQuerySchema>;
export type CareTaskInput = z.infer<typeof careTaskInputSchema>;
export type CareTaskChanges = z.infer<typeof careTaskChangesSchema>;
export type CareTask = z.infer<typeof careTaskSchema>;
