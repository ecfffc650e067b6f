import { MEAN_DAYS_PER_MONTH } from '@plotling/core/calendar/dayRange';
import { DAYS_PER_WEEK } from '@plotling/core/dates/durations';
import type { Crop } from '@plotling/core/catalogue/cropSchema';
import {
  convertTemperature,
  formatLength,
  formatTemperature,
  type UnitSystem,
} from '@plotling/core/units/units';
import type { TFunction } from 'i18next';
import type { Tone } from '../../../theme/colors';
import type { IconName } from '../../ui/Icon';

const MAXIMUM_DURATION_IN_DAYS = 150;

interface CropFact {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}

function formatDuration(dayCount: number, t: TFunction<'crops'>): string {
  return dayCount <= MAXIMUM_DURATION_IN_DAYS
    ? t('facts.days', { count: dayCount })
    : t('facts.months', { count: Math.round(dayCount / MEAN_DAYS_PER_MONTH) });
}

export function listCropFacts(crop: Crop, units: UnitSystem, t: TFunction<'crops'>): CropFact[] {
  const { min, max } = crop.temperatureRangeC;
  const hasSeed = crop.startsFrom === 'seed' || crop.startsFrom === 'seedling';
  return [
    {
      icon: 'basket',
      tone: 'harvest',
      label: t(crop.type === 'flower' ? 'facts.bloom' : 'facts.maturity'),
      value: formatDuration(crop.daysToMaturity, t),
    },
    { icon: 'sunny', tone: 'warning', label: t('facts.sun'), value: t(`facts.sunNeeds.${crop.sunNeed}`) },
    { icon: 'water', tone: 'info', label: t('facts.water'), value: t(`facts.waterNeeds.${crop.waterNeed}`) },
    {
      icon: 'grid',
      tone: 'primary',
      label: t('facts.perCell'),
      value: t('facts.plants', { count: crop.plantsPerCell }),
    },
    {
      icon: 'swap-horizontal',
      tone: 'primary',
      label: t('facts.spacing'),
      value: formatLength(crop.spacingCm, units),
    },
    {
      icon: 'arrow-down',
      tone: 'primary',
      label: t(hasSeed && crop.sowingDepthCm > 0 ? 'facts.seedDepth' : 'facts.plantingDepth'),
      value: crop.sowingDepthCm === 0 ? t('facts.surface') : formatLength(crop.sowingDepthCm, units),
    },
    {
      icon: 'arrow-up',
      tone: 'primary',
      label: t(crop.needsSupport ? 'facts.heightWithSupport' : 'facts.height'),
      value: formatLength(crop.heightCm, units),
    },
    {
      icon: 'thermometer',
      tone: 'harvest',
      label: t('facts.temperature'),
      value: `${convertTemperature(min, units)}–${formatTemperature(max, units)}`,
    },
    {
      icon: 'flask',
      tone: 'warning',
      label: t('facts.feed'),
      value: t('facts.weeks', { count: Math.round(crop.feedIntervalDays / DAYS_PER_WEEK) }),
    },
  ];
}
