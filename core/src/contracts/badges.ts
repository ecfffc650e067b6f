import { z } from 'zod';
import { TIERS } from '../tiers/tiers';
import { instantSchema } from './primitives';

export const BADGE_TIERS = ['common', 'rare', 'secret'] as const;

export const badgeSchema = z.object({
  id: z.string(),
  tier: z.enum(BADGE_TIERS),
  name: z.string(),
  /** How to earn the badge, in the user's units. */
  rule: z.string(),
  /** The lowest plan on which the rule can be met. */
  minimumPlan: z.enum(TIERS),
  /** The unit of `progress` and `target`. */
  unit: z.enum(['count', 'grams']),
  progress: z.int(),
  target: z.int(),
  earnedAt: instantSchema.nullable(),
});

export type Badge = z.infer<typeof badgeSchema>;
