import { MONTHS_PER_YEAR } from '../dates/durations';
import { getHemisphere, shiftMonthForHemisphere } from '../climate/climate';
import type { Climate } from '../contracts/climate';
import pests from './data/pests.json' with { type: 'json' };
import type { Pest } from './pestSchema';

export type { Pest };

const MAXIMUM_COLD_ZONE = 5;
const MAXIMUM_TEMPERATE_ZONE = 8;

export const PESTS: readonly Pest[] = pests;

export function getPest(pestId: string): Pest {
  const pest = PESTS.find(({ id }) => id === pestId);
  if (!pest) throw new Error(`pestId "${pestId}" is not in the catalogue`);
  return pest;
}

/** The time zone gives the continent, also for a user without a location. */
export function occursInRegion(pest: Pest, { timeZone }: Pick<Climate, 'timeZone'>): boolean {
  return !pest.isAmerican || timeZone.startsWith('America/');
}

function getZoneBand(zone: string): keyof Pest['activeMonthsByZoneBand'] {
  const zoneNumber = Number.parseInt(zone, 10);
  if (zoneNumber <= MAXIMUM_COLD_ZONE) return 'cold';
  return zoneNumber <= MAXIMUM_TEMPERATE_ZONE ? 'temperate' : 'mild';
}

/** Returns the consecutive local months (1 to 12), in order, in which `pest` is active. The run may cross New Year. */
export function getPestActiveMonths(pest: Pest, climate: Pick<Climate, 'zone' | 'lat'>): number[] {
  const { firstMonth, lastMonth } = pest.activeMonthsByZoneBand[getZoneBand(climate.zone)];
  const monthCount = ((lastMonth - firstMonth + MONTHS_PER_YEAR) % MONTHS_PER_YEAR) + 1;
  const firstLocalMonth = shiftMonthForHemisphere(firstMonth, getHemisphere(climate.lat));
  return Array.from(
    { length: monthCount },
    (_, index) => ((firstLocalMonth - 1 + index) % MONTHS_PER_YEAR) + 1,
  );
}
