import { MAXIMUM_HEALTH_SCORE } from '@plotling/core/photos/assessPlantHealth';

const USUAL_MINIMUM_SCORE = 40;

/** Returns the y-axis range of a health chart. It starts at 0 only when a score needs it. */
export function getScoreDomain(scores: number[]): [number, number] {
  return [
    scores.some((score) => score < USUAL_MINIMUM_SCORE) ? 0 : USUAL_MINIMUM_SCORE,
    MAXIMUM_HEALTH_SCORE,
  ];
}
