import { z } from 'zod';
import { SUN_CLASSES } from './beds';
import { idSchema } from './primitives';

export const MAXIMUM_SPOT_PHOTO_COUNT = 3;

/** Direct sun, patches of sun in shade, no direct sun, or too dark or bright to judge. */
export const photoLightSchema = z.enum(['direct', 'dappled', 'diffuse', 'unusable']);

export const spotInputSchema = z.object({
  photoKeys: z
    .array(idSchema)
    .max(MAXIMUM_SPOT_PHOTO_COUNT)
    .refine((keys) => new Set(keys).size === keys.length, 'must not repeat a key')
    .default([]),
  observedSunHours: z.number().min(0).max(24),
});

export const spotAssessmentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  photoKeys: z.array(idSchema),
  observedSunHours: z.number(),
  sunClass: z.enum(SUN_CLASSES),
  /** Explains `sunClass` to the user. */
  notes: z.string(),
  /** The light measured in each of `photoKeys`, in order. */
  photoLights: z.array(photoLightSchema),
  /** The photos contradict `observedSunHours`, which still decides `sunClass`. */
  hasMismatch: z.boolean(),
});

export type PhotoLight = z.infer<typeof photoLightSchema>;
export type SpotInput = z.infer<typeof spotInputSchema>;
export type SpotAssessment = z.infer<typeof spotAssessmentSchema>;
