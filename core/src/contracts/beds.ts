import { z } from 'zod';
import { isCropId } from '../catalogue/crops';
import { choreLogSchema } from './care';
import { plantSchema } from './plants';
import { createTextSchema, idSchema, localDateSchema } from './primitives';

export const SUN_CLASSES = ['full', 'partial', 'shade'] as const;
export const MAXIMUM_SIDE_CELLS = 12;
export const MAXIMUM_BED_NAME_LENGTH = 60;

const sideCellsSchema = z.int().min(1).max(MAXIMUM_SIDE_CELLS);

const placementSchema = z.object({
  id: idSchema,
  cropId: z.string().refine(isCropId, 'must be a crop id from the catalogue'),
  cellX: z.int().min(0),
  cellY: z.int().min(0),
});

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const bedInputSchema = z
  .object({
    name: createTextSchema(MAXIMUM_BED_NAME_LENGTH).min(1),
    widthCells: sideCellsSchema,
    lengthCells: sideCellsSchema,
    sunClass: z.enum(SUN_CLASSES),
    plants: z.array(placementSchema).max(MAXIMUM_SIDE_CELLS ** 2),
    version: z.int().optional(),
  })
  .refine(
    (bed) => bed.plants.every(({ cellX, cellY }) => cellX < bed.widthCells && cellY < bed.lengthCells),
    {
      path: ['plants'],
      error: 'cellX must be less than widthCells, and cellY less than lengthCells',
    },
  )
  .refine((bed) => hasUniqueValues(bed.plants.map(({ cellX, cellY }) => `${cellX},${cellY}`)), {
    path: ['plants'],
    error: 'must not share a cell',
  })
  .refine((bed) => hasUniqueValues(bed.plants.map(({ id }) => id)), {
    path: ['plants'],
    error: 'must not share an id',
  });

export const bedSchema = z.object({
  id: idSchema,
  userId: idSchema,
  seasonId: idSchema,
  name: z.string(),
  widthCells: z.int(),
  lengthCells: z.int(),
  sunClass: z.enum(SUN_CLASSES),
  version: z.int(),
  /** The date of the latest water log of the bed or one of its plants. */
  lastWateredOn: localDateSchema.nullable(),
  /** The latest log of each chore. It has no value until a chore is logged. */
  choreLogs: z.array(choreLogSchema).nullish(),
  /** Planned and growing plants only, except in the beds of a season. */
  plants: z.array(plantSchema),
});

export type SunClass = (typeof SUN_CLASSES)[number];
export type Placement = z.infer<typeof placementSchema>;
/** Row 0 is the northern edge of the bed. */
export type Cell = Pick<Placement, 'cellX' | 'cellY'>;
export type BedInput = z.infer<typeof bedInputSchema>;
export type BedLayout = Pick<BedInput, 'widthCells' | 'lengthCells' | 'plants'>;
export type Bed = z.infer<typeof bedSchema>;
