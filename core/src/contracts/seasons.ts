import { z } from 'zod';
import { idSchema, localDateSchema } from './primitives';

export const SEASON_STATUSES = ['planned', 'active', 'closed'] as const;

export const seasonSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  status: z.enum(SEASON_STATUSES),
  summary: z.string().nullable(),
});

/** Naming the season to close makes the request repeatable. */
export const seasonStartSchema = z.object({ previousSeasonId: idSchema });

export type Season = z.infer<typeof seasonSchema>;
