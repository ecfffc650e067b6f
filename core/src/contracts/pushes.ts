import { z } from 'zod';
import { ALERT_TYPES } from './alerts';
import { idSchema, instantSchema } from './primitives';

export const PUSH_CHANNELS = [...ALERT_TYPES, 'support'] as const;

/** The record that a tap on the notification opens. */
export const pushTargetSchema = z.object({ alertId: idSchema.optional(), ticketId: idSchema.optional() });

export const pushMessageSchema = z.object({
  /** A phone raises each id once. */
  id: z.string(),
  channel: z.enum(PUSH_CHANNELS),
  title: z.string(),
  body: z.string(),
  /** Null means at once. */
  deliverAt: instantSchema.nullable(),
  target: pushTargetSchema,
});

export type PushTarget = z.infer<typeof pushTargetSchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** Returns the message id of a frost alert's afternoon reminder. */
export function getReminderId(alertId: string): string {
  return `reminder-${alertId}`;
}
