import { getCrop } from '@plotling/core/catalogue/crops';
import type { SeasonFigures } from '@plotling/core/contracts/seasonFigures';
import { getSeasonTotals, type SeasonTotals } from '@plotling/core/progress/seasonTotals';
import { formatWeight, type UnitSystem } from '@plotling/core/units/units';
import { getFixedT } from 'i18next';
import { formatTotalYield } from '../seasons/formatTotalYield';

interface Measure {
  value: number;
  text: string;
}

export interface Comparison {
  label: string;
  cropId?: string;
  /** One for each compared season. */
  measures: Measure[];
}

function toCountMeasure(value: number): Measure {
  return { value, text: String(value) };
}

/** Compares weights, or the numbers picked when neither season weighed the crop. */
function compareCrop(cropId: string, seasonFigures: SeasonFigures[], units: UnitSystem): Comparison {
  const t = getFixedT(null, 'progress', 'comparison');
  const cropFigures = seasonFigures.map(({ crops }) => crops.find((crop) => crop.cropId === cropId));
  const field = cropFigures.some((crop) => crop && crop.weightG > 0) ? 'weightG' : 'itemCount';
  return {
    label: getCrop(cropId).name,
    cropId,
    measures: cropFigures.map((crop) =>
      crop ? { value: crop[field], text: formatTotalYield(crop, units) } : { value: 0, text: t('notGrown') },
    ),
  };
}

export function listComparisonSections(
  seasonFigures: SeasonFigures[],
  units: UnitSystem,
): { title: string; comparisons: Comparison[] }[] {
  const t = getFixedT(null, 'progress', 'comparison');
  const seasonTotals = seasonFigures.map((figures) => ({
    ...getSeasonTotals(figures),
    ...figures.careCounts,
  }));
  const cropIds = [...new Set(seasonFigures.flatMap(({ crops }) => crops.map(({ cropId }) => cropId)))];

  const compareTotals = (label: string, getMeasure: (totals: SeasonTotals) => Measure): Comparison => ({
    label,
    measures: seasonTotals.map(getMeasure),
  });
  const compareCounts = (
    field: 'harvestCount' | 'cropCount' | 'careDayCount' | 'water' | 'feed' | 'pestCheck',
  ): Comparison => ({
    label: t(field),
    measures: seasonTotals.map((totals) => toCountMeasure(totals[field])),
  });
  const weight = compareTotals(t('weight'), ({ weightG }) => ({
    value: weightG,
    text: formatWeight(weightG, units),
  }));
  const health = compareTotals(t('meanScore'), ({ meanScore }) =>
    meanScore === null ? { value: 0, text: t('noPhotos') } : toCountMeasure(meanScore),
  );

  return [
    { title: t('sections.yield'), comparisons: [weight, compareCounts('harvestCount')] },
    {
      title: t('sections.crops'),
      comparisons: [
        compareCounts('cropCount'),
        ...cropIds.map((cropId) => compareCrop(cropId, seasonFigures, units)),
      ],
    },
    {
      title: t('sections.care'),
      comparisons: (['careDayCount', 'water', 'feed', 'pestCheck'] as const).map(compareCounts),
    },
    { title: t('sections.health'), comparisons: [health] },
  ];
}
