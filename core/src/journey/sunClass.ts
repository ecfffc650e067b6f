import type { SunClass } from '../contracts/beds';

const MINIMUM_HOURS_BY_SUN_CLASS = { full: 6, partial: 3, shade: 0 } as const;

export function classifySunHours(sunHours: number): SunClass {
  if (sunHours >= MINIMUM_HOURS_BY_SUN_CLASS.full) return 'full';
  return sunHours >= MINIMUM_HOURS_BY_SUN_CLASS.partial ? 'partial' : 'shade';
}

export function hasEnoughSun(sunClass: SunClass, sunNeed: SunClass): boolean {
  return MINIMUM_HOURS_BY_SUN_CLASS[sunClass] >= MINIMUM_HOURS_BY_SUN_CLASS[sunNeed];
}
