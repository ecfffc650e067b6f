import { getCrop } from '@plotling/core/catalogue/crops';
import { z } from 'zod';
import type { PlantPhotoAnalysis, PlantPhotoRequest } from '../builtIn/analysePlantPhoto';
import type { ModelClient } from './modelClient';

const INSTRUCTIONS = `Assess the health of the plant in the photo. Reply as JSON.
"retakeReason" is "dark", "blurred" or "unrelated" when the photo shows no plant clearly, and otherwise null.
"score" runs from 0 (dead) to 100 (healthy). "findings" lists only visible problems, each with a confidence from 0 to 1.
"leafCover" is the share of the image that leaves cover, from 0 to 1.`;

const fractionSchema = z.number().min(0).max(1);

export async function requestPhotoAnalysis(
  client: ModelClient,
  { photo, cropId, earlierLeafCovers }: PlantPhotoRequest,
): Promise<PlantPhotoAnalysis> {
  const { retakeReason, ...analysis } = await client.requestReply({
    replyName: 'plant_photo_analysis',
    replySchema: z.object({
      retakeReason: z.enum(['dark', 'blurred', 'unrelated']).nullable(),
      score: z.int().min(0).max(100),
      findings: z.array(z.object({ code: z.string(), confidence: fractionSchema })),
      leafCover: fractionSchema,
    }),
    instructions: INSTRUCTIONS,
    text: JSON.stringify({ crop: getCrop(cropId).name, earlierLeafCovers }),
    photos: [photo],
  });
  return retakeReason ? { isUsable: false, retakeReason } : { isUsable: true, ...analysis };
}
