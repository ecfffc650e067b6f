import { getCrop } from '../catalogue/crops';
import { getPest } from '../catalogue/pests';
import type { Alert, AlertDetails, AlertPlant } from '../contracts/alerts';
import { formatDate, formatHour, formatMonth, formatWeekday } from '../dates/formatDate';
import { getMonth } from '../dates/localDate';
import { getFindingGuide } from '../photos/findings';
import { formatCropNames } from '../text/formatCropNames';
import { formatTemperature, type UnitSystem } from '../units/units';
import { isFrostTemperature } from '../weather/thresholds';

export type AlertContent = Pick<Alert, 'details' | 'plants'>;
export type AlertText = Pick<Alert, 'title' | 'message'>;

function describeFrost(details: AlertDetails<'frost'>, crops: string, units: UnitSystem): AlertText {
  const night = `${formatWeekday(details.nightDate)} night`;
  const low = formatTemperature(details.minC, units);
  if (!isFrostTemperature(details.minC)) {
    return {
      title: `Frost is now unlikely on ${night}`,
      message: `The low for ${night} has risen to ${low}. Your ${crops} should be safe without a cover.`,
    };
  }
  return {
    title: `Frost on ${night}, ${low}`,
    message: `Cover your ${crops}. ${night} falls to ${low} around ${formatHour(details.coldestHour)}.`,
  };
}

function describeDrought(
  { startDate, endDate, days }: AlertDetails<'drought'>,
  crops: string,
  units: UnitSystem,
): AlertText {
  const highsC = days.flatMap(({ maxC }) => maxC ?? []);
  const heat = highsC.length > 0 ? `, with highs up to ${formatTemperature(Math.max(...highsC), units)}` : '';
  return {
    title: `${days.length} dry days from ${formatWeekday(startDate)}`,
    message: `Water your ${crops} deeply. No real rain is due through ${formatDate(endDate)}${heat}.`,
  };
}

function describeHarvest({ startDate, endDate }: AlertDetails<'harvest'>, plants: AlertPlant[]): AlertText {
  const crops = formatCropNames(plants);
  const quality = plants.every(({ cropId }) => getCrop(cropId).type === 'flower') ? 'blooms' : 'flavour';
  return {
    title: `Time to harvest your ${crops}`,
    message: `Pick your ${crops} between ${formatDate(startDate)} and ${formatDate(endDate)} for the best ${quality}.`,
  };
}

function describePest({ pestId, endDate }: AlertDetails<'pest'>, crops: string): AlertText {
  const { pluralName } = getPest(pestId);
  return {
    title: `Watch for ${pluralName}`,
    message: `Check your ${crops} for ${pluralName}. The season lasts through ${formatMonth(getMonth(endDate))} in your area.`,
  };
}

function describeFertiliser(
  { cycleStartDate, wasFed, intervalDays }: AlertDetails<'fertiliser'>,
  crops: string,
): AlertText {
  return {
    title: `Time to feed your ${crops}`,
    message: `You ${wasFed ? 'last fed' : 'planted'} your ${crops} on ${formatDate(cycleStartDate)}. Give some fertiliser now, then every ${intervalDays} days.`,
  };
}

function describeAnomaly(
  { photoDate, score, scoreDrop, findingCode }: AlertDetails<'anomaly'>,
  crops: string,
): AlertText {
  const drop = scoreDrop === null ? '' : `, which is ${scoreDrop} lower than usual`;
  const check =
    findingCode === null
      ? 'the leaves and the soil'
      : `for ${getFindingGuide(findingCode).name.toLowerCase()}`;
  return {
    title: `Take a look at your ${crops}`,
    message: `The ${formatDate(photoDate)} photo of your ${crops} scored ${score}${drop}. Check ${check}.`,
  };
}

/** The text names days and dates, never "tonight", because a push may be read late. */
export function describeAlert({ details, plants }: AlertContent, units: UnitSystem): AlertText {
  switch (details.type) {
    case 'frost':
      return describeFrost(details, formatCropNames(plants, Infinity), units);
    case 'drought':
      return describeDrought(details, formatCropNames(plants), units);
    case 'harvest':
      return describeHarvest(details, plants);
    case 'pest':
      return describePest(details, formatCropNames(plants));
    case 'fertiliser':
      return describeFertiliser(details, formatCropNames(plants));
    case 'anomaly':
      return describeAnomaly(details, formatCropNames(plants));
  }
}
