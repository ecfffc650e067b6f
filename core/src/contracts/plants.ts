import { z } from 'zod';
import { createTextSchema, idSchema, localDateSchema } from './primitives';

export const PLANT_STATUSES = ['planned', 'growing', 'harvested', 'removed'] as const;
export const MAXIMUM_VARIETY_LENGTH = 60;

export const varietySchema = createTextSchema(MAXIMUM_VARIETY_LENGTH);

export const plantSchema = z.object({
  id: idSchema,
  bedId: idSchema,
  cropId: z.string(),
  variety: z.string(),
  cellX: z.int(),
  cellY: z.int(),
  status: z.enum(PLANT_STATUSES),
  plantedOn: localDateSchema.nullable(),
  endedOn: localDateSchema.nullable(),
  lastFedOn: localDateSchema.nullable(),
  lastHarvestOn: localDateSchema.nullable(),
  lastPhotoOn: localDateSchema.nullable(),
  healthScore: z.int().nullable(),
});

export const plantChangesSchema = z
  .object({
    status: z.enum(PLANT_STATUSES),
    plantedOn: localDateSchema.nullable(),
    /** The date of a change to `harvested` or `removed`. Defaults to today. */
    endedOn: localDateSchema,
    variety: varietySchema,
  })
  .partial();

export type Plant = z.infer<typeof plantSchema>;
export type PlantChanges = z.infer<typeof plantChangesSchema>;
