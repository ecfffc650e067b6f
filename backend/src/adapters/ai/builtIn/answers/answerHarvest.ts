import { getCropIds, getDaysToMaturity, getPlantHarvestWindow } from '@plotling/core/care/plantCycle';
import { getCrop } from '@plotling/core/catalogue/crops';
import { getHemisphere } from '@plotling/core/climate/climate';
import type { CoachAnswer } from '@plotling/core/contracts/coach';
import type { Plant } from '@plotling/core/contracts/plants';
import { hasFeature } from '@plotling/core/tiers/tiers';
import type { GardenContext } from '../../coachRequest';
import { formatWindow, joinParagraphs, MAXIMUM_DETAIL_COUNT } from './answerText';
import { findActivePlants } from './gardenPlants';

interface Estimate {
  cropId: string;
  sentence: string;
}

const NO_PLANTS_ANSWER: CoachAnswer = {
  verdict: 'Nothing is growing yet.',
  text: 'Mark a plant as planted and I can follow its progress, or ask me about a crop by name.',
  sources: ['plants'],
  isUnsure: true,
  relatedQuestions: ['What can I plant this month?'],
};

function describeMaturities(plants: Pick<Plant, 'cropId' | 'variety'>[]): Estimate[] {
  return plants
    .map((plant) => ({ cropId: plant.cropId, dayCount: getDaysToMaturity(plant) }))
    .sort((first, second) => first.dayCount - second.dayCount)
    .map(({ cropId, dayCount }) => ({
      cropId,
      sentence: `Expect ${getCrop(cropId).pluralName} about ${dayCount} days after planting.`,
    }));
}

function describeWindows(plants: Plant[], { climate, today }: GardenContext): Estimate[] {
  const windows = plants
    .flatMap((plant) => {
      const window = getPlantHarvestWindow(plant, today, getHemisphere(climate.lat));
      return window ? [{ cropId: plant.cropId, ...window }] : [];
    })
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  const earliestWindows = getCropIds(windows).flatMap(
    (cropId) => windows.find((window) => window.cropId === cropId) ?? [],
  );
  return earliestWindows.map(({ cropId, ...window }) => ({
    cropId,
    sentence: `Your ${getCrop(cropId).pluralName} should be ready ${window.endDate < today ? 'by now' : formatWindow(window, today)}.`,
  }));
}

/** Only a tier with harvest predictions gets dates. */
function estimateHarvests(cropIds: string[], plants: Plant[], context: GardenContext): Estimate[] {
  if (plants.length === 0) return describeMaturities(cropIds.map((cropId) => ({ cropId, variety: '' })));
  return hasFeature(context.tier, 'harvestPredictions')
    ? describeWindows(plants, context)
    : describeMaturities(plants);
}

export function answerHarvest(cropIds: string[], context: GardenContext): CoachAnswer {
  const plants = findActivePlants(cropIds, context);
  const estimates = estimateHarvests(cropIds, plants, context);
  const [firstEstimate] = estimates;
  if (!firstEstimate) return NO_PLANTS_ANSWER;
  const laterSentences = [...new Set(estimates.map(({ sentence }) => sentence))].slice(
    1,
    MAXIMUM_DETAIL_COUNT,
  );
  return {
    verdict: firstEstimate.sentence,
    text: joinParagraphs([getCrop(firstEstimate.cropId).guidance.ripeness, laterSentences.join(' ')]),
    sources: plants.length > 0 ? ['plants', 'catalogue'] : ['catalogue'],
  };
}
