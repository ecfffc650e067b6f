// SCAFFOLD: the model server provider is missing.
import type { Config } from '../../config';
import type { AiProvider } from './aiProvider';
import { analysePlantPhoto } from './builtIn/analysePlantPhoto';
import { assessSunlight } from './builtIn/assessSunlight';
import { summariseSeason } from './builtIn/summariseSeason';

export function createAiProvider(_config: Config): AiProvider {
  return { assessSunlight, analysePlantPhoto, summariseSeason };
}
