import type { Config } from '../../config';
import type { AiProvider } from './aiProvider';
import { analysePlantPhoto } from './builtIn/analysePlantPhoto';
import { answerQuestion } from './builtIn/answerQuestion';
import { assessSunlight } from './builtIn/assessSunlight';
import { summariseSeason } from './builtIn/summariseSeason';
import { createModelServerProvider } from './modelServer/modelServerProvider';

export function createAiProvider({ AI_BASE_URL, AI_MODEL, AI_API_KEY }: Config): AiProvider {
  if (AI_BASE_URL && AI_MODEL)
    return createModelServerProvider({ baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY });
  return { assessSunlight, analysePlantPhoto, answerQuestion, summariseSeason };
}
