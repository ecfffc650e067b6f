import type { AlertPlant } from '../contracts/alerts';
import { getIsoWeekKey, type LocalDate } from '../dates/localDate';
import type { AlertCandidate } from './alertCandidate';

const COMPARED_SCORE_COUNT = 3;
const MINIMUM_SCORE_DROP = 15;
const MINIMUM_FINDING_CONFIDENCE = 0.7;

interface PhotoAnalysis {
  score: number;
  findings: readonly { confidence: number }[];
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
  return (
    findScoreDrop(score, earlierScores) !== null ||
    findings.some(({ confidence }) => confidence >= MINIMUM_FINDING_CONFIDENCE)
  );
}

/** Returns the alert for a photo that `isGrowthAnomaly` flags. A plant has one for each ISO week. */
export function getAnomalyAlert(
  plant: AlertPlant,
  { score, localDate }: { score: number; localDate: LocalDate },
  earlierScores: readonly number[],
): AlertCandidate {
  return {
    targetId: plant.id,
    occurrence: getIsoWeekKey(localDate),
    plants: [plant],
    details: { type: 'anomaly', photoDate: localDate, score, scoreDrop: findScoreDrop(score, earlierScores) },
  };
}
