import { z } from 'zod';
import { CARE_TYPES } from './care';

const yieldSchema = z.object({
  weightG: z.int(),
  /** The sum of the harvests' `count`. */
  itemCount: z.int(),
  harvestCount: z.int(),
});

const cropFiguresSchema = yieldSchema.extend({
  cropId: z.string(),
  plantCount: z.int(),
  /** Plants that were removed in the season without ever giving a harvest. */
  lostPlantCount: z.int(),
  photoCount: z.int(),
  anomalyCount: z.int(),
  meanScore: z.number().nullable(),
});

export const seasonFiguresSchema = z.object({
  /** Every crop that was in the ground or has a record in the season, heaviest yield first. */
  crops: z.array(cropFiguresSchema),
  /** Months (`YYYY-MM`) with a harvest, oldest first. */
  harvestMonths: z.array(yieldSchema.extend({ month: z.string() })),
  /** Dates with a care log, oldest first. */
  careDays: z.array(z.object({ localDate: z.string(), logCount: z.int() })),
  careCounts: z.record(z.enum(CARE_TYPES), z.int()),
  /** The mean photo score of each crop in each ISO week, oldest first. A null `cropId` stands for all crops. */
  healthWeeks: z.array(z.object({ cropId: z.string().nullable(), startDate: z.string(), score: z.int() })),
});

export type Yield = z.infer<typeof yieldSchema>;
export type CropFigures = z.infer<typeof cropFiguresSchema>;
export type SeasonFigures = z.infer<typeof seasonFiguresSchema>;
