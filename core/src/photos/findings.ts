import { getCrop } from '../catalogue/crops';
import type { CropFamily } from '../catalogue/families';

/** From this confidence on, a finding reads as "likely" instead of "possible". */
export const LIKELY_CONFIDENCE = 0.7;

export interface FindingGuide {
  name: string;
  howToTell: string;
  advice: string;
}

interface Disease extends FindingGuide {
  hostFamilies?: CropFamily[];
  hostCropIds?: string[];
}

export const TOMATO_IDS = ['tomato', 'cherry-tomato'];
export const PEPPER_IDS = ['pepper', 'chili-pepper'];
export const COMMON_BEAN_IDS = ['bush-bean', 'pole-bean'];

/** The keys are classifier labels. Apple scab and grape black rot have no host in the catalogue. */
const DISEASES: Record<string, Disease> = {
  'angular-leaf-spot': {
    name: 'Angular leaf spot',
    howToTell: 'Grey-brown spots with straight edges, boxed in by the veins.',
    advice:
      'Pick off spotted leaves while the plant is dry, and water the soil only. Grow beans somewhere else next year.',
    hostCropIds: [...COMMON_BEAN_IDS, 'runner-bean', 'lima-bean'],
  },
  'bacterial-spot': {
    name: 'Bacterial spot',
    howToTell: 'Many small, dark, greasy-looking spots, often ringed in yellow.',
    advice:
      'Remove the worst leaves on a dry day and wash your hands after. Splashes spread it, so water at the base.',
    hostCropIds: [...TOMATO_IDS, ...PEPPER_IDS],
  },
  'corn-leaf-blight': {
    name: 'Corn leaf blight',
    howToTell: 'Long, cigar-shaped grey or tan patches, lowest leaves first.',
    advice:
      'Take off badly marked lower leaves and keep the rest dry. The ears are usually fine. Clear the stalks after harvest.',
    hostCropIds: ['corn'],
  },
  'early-blight': {
    name: 'Early blight',
    howToTell: 'Brown spots with rings like a target, starting on the oldest leaves.',
    advice:
      'Snip off spotted lower leaves and bin them. Mulch the soil, and water at the base in the morning.',
    hostCropIds: [...TOMATO_IDS, 'potato', 'eggplant', 'tomatillo'],
  },
  'gray-leaf-spot': {
    name: 'Grey leaf spot',
    howToTell: 'Narrow grey or tan rectangles that run between the veins.',
    advice:
      'Weed around the stalks so air can move, and keep the leaves dry. Clear the stalks after harvest.',
    hostCropIds: ['corn'],
  },
  'late-blight': {
    name: 'Late blight',
    howToTell: 'Large, dark, wet-looking patches that spread within days, with white fuzz underneath.',
    advice:
      'Bag and bin marked leaves today. If the stems darken too, pull the plant to save its neighbours. Keep it out of the compost.',
    hostCropIds: [...TOMATO_IDS, 'potato'],
  },
  'leaf-mold': {
    name: 'Leaf mould',
    howToTell: 'Pale yellow patches on top, with olive, velvety mould underneath.',
    advice:
      'It loves still, damp air. Remove marked leaves and thin crowded shoots so the plant dries quickly.',
    hostCropIds: TOMATO_IDS,
  },
  'mosaic-virus': {
    name: 'Mosaic virus',
    howToTell: 'Light and dark green mottling, with puckered or narrow new leaves.',
    advice:
      'There is no cure. Wash hands and tools after touching the plant, and pull it if new growth stays mottled.',
    hostFamilies: ['nightshade', 'gourd', 'legume'],
  },
  'powdery-mildew': {
    name: 'Powdery mildew',
    howToTell: 'White, floury patches that rub off. Natural silver markings stay put.',
    advice: 'Cut off the whitest leaves, give the plant more air and keep the soil evenly moist.',
    hostFamilies: ['gourd', 'legume', 'nightshade', 'daisy', 'mint', 'rose', 'currant', 'borage', 'mallow'],
  },
  rust: {
    name: 'Rust',
    howToTell: 'Raised orange or brown dots that leave dust on your finger.',
    advice: 'Pick off and bin dotted leaves. Keep the foliage dry and go easy on high-nitrogen fertiliser.',
    hostFamilies: ['legume', 'onion', 'grass', 'asparagus', 'currant'],
    hostCropIds: ['mint', 'sunflower', 'raspberry', 'blackberry'],
  },
  'septoria-leaf-spot': {
    name: 'Septoria leaf spot',
    howToTell: 'Lots of small, round spots with grey centres and dark rims.',
    advice:
      'Remove spotted leaves, up to a third of the plant. Mulch so that rain cannot splash soil onto the rest.',
    hostCropIds: [...TOMATO_IDS, 'celery', 'celeriac', 'parsley'],
  },
  'yellow-leaf-curl-virus': {
    name: 'Yellow leaf curl virus',
    howToTell:
      'Small new leaves that cup upwards with yellow edges. Heat curls leaves too, but they stay green.',
    advice:
      'Look under the leaves for whiteflies, which carry it. If the plant stops growing, bag and bin it.',
    hostCropIds: TOMATO_IDS,
  },
};

const GUIDES_BY_CODE = new Map<string, FindingGuide>(
  Object.entries({
    ...DISEASES,
    yellowing: {
      name: 'Yellowing leaves',
      howToTell: 'This can mean a nutrient deficiency. Hunger shows on the oldest leaves first.',
      advice: 'Feel the soil. If it is soggy, water less. If it is just moist, give a balanced liquid feed.',
    },
    'leaf-holes': {
      name: 'Holes in leaves',
      howToTell: 'This can be early pest damage. Look for slime trails, droppings or tiny beetles.',
      advice:
        'Check under the leaves at dusk and pick off what you find. The coach can name it from a photo.',
    },
    'unusual-growth': {
      name: 'Unusual growth',
      howToTell: 'There is much less leaf than in your recent photos. Standing further back does this too.',
      advice: 'Look for wilted, dropped or eaten leaves, and check that the soil is moist.',
    },
    'leaf-marks': {
      name: 'Marks on leaves',
      howToTell: "The leaves look marked, but don't match a disease we know for this crop.",
      advice: 'Remove the worst leaves and see whether it spreads. Describe it to the coach if it does.',
    },
  }),
);

const GENERAL_GUIDE: FindingGuide = {
  name: 'Signs of stress',
  howToTell: 'Something in this photo looks unusual.',
  advice: 'Check the soil and both sides of the leaves, then tell the coach what you see.',
};

export const FINDING_CODES = [...GUIDES_BY_CODE.keys()];

/** An unknown `code`, which a newer server can send, gets general advice. */
export function getFindingGuide(code: string): FindingGuide {
  const { name, howToTell, advice } = GUIDES_BY_CODE.get(code) ?? GENERAL_GUIDE;
  return { name, howToTell, advice };
}

export function isDiseaseOfCrop(code: string, cropId: string): boolean {
  const { hostFamilies = [], hostCropIds = [] } = DISEASES[code] ?? {};
  return hostCropIds.includes(cropId) || hostFamilies.includes(getCrop(cropId).family);
}
