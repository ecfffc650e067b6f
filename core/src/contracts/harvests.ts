import { z } from 'zod';
import { noteSchema } from './care';
import { idSchema, instantSchema, localDateSchema, pageQuerySchema } from './primitives';

export const MAXIMUM_HARVEST_WEIGHT_G = 1_000_000;
export const MAXIMUM_HARVEST_COUNT = 10_000;

const harvestFieldsSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  at: instantSchema,
  /** 0 when the harvest was not weighed. */
  weightG: z.int().min(0).max(MAXIMUM_HARVEST_WEIGHT_G).default(0),
  /** 0 when the harvest was not counted. */
  count: z.int().min(0).max(MAXIMUM_HARVEST_COUNT).default(0),
  note: noteSchema.default(''),
});

export const harvestInputSchema = harvestFieldsSchema.refine(
  ({ weightG, count }) => weightG > 0 || count > 0,
  'weightG or count must be greater than 0',
);
export const harvestSchema = harvestFieldsSchema.extend({ localDate: localDateSchema });
export const harvestQuerySchema = pageQuerySchema.extend({ plantId: idSchema.optional() });

export type HarvestInput = z.infer<typeof harvestInputSchema>;
export type Harvest = z.infer<typeof harvestSchema>;
export type HarvestQuery = z.infer<typeof harvestQuerySchema>;
