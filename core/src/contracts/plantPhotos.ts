import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema } from './primitives';

/** The values of `reason` in an `unusable_photo` error. */
export const RETAKE_REASONS = ['dark', 'blurred', 'unrelated'] as const;

const findingSchema = z.object({ code: z.string(), confidence: z.number() });

export const plantPhotoInputSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  key: idSchema,
  takenAt: instantSchema,
});

export const plantPhotoSchema = plantPhotoInputSchema.extend({
  localDate: localDateSchema,
  score: z.int(),
  findings: findingSchema.array(),
  anomaly: z.boolean(),
});

export type RetakeReason = (typeof RETAKE_REASONS)[number];
export type Finding = z.infer<typeof findingSchema>;
export type PlantPhotoInput = z.infer<typeof plantPhotoInputSchema>;
export type PlantPhoto = z.infer<typeof plantPhotoSchema>;
