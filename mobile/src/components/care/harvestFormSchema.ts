import { noteSchema } from '@plotling/core/contracts/care';
import { MAXIMUM_HARVEST_COUNT, MAXIMUM_HARVEST_WEIGHT_G } from '@plotling/core/contracts/harvests';
import { localDateSchema } from '@plotling/core/contracts/primitives';
import { parseWeight } from '@plotling/core/units/parseWeight';
import { GRAMS_PER_UNIT, type WeightUnit } from '@plotling/core/units/units';
import { t } from 'i18next';
import { z } from 'zod';

function getWeightError(weightG: number | null, count: number, unit: WeightUnit): string | null {
  if (weightG === null) return t('harvest.invalidWeight', { ns: 'care' });
  if (weightG === 0 && count === 0) return t('harvest.missingAmount', { ns: 'care' });
  if (weightG <= MAXIMUM_HARVEST_WEIGHT_G) return null;
  return t('harvest.excessiveWeight', {
    ns: 'care',
    maximum: `${Math.floor(MAXIMUM_HARVEST_WEIGHT_G / GRAMS_PER_UNIT[unit])} ${unit}`,
  });
}

/** Converts the typed text of Harvest Log into grams and a count. */
export const harvestFormSchema = z
  .object({
    weight: z.string().trim(),
    unit: z.enum(['g', 'kg', 'oz', 'lb']),
    count: z
      .string()
      .trim()
      .refine((text) => /^\d*$/.test(text) && Number(text) <= MAXIMUM_HARVEST_COUNT, {
        error: () => t('harvest.invalidCount', { ns: 'care', maximum: MAXIMUM_HARVEST_COUNT }),
      })
      .transform(Number),
    date: localDateSchema.nullable(),
    note: noteSchema,
    isFinal: z.boolean(),
  })
  .transform(({ weight, unit, ...fields }, context) => {
    const weightG = weight === '' ? 0 : parseWeight(weight, unit);
    const message = getWeightError(weightG, fields.count, unit);
    if (message) context.addIssue({ code: 'custom', path: ['weight'], message });
    return weightG === null ? z.NEVER : { ...fields, weightG };
  });

export type HarvestFormValues = z.input<typeof harvestFormSchema>;
export type HarvestFormOutput = z.output<typeof harvestFormSchema>;
