import { z } from 'zod';
import { localDateSchema } from './primitives';

export const celebrationParamsSchema = z.object({
  id: z.string().regex(/^[A-Za-z0-9-]{1,80}$/, 'must be 1 to 80 letters, digits or hyphens'),
});

/** A new rank has two celebrations: `rank` is the banner, and `rankCard` is the card on the Progress tab. */
export const celebrationSchema = z.discriminatedUnion('type', [
  z.object({ id: z.string(), type: z.literal('badge'), badgeId: z.string(), name: z.string() }),
  z.object({ id: z.string(), type: z.literal('rank'), rank: z.int() }),
  z.object({ id: z.string(), type: z.literal('rankCard'), rank: z.int() }),
  z.object({ id: z.string(), type: z.literal('freeze'), frozenOn: localDateSchema }),
  z.object({ id: z.string(), type: z.literal('mission'), title: z.string(), xp: z.int() }),
]);

export type Celebration = z.infer<typeof celebrationSchema>;
