import { canPlantOutdoors, findNextOutdoorWindow } from '../calendar/plantingWindows';
import { CROPS } from '../catalogue/crops';
import type { Crop } from '../catalogue/cropSchema';
import { searchCrops } from '../catalogue/searchCrops';
import type { SunClass } from '../contracts/beds';
import type { Climate } from '../contracts/climate';
import type { DateRange, LocalDate } from '../dates/localDate';
import { recommendCrops } from '../journey/recommendCrops';
import { hasEnoughSun } from '../journey/sunClass';

const TYPE_FILTERS = ['vegetable', 'herb', 'fruit', 'flower'] as const;
export const CROP_FILTERS = ['plantNow', 'easy', 'suitsSun', ...TYPE_FILTERS] as const;
export type CropFilter = (typeof CROP_FILTERS)[number];

export interface CropOption {
  crop: Crop;
  /** Null when the crop does not suit the climate. */
  outdoorWindow: DateRange | null;
  canPlantNow: boolean;
  hasEnoughSun: boolean;
}

/** Returns every crop: the recommended ones by rank, then the rest. */
export function listCropOptions(climate: Climate, today: LocalDate, sunClass: SunClass): CropOption[] {
  const recommendations = recommendCrops(climate, today, sunClass);
  const recommendedIds = new Set(recommendations.map(({ crop }) => crop.id));
  const otherOptions = CROPS.filter(({ id }) => !recommendedIds.has(id)).map((crop) => ({
    crop,
    hasEnoughSun: hasEnoughSun(sunClass, crop.sunNeed),
    outdoorWindow: findNextOutdoorWindow(crop, climate, today),
    canPlantNow: canPlantOutdoors(crop, climate, today),
  }));
  return [...recommendations, ...otherOptions];
}

/** A crop must have one of the selected types and pass every other selected filter. */
export function filterCropOptions(options: CropOption[], filters: readonly CropFilter[]): CropOption[] {
  const hasTypeFilter = TYPE_FILTERS.some((type) => filters.includes(type));
  return options.filter(
    (option) =>
      (!hasTypeFilter || filters.includes(option.crop.type)) &&
      (!filters.includes('plantNow') || option.canPlantNow) &&
      (!filters.includes('easy') || option.crop.difficulty === 'easy') &&
      (!filters.includes('suitsSun') || option.hasEnoughSun),
  );
}

/** Returns the best matches first. A blank `query` keeps the order of `options`. */
export function searchCropOptions(options: CropOption[], query: string): CropOption[] {
  if (query.trim() === '') return options;
  return searchCrops(query).flatMap(({ id }) => options.find(({ crop }) => crop.id === id) ?? []);
}
