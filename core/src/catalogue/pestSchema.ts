import { z } from 'zod';
import { monthSchema } from './cropSchema';

/** Inclusive northern months. The range crosses New Year when `lastMonth` is less than `firstMonth`. */
const monthRangeSchema = z.strictObject({ firstMonth: monthSchema, lastMonth: monthSchema });

/** A record of `data/pests.json`. */
export const pestSchema = z.strictObject({
  id: z.string(),
  /** True for a species that is rarely a garden pest outside the Americas. */
  isAmerican: z.boolean().optional(),
  name: z.string(),
  /** The lower-case form for running text: "aphids". */
  pluralName: z.string(),
  signs: z.string().min(1),
  hostCropIds: z.array(z.string()).min(1),
  activeMonthsByZoneBand: z.record(z.enum(['cold', 'temperate', 'mild']), monthRangeSchema),
  /** Least toxic first. */
  controls: z.array(z.string()).min(1),
});

export type Pest = z.infer<typeof pestSchema>;
