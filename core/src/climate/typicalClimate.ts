import type { Climate } from '../contracts/climate';
import { roundToDecimals } from '../units/units';
import { shiftMonthForHemisphere, type Hemisphere } from './climate';
import { getTypicalFrostDates } from './frostDates';
import { getZoneTemperature, ZONES } from './zones';

/** The extreme minimum is `slope * coldest monthly minimum + interceptC`, as fitted on US stations. */
export const US_EXTREME_MINIMUM_FIT = { slope: 1.31, interceptC: -11.03 };

const NOMINAL_LATITUDES: Record<Hemisphere, number> = { north: 40, south: -40 };
const COLDEST_ZONE_SUMMER_MINIMUM_C = 10;
const SUMMER_WARMING_PER_HALF_ZONE_C = 0.6;
const DAILY_RANGE_C = 11;

/** Returns an approximate climate for a user who gives no location. Its `lat` only carries the hemisphere. */
export function getTypicalClimate(zone: string, hemisphere: Hemisphere): Omit<Climate, 'lon' | 'timeZone'> {
  const { slope, interceptC } = US_EXTREME_MINIMUM_FIT;
  const winterMinimumC = (getZoneTemperature(zone) - interceptC) / slope;
  const summerMinimumC = COLDEST_ZONE_SUMMER_MINIMUM_C + ZONES.indexOf(zone) * SUMMER_WARMING_PER_HALF_ZONE_C;
  const minC = Array.from({ length: 12 }, (_, monthIndex) => {
    const monthsSinceMidwinter = shiftMonthForHemisphere(monthIndex + 1, hemisphere) - 1;
    const summerWeight = (1 - Math.cos((Math.PI * monthsSinceMidwinter) / 6)) / 2;
    return roundToDecimals(winterMinimumC + summerWeight * (summerMinimumC - winterMinimumC), 0);
  });
  return {
    zone,
    lat: NOMINAL_LATITUDES[hemisphere],
    ...getTypicalFrostDates(zone, hemisphere),
    monthlyNormals: { minC, maxC: minC.map((minimumC) => minimumC + DAILY_RANGE_C) },
  };
}
