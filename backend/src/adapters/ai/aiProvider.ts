import type { PlantPhotoAnalysis, PlantPhotoRequest } from './builtIn/analysePlantPhoto';
import type { SunlightAssessment, SunlightRequest } from './builtIn/assessSunlight';
import type { SeasonSummaryRequest } from './builtIn/summariseSeason';

// SCAFFOLD: answerQuestion is missing.
export interface AiProvider {
  assessSunlight: (request: SunlightRequest) => Promise<SunlightAssessment>;
  analysePlantPhoto: (request: PlantPhotoRequest) => Promise<PlantPhotoAnalysis>;
  summariseSeason: (request: SeasonSummaryRequest) => Promise<string>;
}
