import type { SeasonFigures, Yield } from '../contracts/seasonFigures';

export interface SeasonTotals extends Yield {
  cropCount: number;
  careLogCount: number;
  careDayCount: number;
  /** The rounded mean of every photo's score, or null without a photo. */
  meanScore: number | null;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function getSeasonTotals({ crops, careCounts, careDays }: SeasonFigures): SeasonTotals {
  const photoCount = sumValues(crops.map((crop) => crop.photoCount));
  const scoreSum = sumValues(crops.map((crop) => (crop.meanScore ?? 0) * crop.photoCount));
  return {
    weightG: sumValues(crops.map(({ weightG }) => weightG)),
    itemCount: sumValues(crops.map(({ itemCount }) => itemCount)),
    harvestCount: sumValues(crops.map(({ harvestCount }) => harvestCount)),
    cropCount: crops.length,
    careLogCount: sumValues(Object.values(careCounts)),
    careDayCount: careDays.length,
    meanScore: photoCount === 0 ? null : Math.round(scoreSum / photoCount),
  };
}

export function hasCareOrHarvest({ careDays, harvestMonths }: SeasonFigures): boolean {
  return careDays.length > 0 || harvestMonths.length > 0;
}
