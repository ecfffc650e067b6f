import type { Crop } from '../catalogue/cropSchema';
import type { CropFamily } from '../catalogue/families';
import { getBeginnerCost } from './recommendCrops';

/** The traditional four-course rotation. */
const NEXT_GROUP = { legumes: 'leaves', leaves: 'fruits', fruits: 'roots', roots: 'legumes' } as const;
const SUGGESTION_COUNT = 2;

type RotationGroup = keyof typeof NEXT_GROUP;

/** Pests follow the family, so radish rotates with cabbage and potato with tomato. Other families are leaves. */
const GROUP_BY_FAMILY: Partial<Record<CropFamily, RotationGroup>> = {
  legume: 'legumes',
  nightshade: 'fruits',
  gourd: 'fruits',
  grass: 'fruits',
  mallow: 'fruits',
  carrot: 'roots',
  onion: 'roots',
  morningGlory: 'roots',
};

interface RotationAdvice {
  grownCrops: Crop[];
  nextGroup: RotationGroup;
  suggestedCrops: Crop[];
}

function filterByGroup(crops: readonly Crop[], group: RotationGroup): Crop[] {
  return crops.filter(
    ({ family, lifecycle, type }) =>
      lifecycle !== 'perennial' && type !== 'flower' && (GROUP_BY_FAMILY[family] ?? 'leaves') === group,
  );
}

/**
 * Suggests what follows each rotation group in `grownCrops`, from the easiest `candidates`. A group without
 * a candidate, such as fruits in shade, is skipped in favour of the one after it.
 */
export function getRotationAdvice(
  grownCrops: readonly Crop[],
  candidates: readonly Crop[],
): RotationAdvice[] {
  const vegetables = candidates
    .filter(({ type }) => type === 'vegetable')
    .sort((first, second) => getBeginnerCost(first) - getBeginnerCost(second));
  return Object.values(NEXT_GROUP)
    .map((group) => {
      const preferredGroup = NEXT_GROUP[group];
      const nextGroup =
        filterByGroup(vegetables, preferredGroup).length > 0 ? preferredGroup : NEXT_GROUP[preferredGroup];
      const suggestedCrops = filterByGroup(vegetables, nextGroup).slice(0, SUGGESTION_COUNT);
      return { grownCrops: filterByGroup(grownCrops, group), nextGroup, suggestedCrops };
    })
    .filter((advice) => advice.grownCrops.length > 0 && advice.suggestedCrops.length > 0);
}
