import { z } from 'zod';

const monthSchema = z.int().min(1).max(12);

const sowWindowSchema = z.strictObject({
  kind: z.enum(['sowIndoors', 'sowOutdoors', 'transplant']),
  /** The frost date from which both week offsets count. */
  anchor: z.enum(['lastFrost', 'firstFrost']),
  startWeeksFromLastFrost: z.number(),
  endWeeks: z.number(),
});

export const cropSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  name: z.string(),
  /** The lower-case form for running text: "radishes", "basil". */
  pluralName: z.string(),
  regionalNames: z.array(z.string()),
  type: z.enum(['vegetable', 'herb', 'fruit', 'flower']),
  family: z.string(),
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
  sowingDepthCm: z.number().nonnegative(),
  spacingCm: z.number().positive(),
  plantsPerCell: z.int().min(1).max(16),
  heightCm: z.number().positive(),
  needsSupport: z.boolean(),
  varieties: z.array(
    z.strictObject({ name: z.string(), note: z.string(), daysToMaturity: z.int().positive().optional() }),
  ),
  guidance: z.strictObject({ planting: z.string(), care: z.string(), ripeness: z.string() }),
  companions: z.array(z.string()),
  antagonists: z.array(z.string()),
  pests: z.array(z.string()),
});

export type Crop = z.infer<typeof cropSchema>;
export type SowWindow = z.infer<typeof sowWindowSchema>;
export type SowKind = SowWindow['kind'];
