import { z } from 'zod';
import { forecastSchema } from './forecast';
import { idSchema, instantSchema, localDateSchema } from './primitives';

export const ALERT_TYPES = ['frost', 'drought', 'harvest', 'pest', 'fertiliser', 'anomaly'] as const;
export const ALERT_STATES = ['pending', 'sent', 'dismissed', 'resolved'] as const;

/** Why an alert closed. `ended` means that its period or its cause ended without the user. */
export const ALERT_OUTCOMES = ['dismissed', 'confirmed', 'logged', 'rained', 'recovered', 'ended'] as const;

const dateRangeFields = { startDate: localDateSchema, endDate: localDateSchema };

const alertDetailsSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('frost'),
    /** The date on whose noon the night starts. */
    nightDate: localDateSchema,
    minC: z.number(),
    coldestHour: z.int(),
    /** The local hour, from 0 to 23, of each value in `temperaturesC`. */
    hours: z.array(z.int()),
    temperaturesC: z.array(z.number().nullable()),
  }),
  z.object({ type: z.literal('drought'), ...dateRangeFields, days: forecastSchema.shape.days }),
  z.object({ type: z.literal('harvest'), ...dateRangeFields }),
  z.object({ type: z.literal('pest'), ...dateRangeFields, pestId: z.string() }),
  z.object({
    type: z.literal('fertiliser'),
    /** The date of the last feed, or of planting when `wasFed` is false. */
    cycleStartDate: localDateSchema,
    wasFed: z.boolean(),
    intervalDays: z.int(),
  }),
  z.object({
    type: z.literal('anomaly'),
    photoDate: localDateSchema,
    score: z.int(),
    /** Null when only a finding raised the alert. */
    scoreDrop: z.int().nullable(),
    /** The most confident finding. Null when only the score raised the alert. */
    findingCode: z.string().nullable(),
  }),
]);

const alertPlantSchema = z.object({ id: idSchema, bedId: idSchema, cropId: z.string() });

export const alertSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(ALERT_TYPES),
  targetId: z.string(),
  plants: z.array(alertPlantSchema),
  details: alertDetailsSchema,
  title: z.string(),
  message: z.string(),
  dueAt: instantSchema,
  expiresAt: instantSchema.nullable(),
  state: z.enum(ALERT_STATES),
  /** Null while the alert is pending or sent. */
  outcome: z.enum(ALERT_OUTCOMES).nullable(),
});

export const alertChangesSchema = z.object({ state: z.enum(['dismissed', 'resolved']) });

export type AlertType = (typeof ALERT_TYPES)[number];
export type AlertOutcome = (typeof ALERT_OUTCOMES)[number];
export type AlertDetails<Type extends AlertType = AlertType> = Extract<
  z.infer<typeof alertDetailsSchema>,
  { type: Type }
>;
export type AlertPlant = z.infer<typeof alertPlantSchema>;
export type Alert = z.infer<typeof alertSchema>;
export type AlertChanges = z.infer<typeof alertChangesSchema>;
