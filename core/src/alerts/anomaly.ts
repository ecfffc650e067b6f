import type { AlertPlant } from '../contracts/alerts';
import { getIsoWeekKey, type LocalDate } from '../dates/localDate';
import { LIKELY_CONFIDENCE } from '../photos/findings';
import type { AlertCandidate } from './alertCandidate';

const COMPARED_SCORE_COUNT = 3;
const MINIMUM_SCORE_DROP = 15;

interface PhotoAnalysis {
  score: number;
  findings: readonly { confidence: number }[];
}

interface DatedPhotoAnalysis extends PhotoAnalysis {
  findings: readonly { code: string; confidence: number }[];
  localDate: LocalDate;
}

function isConfidentFinding({ confidence }: { confidence: number }): boolean {
  return confidence >= LIKELY_CONFIDENCE;
}

/**
 * Returns how far `score` lies below the mean of the previous 3 scores, or null when that is less
 * than 15 points or there are fewer scores. `earlierScores` is newest first.
 */
function findScoreDrop(score: number, earlierScores: readonly number[]): number | null {
  if (earlierScores.length < COMPARED_SCORE_COUNT) return null;
  const scoreSum = earlierScores.slice(0, COMPARED_SCORE_COUNT).reduce((sum, value) => sum + value);
  const scoreDrop = scoreSum / COMPARED_SCORE_COUNT - score;
  return scoreDrop >= MINIMUM_SCORE_DROP ? Math.round(scoreDrop) : null;
}

/** `earlierScores` is newest first. */
export function isGrowthAnomaly(
  { score, findings }: PhotoAnalysis,
  earlierScores: readonly number[],
): boolean {
  return findScoreDrop(score, earlierScores) !== null || findings.some(isConfidentFinding);
}

/** Returns the alert for a photo that `isGrowthAnomaly` flags. A plant has one for each ISO week. */
export function getAnomalyAlert(
  plant: AlertPlant,
  { score, findings, localDate }: DatedPhotoAnalysis,
  earlierScores: readonly number[],
): AlertCandidate {
  const [finding] = findings
    .filter(isConfidentFinding)
    .sort((first, second) => second.confidence - first.confidence);
  return {
    targetId: plant.id,
    occurrence: getIsoWeekKey(localDate),
    plants: [plant],
    details: {
      type: 'anomaly',
      photoDate: localDate,
      score,
      scoreDrop: findScoreDrop(score, earlierScores),
      findingCode: finding?.code ?? null,
    },
  };
}
