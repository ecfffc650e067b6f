import { getCrop } from '@plotling/core/catalogue/crops';
import { RETAKE_REASONS } from '@plotling/core/contracts/plantPhotos';
import { MAXIMUM_HEALTH_SCORE } from '@plotling/core/photos/assessPlantHealth';
import { FINDING_CODES } from '@plotling/core/photos/findings';
import { z } from 'zod';
import type { PlantPhotoAnalysis, PlantPhotoRequest } from '../builtIn/analysePlantPhoto';
import type { ModelClient } from './modelClient';

const MAXIMUM_FINDING_COUNT = 5;

const INSTRUCTIONS = `Assess the health of the plant in the photo. Reply as JSON.
"retakeReason" is "dark", "blurred" or "unrelated" when the photo shows no plant clearly, and otherwise null.
"score" runs from 0 (dead) to 100 (healthy). "findings" lists only visible problems that this crop can get, each with a confidence from 0 to 1.
A finding's code is one of: ${FINDING_CODES.join(', ')}.
"leafCover" is the share of the image that leaves cover, from 0 to 1.`;

const fractionSchema = z.number().min(0).max(1);

export async function requestPhotoAnalysis(
  client: ModelClient,
  { photo, cropId, earlierLeafCovers }: PlantPhotoRequest,
): Promise<PlantPhotoAnalysis> {
  const { retakeReason, ...analysis } = await client.requestReply({
    replyName: 'plant_photo_analysis',
    replySchema: z.object({
      retakeReason: z.enum(RETAKE_REASONS).nullable(),
      score: z.int().min(0).max(MAXIMUM_HEALTH_SCORE),
      findings: z
        .array(z.object({ code: z.enum(FINDING_CODES), confidence: fractionSchema }))
        .max(MAXIMUM_FINDING_COUNT),
      leafCover: fractionSchema,
    }),
    instructions: INSTRUCTIONS,
    text: JSON.stringify({ crop: getCrop(cropId).name, earlierLeafCovers }),
    photos: [photo],
  });
  return retakeReason ? { isUsable: false, retakeReason } : { isUsable: true, ...analysis };
}
