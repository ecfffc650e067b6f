import { getCrop } from '@plotling/core/catalogue/crops';
import type { CropFigures, SeasonFigures, Yield } from '@plotling/core/contracts/seasonFigures';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { getIsoWeekKey, getMonth } from '@plotling/core/dates/localDate';
import { getSeasonTotals } from '@plotling/core/progress/seasonTotals';
import { formatList } from '@plotling/core/text/formatList';
import { formatWeight, type UnitSystem } from '@plotling/core/units/units';

const HEALTHY_SCORE = 75;
const MAXIMUM_SENTENCE_COUNT = 3;
const MINIMUM_WEEKS_FOR_CARE_ADVICE = 4;
const EXPECTED_WATERINGS_PER_WEEK = 1.5;
const EXPECTED_PEST_CHECKS_PER_WEEK = 0.5;

export interface SeasonSummaryRequest {
  seasonName: string;
  units: UnitSystem;
  /** The season's metric figures. */
  figures: SeasonFigures;
}

function formatCount(count: number, noun: string): string {
  return `${count === 0 ? 'no' : count} ${noun}${count === 1 ? '' : 's'}`;
}

function describeYield({ weightG, itemCount, harvestCount }: Yield, units: UnitSystem): string {
  const amount = weightG > 0 ? formatWeight(weightG, units) : formatCount(itemCount, 'piece');
  return `${amount} from ${formatCount(harvestCount, 'harvest')}`;
}

function getCropName({ cropId }: CropFigures): string {
  return getCrop(cropId).pluralName;
}

/** Returns the photographed crops, lowest mean score first. */
function listScoredCrops(crops: CropFigures[]): (CropFigures & { meanScore: number })[] {
  return crops
    .flatMap((crop) => (crop.meanScore === null ? [] : [{ ...crop, meanScore: Math.round(crop.meanScore) }]))
    .sort((first, second) => first.meanScore - second.meanScore);
}

function describeHarvest(figures: SeasonFigures, units: UnitSystem): string[] {
  const [bestCrop, ...otherCrops] = figures.crops.filter(({ harvestCount }) => harvestCount > 0);
  const [bestMonth, ...otherMonths] = figures.harvestMonths.toSorted(
    (first, second) => second.weightG - first.weightG || second.itemCount - first.itemCount,
  );
  if (!bestCrop || !bestMonth) return [];
  if (otherCrops.length === 0)
    return [`Your ${getCropName(bestCrop)} gave ${describeYield(bestCrop, units)}.`];

  const peakText =
    otherMonths.length > 0 ? `, with the peak in ${formatMonth(getMonth(bestMonth.month))}` : '';
  return [
    `You picked ${describeYield(getSeasonTotals(figures), units)}${peakText}.`,
    `Your ${getCropName(bestCrop)} led the way with ${describeYield(bestCrop, units)}.`,
  ];
}

function describeSuccesses(figures: SeasonFigures, units: UnitSystem): string[] {
  const sentences = describeHarvest(figures, units);
  const healthiestCrop = listScoredCrops(figures.crops).at(-1);
  if (healthiestCrop && healthiestCrop.meanScore >= HEALTHY_SCORE) {
    sentences.push(
      `Photos of your ${getCropName(healthiestCrop)} averaged a healthy ${healthiestCrop.meanScore} out of 100.`,
    );
  }
  if (figures.careDays.length > 0)
    sentences.push(`You cared for the garden on ${formatCount(figures.careDays.length, 'day')}.`);
  return sentences.length > 0
    ? sentences
    : [`You got ${formatCount(figures.crops.length, 'crop')} into the ground.`];
}

function describeSetbacks({ crops }: SeasonFigures): string[] {
  const sentences = [];
  const lostCrops = crops.filter(({ lostPlantCount }) => lostPlantCount > 0);
  if (lostCrops.length > 0) {
    const lostPlantCount = lostCrops.reduce((total, crop) => total + crop.lostPlantCount, 0);
    sentences.push(
      `You removed ${formatCount(lostPlantCount, 'planting')} before any harvest: ${formatList(lostCrops.map(getCropName))}.`,
    );
  }
  const [weakestCrop] = listScoredCrops(crops);
  if (weakestCrop && weakestCrop.meanScore < HEALTHY_SCORE) {
    sentences.push(
      `Your ${getCropName(weakestCrop)} averaged only ${weakestCrop.meanScore} out of 100 for health.`,
    );
  }
  const flaggedCrops = crops.filter(({ anomalyCount }) => anomalyCount > 0);
  if (flaggedCrops.length > 0)
    sentences.push(`Weekly photos flagged trouble on your ${formatList(flaggedCrops.map(getCropName))}.`);
  return sentences.length > 0 ? sentences : ['Nothing in your records points to a problem.'];
}

function suggestCareChanges({ careDays, careCounts }: SeasonFigures): string[] {
  const weekCount = new Set(careDays.map(({ localDate }) => getIsoWeekKey(localDate))).size;
  if (weekCount < MINIMUM_WEEKS_FOR_CARE_ADVICE)
    return ['Keep logging care. A few more weeks will show what to adjust.'];

  const sentences = [];
  if (careCounts.water < weekCount * EXPECTED_WATERINGS_PER_WEEK) {
    sentences.push(
      `You logged ${formatCount(careCounts.water, 'watering')} in ${weekCount} weeks of care, so aim for two deep soaks in a dry week.`,
    );
  }
  if (careCounts.pestCheck < weekCount * EXPECTED_PEST_CHECKS_PER_WEEK) {
    sentences.push(
      `You logged ${formatCount(careCounts.pestCheck, 'pest check')}. A weekly look under the leaves catches trouble early.`,
    );
  }
  if (careCounts.feed === 0) sentences.push('You logged no feeds, so add one to your routine.');
  return sentences;
}

function suggestChanges(figures: SeasonFigures): string[] {
  const sentences = suggestCareChanges(figures);
  const troubledCrop =
    listScoredCrops(figures.crops).find(
      ({ meanScore, anomalyCount }) => meanScore < HEALTHY_SCORE || anomalyCount > 0,
    ) ?? figures.crops.find(({ lostPlantCount }) => lostPlantCount > 0);
  if (troubledCrop)
    sentences.unshift(
      `Give your ${getCropName(troubledCrop)} extra attention. ${getCrop(troubledCrop.cropId).guidance.care}`,
    );
  return sentences.length > 0
    ? sentences
    : ['Keep your routine, and move each crop to a new square so the soil can recover.'];
}

/** Returns paragraphs separated by a blank line. In a paragraph of two lines, the first is its heading. */
export async function summariseSeason({ seasonName, units, figures }: SeasonSummaryRequest): Promise<string> {
  if (figures.crops.length === 0 && figures.careDays.length === 0) {
    return `Your ${seasonName} season has no records yet. Plant something and log its care, then ask again.`;
  }
  const sentencesByHeading = {
    'What did well': describeSuccesses(figures, units),
    'What struggled': describeSetbacks(figures),
    'What to change': suggestChanges(figures),
  };
  return Object.entries(sentencesByHeading)
    .map(([heading, sentences]) => `${heading}\n${sentences.slice(0, MAXIMUM_SENTENCE_COUNT).join(' ')}`)
    .join('\n\n');
}
