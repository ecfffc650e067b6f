import type { Yield } from '@plotling/core/contracts/seasonFigures';
import { formatWeight, type UnitSystem } from '@plotling/core/units/units';
import { t } from 'i18next';

/** Returns the weight, or the number picked when nothing was weighed. */
export function formatTotalYield({ weightG, itemCount }: Yield, units: UnitSystem): string {
  if (weightG > 0) return formatWeight(weightG, units);
  return itemCount > 0
    ? t('harvest.items', { ns: 'progress', count: itemCount })
    : t('harvest.none', { ns: 'progress' });
}
