import { z } from 'zod';
import { CROP_FAMILIES } from './families';

export const SOW_KINDS = ['sowIndoors', 'sowOutdoors', 'transplant'] as const;

export const monthSchema = z.int().min(1).max(12);

const sowWindowSchema = z.strictObject({
  kind: z.enum(SOW_KINDS),
  /** The frost date from which both week offsets count. */
  anchor: z.enum(['lastFrost', 'firstFrost']),
  startWeeksFromLastFrost: z.number(),
  endWeeks: z.number(),
});

/** A record of `data/crops`. Tests validate the files, so the app does not parse them at start-up. */
export const cropRecordSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  name: z.string(),
  /** The lower-case form for running text: "radishes", "basil". */
  pluralName: z.string(),
  regionalNames: z.array(z.string()),
  type: z.enum(['vegetable', 'herb', 'fruit', 'flower']),
  family: z.enum(CROP_FAMILIES),
  lifecycle: z.enum(['annual', 'overwintering', 'perennial']),
  difficulty: z.enum(['easy', 'moderate', 'hard']),
  zoneMin: z.int().min(1).max(13),
  zoneMax: z.int().min(1).max(13),
  sowWindows: z.array(sowWindowSchema).min(1),
  /** Daily mean air temperatures at which the crop grows well. */
  temperatureRangeC: z.strictObject({ min: z.number(), max: z.number() }),
  /** Counted from the day on which the crop goes into the bed as `startsFrom`. */
  daysToMaturity: z.int().positive(),
  /** Consecutive northern months, in order. Empty unless the crop is a perennial. */
  harvestMonths: z.array(monthSchema),
  /** Northern months without growth. Empty for annuals. */
  dormantMonths: z.array(monthSchema),
  frostTender: z.boolean(),
  feedIntervalDays: z.int().positive(),
  waterNeed: z.enum(['low', 'medium', 'high']),
  /** The least sun in which the crop does well. */
  sunNeed: z.enum(['full', 'partial', 'shade']),
  /** What a beginner puts into the bed. */
  startsFrom: z.enum(['seed', 'seedling', 'bulb', 'tuber', 'crown']),
  /** The depth of the seed, also for a crop that starts from a seedling. 0 is level with the soil. */
  sowingDepthCm: z.number().nonnegative(),
  spacingCm: z.number().positive(),
  plantsPerCell: z.int().min(1).max(16),
  heightCm: z.number().positive(),
  needsSupport: z.boolean(),
  varieties: z.array(
    z.strictObject({ name: z.string(), note: z.string(), daysToMaturity: z.int().positive().optional() }),
  ),
  guidance: z.strictObject({ planting: z.string(), care: z.string(), ripeness: z.string() }),
});

export type CropRecord = z.infer<typeof cropRecordSchema>;

/** The added id lists are derived from `data/pairings.json` and `data/pests.json`. */
export interface Crop extends CropRecord {
  companions: string[];
  antagonists: string[];
  pests: string[];
}

export type SowWindow = z.infer<typeof sowWindowSchema>;
export type SowKind = SowWindow['kind'];
