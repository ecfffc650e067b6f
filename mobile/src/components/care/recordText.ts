import type { CareLogInput } from '@plotling/core/contracts/care';
import type { Harvest } from '@plotling/core/contracts/harvests';
import { formatWeight, type UnitSystem } from '@plotling/core/units/units';
import { getFixedT } from 'i18next';

const t = getFixedT(null, ['care', 'today']);

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function getCareLogTitle({ type, choreId }: Pick<CareLogInput, 'type' | 'choreId'>): string {
  if (choreId) return t(`today:chores.${choreId}.title`);
  return type === 'other' ? t('history.otherTitle') : t(`loggedTypes.${type}`);
}

/** Returns "1.5 kg · 12 picked", without the part that is 0. */
export function formatYield(
  { weightG, count }: Pick<Harvest, 'weightG' | 'count'>,
  units: UnitSystem,
): string {
  return joinDetails(
    weightG > 0 && formatWeight(weightG, units),
    count > 0 && t('harvest.pickedCount', { count }),
  );
}
