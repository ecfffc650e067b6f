import type { CoachAnswer } from '@plotling/core/contracts/coach';
import type { PlantPhotoAnalysis, PlantPhotoRequest } from './builtIn/analysePlantPhoto';
import type { SunlightAssessment, SunlightRequest } from './builtIn/assessSunlight';
import type { SeasonSummaryRequest } from './builtIn/summariseSeason';
import type { CoachRequest } from './coachRequest';

export interface AiProvider {
  assessSunlight: (request: SunlightRequest) => Promise<SunlightAssessment>;
  analysePlantPhoto: (request: PlantPhotoRequest) => Promise<PlantPhotoAnalysis>;
  answerQuestion: (request: CoachRequest) => Promise<CoachAnswer>;
  summariseSeason: (request: SeasonSummaryRequest) => Promise<string>;
}
