import { z } from 'zod';

/** A record of `data/pairings.json`. It pairs each of `cropIds` with each of `otherCropIds`. */
export const pairingRuleSchema = z.strictObject({
  relation: z.enum(['companion', 'antagonist']),
  basis: z.enum(['evidence', 'tradition']),
  /** One short sentence for the user, such as "Tomato and potato share blight." */
  reason: z.string().min(1),
  cropIds: z.array(z.string()).min(1),
  otherCropIds: z.array(z.string()).min(1),
});

export type PairingRule = z.infer<typeof pairingRuleSchema>;
