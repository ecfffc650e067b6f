import type { Plant } from '../contracts/plants';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { getDaysToMaturity } from './plantCycle';

const MINIMUM_FRACTION_BY_STAGE = { growing: 0.25, ripening: 0.8, mature: 1 } as const;

export type GrowthStage = 'planned' | 'seedling' | keyof typeof MINIMUM_FRACTION_BY_STAGE;

interface GrowthProgress {
  /** 1 on `plantedOn`, and 0 while the plant is planned. It stops at `endedOn`. */
  dayNumber: number;
  daysToMaturity: number;
  /** From 0 on `plantedOn` to 1 at maturity. */
  fraction: number;
  stage: GrowthStage;
}

function getStage(fraction: number): GrowthStage {
  if (fraction >= MINIMUM_FRACTION_BY_STAGE.mature) return 'mature';
  if (fraction >= MINIMUM_FRACTION_BY_STAGE.ripening) return 'ripening';
  return fraction >= MINIMUM_FRACTION_BY_STAGE.growing ? 'growing' : 'seedling';
}

export function getGrowthProgress(
  plant: Pick<Plant, 'cropId' | 'variety' | 'plantedOn' | 'endedOn'>,
  today: LocalDate,
): GrowthProgress {
  const daysToMaturity = getDaysToMaturity(plant);
  if (plant.plantedOn === null) return { dayNumber: 0, daysToMaturity, fraction: 0, stage: 'planned' };

  const elapsedDays = Math.max(countDaysBetween(plant.plantedOn, plant.endedOn ?? today), 0);
  const fraction = Math.min(elapsedDays / daysToMaturity, 1);
  return { dayNumber: elapsedDays + 1, daysToMaturity, fraction, stage: getStage(fraction) };
}
