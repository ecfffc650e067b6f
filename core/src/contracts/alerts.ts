import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';

export const ALERT_TYPES = ['frost', 'drought', 'harvest', 'pest', 'fertiliser', 'anomaly'] as const;
export const ALERT_STATES = ['pending', 'sent', 'dismissed', 'resolved'] as const;

export const alertSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(ALERT_TYPES),
  targetId: z.string(),
  plantIds: z.array(idSchema),
  title: z.string(),
  message: z.string(),
  dueAt: instantSchema,
  state: z.enum(ALERT_STATES),
});

export const alertChangesSchema = z.object({ state: z.enum(['dismissed', 'resolved']) });

export type AlertType = (typeof ALERT_TYPES)[number];
export type Alert = z.infer<typeof alertSchema>;
export type AlertChanges = z.infer<typeof alertChangesSchema>;
