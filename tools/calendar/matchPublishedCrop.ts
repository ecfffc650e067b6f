import { CROPS, getCrop } from '@plotling/core/catalogue/crops';
import type { Crop } from '@plotling/core/catalogue/cropSchema';

/** Published names that contain the names of two catalogue crops. */
const CROP_ID_BY_AMBIGUOUS_NAME = new Map([
  ['Beans lima/bush', 'lima-bean'],
  ['Beans lima/pole', 'lima-bean'],
  ['Beans snap/pole', 'pole-bean'],
  ['Collards, kale', 'collard'],
  ['Melon (watermelon)', 'watermelon'],
  ['Melons, Watermelon', 'watermelon'],
  ['Onions, Shallots', 'shallot'],
]);

function splitSingularWords(name: string): string[] {
  const words =
    name
      .toLowerCase()
      .replaceAll('-', '')
      .match(/\p{L}+/gu) ?? [];
  return words.map((word) => word.replace(/(?<=o|sh)es$|s$/, ''));
}

const CATALOGUE_NAMES = CROPS.flatMap((crop) =>
  [crop.name, crop.pluralName, ...crop.regionalNames].map((name) => ({
    crop,
    words: splitSingularWords(name),
  })),
).sort((first, second) => second.words.length - first.words.length);

/** Returns the crop with the longest name whose words all occur in `publishedName`. It ignores dates. */
export function matchPublishedCrop(publishedName: string): Crop | null {
  const cropId = CROP_ID_BY_AMBIGUOUS_NAME.get(publishedName);
  if (cropId) return getCrop(cropId);
  const publishedWords = splitSingularWords(publishedName);
  return (
    CATALOGUE_NAMES.find(({ words }) => words.every((word) => publishedWords.includes(word)))?.crop ?? null
  );
}
