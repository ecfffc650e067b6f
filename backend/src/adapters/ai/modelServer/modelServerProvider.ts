import { createTextSchema } from '@plotling/core/contracts/primitives';
import { photoLightSchema } from '@plotling/core/contracts/spots';
import { z } from 'zod';
import type { AiProvider } from '../aiProvider';
import type { SunlightAssessment, SunlightRequest } from '../builtIn/assessSunlight';
import { summariseSeason, type SeasonSummaryRequest } from '../builtIn/summariseSeason';
import { createModelClient, type ModelClient, type ModelServerOptions } from './modelClient';
import { requestAnswer } from './requestAnswer';
import { requestPhotoAnalysis } from './requestPhotoAnalysis';

const paragraphSchema = createTextSchema(800)
  .min(1)
  .overwrite((text) => text.replace(/\s+/g, ' '));

function requestSunlightAssessment(
  client: ModelClient,
  { photos }: SunlightRequest,
): Promise<SunlightAssessment> {
  return client.requestReply({
    replyName: 'sunlight_assessment',
    replySchema: z.object({ photoLights: z.array(photoLightSchema).length(photos.length) }),
    instructions: `Classify the light on the ground in each photo of a garden spot, in order. Reply as JSON.
"direct" is mostly sunlit, "dappled" has patches of sun, "diffuse" is shade or overcast, and "unusable" is too dark or too bright to judge.`,
    text: `Photo count: ${photos.length}`,
    photos,
  });
}

/** Returns the same paragraphs and headings as the built-in summary. */
async function requestSeasonSummary(client: ModelClient, request: SeasonSummaryRequest): Promise<string> {
  const { crops, harvestMonths, careCounts } = request.figures;
  const { successes, setbacks, changes } = await client.requestReply({
    replyName: 'season_summary',
    replySchema: z.object({
      successes: paragraphSchema,
      setbacks: paragraphSchema,
      changes: paragraphSchema,
    }),
    instructions: `Summarise a beginner's growing season. Reply as JSON, in British English and without Markdown.
Write at most three sentences each for "successes", "setbacks" and "changes". Use only the given facts, and the units of the draft.`,
    text: `Figures: ${JSON.stringify({ crops, harvestMonths, careCounts })}\nDraft: ${await summariseSeason(request)}`,
  });
  return `What did well\n${successes}\n\nWhat struggled\n${setbacks}\n\nWhat to change\n${changes}`;
}

export function createModelServerProvider(options: ModelServerOptions): AiProvider {
  const client = createModelClient(options);
  return {
    assessSunlight: (request) => requestSunlightAssessment(client, request),
    analysePlantPhoto: (request) => requestPhotoAnalysis(client, request),
    answerQuestion: (request) => requestAnswer(client, request),
    summariseSeason: (request) => requestSeasonSummary(client, request),
  };
}
