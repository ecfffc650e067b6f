import { z } from 'zod';
import { SUN_CLASSES } from './beds';
import { idSchema, instantSchema } from './primitives';

export const JOURNEY_STEP_COUNT = 7;

const stepSchema = z.int().min(1).max(JOURNEY_STEP_COUNT);
const spotSchema = z.object({ observedSunHours: z.number().min(0).max(24), sunClass: z.enum(SUN_CLASSES) });

export const journeyProgressSchema = z.object({
  userId: idSchema,
  /** The step at which the journey resumes. */
  step: stepSchema,
  stepState: z.record(z.string(), z.enum(['todo', 'done'])),
  completedAt: instantSchema.nullable(),
  /** The result of step 1. */
  spot: spotSchema.nullable(),
  /** The bed saved in step 2. */
  bedId: idSchema.nullable(),
});

export const journeyChangesSchema = z
  .object({ step: stepSchema, completedStep: stepSchema, spot: spotSchema, bedId: idSchema })
  .partial();

export type JourneyProgress = z.infer<typeof journeyProgressSchema>;
export type JourneyChanges = z.infer<typeof journeyChangesSchema>;
