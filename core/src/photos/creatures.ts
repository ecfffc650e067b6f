import { getPest, getPestActiveMonths, PESTS } from '../catalogue/pests';
import type { Climate } from '../contracts/climate';
import type { Finding } from '../contracts/plantPhotos';
import { getMonth, type LocalDate } from '../dates/localDate';
import { sumConfidences } from './assessPlantHealth';
import type { FindingGuide } from './findings';

const HOST_CROP_WEIGHT = 1.5;
const OUT_OF_SEASON_WEIGHT = 0.5;
const CONTROL_COUNT = 2;

interface CreatureGuide extends FindingGuide {
  isHelpful: boolean;
}

interface Sighting {
  cropIds: string[];
  climate: Climate | null;
  today: LocalDate;
}

/** The classifier's creature labels that are not catalogue pests. */
const OTHER_CREATURES: Record<string, CreatureGuide> = {
  ant: {
    name: 'Ant',
    isHelpful: false,
    howToTell: 'A pinched waist and bent antennae, usually one of many on a trail.',
    advice:
      'Ants rarely harm plants, but they farm aphids. Follow the trail and rinse off any aphids you find.',
  },
  bee: {
    name: 'Bee',
    isHelpful: true,
    howToTell: 'A rounded, furry body, often with pollen on the back legs.',
    advice: 'Leave it to pollinate your crops, and never spray open flowers.',
  },
  beetle: {
    name: 'Beetle',
    isHelpful: false,
    howToTell: 'Hard wing cases that meet in a straight line down the back.',
    advice:
      'Ladybirds and fast, dark ground beetles eat pests, so let them be. Pick off only beetles that you see chewing leaves.',
  },
  caterpillar: {
    name: 'Caterpillar',
    isHelpful: false,
    howToTell: 'A soft, ringed body with stubby legs, near ragged holes and dark droppings.',
    advice: 'Wear gloves and move it off your crops. Check under the leaves for eggs, and net young plants.',
  },
  earthworm: {
    name: 'Earthworm',
    isHelpful: true,
    howToTell: 'A long, moist, pinkish-brown body with fine rings and no legs.',
    advice: 'Tuck it back under the soil or mulch. Worms feed the bed and help it drain.',
  },
  moth: {
    name: 'Moth',
    isHelpful: false,
    howToTell: 'A stout, furry body, with dusty wings held flat or like a roof.',
    advice:
      'The adult does no harm. Check under nearby leaves for eggs and caterpillars over the next two weeks.',
  },
  wasp: {
    name: 'Wasp',
    isHelpful: true,
    howToTell: 'A smooth, shiny body with a very narrow waist.',
    advice:
      'Wasps hunt caterpillars. Give it room, and leave any nest near a door or path to a professional.',
  },
};

export function getCreatureGuide(code: string): CreatureGuide {
  const guide = OTHER_CREATURES[code];
  if (guide) return guide;
  const { name, signs, controls } = getPest(code);
  return { name, isHelpful: false, howToTell: signs, advice: controls.slice(0, CONTROL_COUNT).join(' ') };
}

function getPriorWeight(code: string, { cropIds, climate, today }: Sighting): number {
  const pest = PESTS.find(({ id }) => id === code);
  if (!pest) return 1;
  const hasHostCrop = cropIds.some((cropId) => pest.hostCropIds.includes(cropId));
  const isInSeason = !climate || getPestActiveMonths(pest, climate).includes(getMonth(today));
  return (hasHostCrop ? HOST_CROP_WEIGHT : 1) * (isInSeason ? 1 : OUT_OF_SEASON_WEIGHT);
}

/** Weights the classifier's probabilities by the user's crops and month, and sorts them highest first. */
export function rankCreatures(creatures: Finding[], sighting: Sighting): Finding[] {
  const weightedCreatures = creatures.map(({ code, confidence }) => ({
    code,
    confidence: confidence * getPriorWeight(code, sighting),
  }));
  const totalWeight = sumConfidences(weightedCreatures);
  return weightedCreatures
    .map(({ code, confidence }) => ({ code, confidence: confidence / totalWeight }))
    .sort((first, second) => second.confidence - first.confidence);
}
