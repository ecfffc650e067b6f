import type { SeasonFigures, Yield } from '@plotling/core/contracts/seasonFigures';
import { MONTHS_PER_YEAR } from '@plotling/core/dates/durations';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { getMonth } from '@plotling/core/dates/localDate';
import { addMonths, type YearMonth } from '@plotling/core/progress/calendarPeriods';
import { getSeasonTotals } from '@plotling/core/progress/seasonTotals';
import { chooseWeightUnit, GRAMS_PER_UNIT, type UnitSystem } from '@plotling/core/units/units';
import { t } from 'i18next';
import type { Bar } from '../../charts/barChartLayout';
import { formatTotalYield } from '../seasons/formatTotalYield';

const MINIMUM_MONTH_COUNT = 5;
const NO_YIELD: Yield = { weightG: 0, itemCount: 0, harvestCount: 0 };

type HarvestMonths = SeasonFigures['harvestMonths'];

/** Returns the latest 12 months of the harvest at most. Later months are added to a short run. */
function listChartMonths(harvestMonths: HarvestMonths): YearMonth[] {
  const lastMonth = harvestMonths.at(-1)?.month;
  if (!lastMonth) return [];
  const firstMonth =
    harvestMonths.find(({ month }) => month > addMonths(lastMonth, -MONTHS_PER_YEAR))?.month ?? lastMonth;
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(firstMonth, index)).filter(
    (month, index) => month <= lastMonth || index < MINIMUM_MONTH_COUNT,
  );
}

function getMonthYield(harvestMonths: HarvestMonths, month: YearMonth): Yield {
  return harvestMonths.find((entry) => entry.month === month) ?? NO_YIELD;
}

/** Plots weight, or the number picked when nothing in the season was weighed. The comparison is one year earlier. */
export function getHarvestChart(
  figures: SeasonFigures,
  previousFigures: SeasonFigures | undefined,
  units: UnitSystem,
): { bars: Bar[]; unit: string } {
  const totalWeightG = getSeasonTotals(figures).weightG;
  const weightUnit = totalWeightG > 0 ? chooseWeightUnit(totalWeightG, units) : null;
  const getValue = ({ weightG, itemCount }: Yield): number =>
    weightUnit ? weightG / GRAMS_PER_UNIT[weightUnit] : itemCount;

  const bars = listChartMonths(figures.harvestMonths).map((month): Bar => {
    const monthYield = getMonthYield(figures.harvestMonths, month);
    const bar = {
      label: formatMonth(getMonth(month), 'short'),
      value: getValue(monthYield),
      description: `${formatMonth(getMonth(month))}: ${formatTotalYield(monthYield, units)}`,
    };
    if (!previousFigures) return bar;

    const previousYield = getMonthYield(previousFigures.harvestMonths, addMonths(month, -MONTHS_PER_YEAR));
    const comparisonText = t('harvest.yearBefore', {
      ns: 'progress',
      amount: formatTotalYield(previousYield, units),
    });
    return {
      ...bar,
      comparisonValue: getValue(previousYield),
      description: `${bar.description} · ${comparisonText}`,
    };
  });
  return { bars, unit: weightUnit ?? t('harvest.itemUnit', { ns: 'progress' }) };
}

/** Returns undefined unless both seasons have a weighed harvest. */
export function describeWeightChange(
  figures: SeasonFigures,
  previousFigures: SeasonFigures,
): string | undefined {
  const weightG = getSeasonTotals(figures).weightG;
  const previousWeightG = getSeasonTotals(previousFigures).weightG;
  if (weightG === 0 || previousWeightG === 0) return undefined;
  const percent = Math.round((weightG / previousWeightG) * 100);
  return percent > 100
    ? t('harvest.abovePrevious', { ns: 'progress', percent: percent - 100 })
    : t('harvest.shareOfPrevious', { ns: 'progress', percent });
}
