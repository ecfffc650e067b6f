import { getCrop } from '../catalogue/crops';
import type { Hemisphere } from '../climate/climate';
import type { BedLayout, Cell } from '../contracts/beds';
import { addLocalDays, getLaterDate, type DateRange, type LocalDate } from '../dates/localDate';
import { listNeighbours } from './cells';
import type { CropOption } from './cropOptions';
import { addPlant } from './editLayout';
import { findBestCell } from './findBestCell';
import { getPairCost } from './placementCosts';

export const STARTER_THEMES = ['salad', 'salsa', 'herbs', 'quickHarvest'] as const;
export type StarterTheme = (typeof STARTER_THEMES)[number];

/** By priority. A plan is offered only if it can include `requiredCropId`. */
const RECIPES: Record<StarterTheme, { cropIds: string[]; requiredCropId?: string }> = {
  salad: {
    cropIds: [
      'lettuce',
      'cherry-tomato',
      'radish',
      'carrot',
      'spinach',
      'green-onion',
      'arugula',
      'swiss-chard',
    ],
  },
  salsa: {
    cropIds: ['tomato', 'chili-pepper', 'cilantro', 'green-onion', 'pepper', 'onion'],
    requiredCropId: 'tomato',
  },
  herbs: { cropIds: ['basil', 'parsley', 'chive', 'thyme', 'cilantro', 'oregano', 'dill', 'sage'] },
  quickHarvest: { cropIds: ['radish', 'lettuce', 'arugula', 'spinach', 'bok-choy', 'bush-bean', 'turnip'] },
};

const MAXIMUM_CELLS_PER_CROP = 4;
const PREFERRED_CROP_COUNT = 3;
/** All crops of a plan can go into the bed within this many days of its start date. */
const PLANTING_PERIOD_DAYS = 21;

interface StarterPlanRequest {
  cropOptions: CropOption[];
  today: LocalDate;
  hemisphere: Hemisphere;
  /** How many more plants the user's tier allows. */
  remainingPlantCount: number;
  createId: () => string;
}

export interface StarterPlan<Layout extends BedLayout> {
  layout: Layout;
  cropIds: string[];
  startDate: LocalDate;
}

interface Candidate extends DateRange {
  cropId: string;
}

/** Returns the earliest planting period that suits enough crops of `theme`. */
function choosePlantingPeriod(
  theme: StarterTheme,
  { cropOptions, today }: StarterPlanRequest,
): { startDate: LocalDate; cropIds: string[] } | undefined {
  const { cropIds, requiredCropId } = RECIPES[theme];
  const candidates = cropIds.map(getCrop).flatMap((crop): Candidate[] => {
    const option = cropOptions.find((cropOption) => cropOption.crop.id === crop.id);
    return option?.hasEnoughSun && option.outdoorWindow ? [{ ...option.outdoorWindow, cropId: crop.id }] : [];
  });
  const periods = candidates
    .map(({ startDate }) => getLaterDate(today, startDate))
    .sort()
    .map((startDate) => {
      const endDate = addLocalDays(startDate, PLANTING_PERIOD_DAYS);
      const inSeason = candidates.filter(
        (candidate) => candidate.startDate <= endDate && candidate.endDate >= startDate,
      );
      return { startDate, cropIds: inSeason.map(({ cropId }) => cropId) };
    })
    .filter((period) => !requiredCropId || period.cropIds.includes(requiredCropId));
  return periods.find((period) => period.cropIds.length >= PREFERRED_CROP_COUNT) ?? periods[0];
}

function hasOnlySuitableNeighbours(layout: BedLayout, cropId: string, cell: Cell): boolean {
  return listNeighbours(layout, cell).every(
    (plant) => getPairCost(getCrop(cropId), getCrop(plant.cropId)) <= 0,
  );
}

/**
 * Fills free cells with crops of `theme`, without a conflict or crowding. Existing plants stay.
 * Returns null when nothing fits the bed, its sun, the climate or the tier.
 */
export function buildStarterPlan<Layout extends BedLayout>(
  initialLayout: Layout,
  theme: StarterTheme,
  request: StarterPlanRequest,
): StarterPlan<Layout> | null {
  const period = choosePlantingPeriod(theme, request);
  if (!period) return null;

  let layout = initialLayout;
  const addedCropIds: string[] = [];
  for (const cropId of Array.from({ length: MAXIMUM_CELLS_PER_CROP }, () => period.cropIds).flat()) {
    if (addedCropIds.length >= request.remainingPlantCount) break;
    const cell = findBestCell(layout, cropId, request.hemisphere);
    if (!cell || !hasOnlySuitableNeighbours(layout, cropId, cell)) continue;
    layout = addPlant(layout, { id: request.createId(), cropId, ...cell });
    addedCropIds.push(cropId);
  }
  return addedCropIds.length > 0
    ? { layout, cropIds: [...new Set(addedCropIds)], startDate: period.startDate }
    : null;
}
