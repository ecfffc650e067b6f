const ZONE_COUNT = 26;
const COLDEST_ZONE_START_C = (-60 - 32) / 1.8;
const HALF_ZONE_WIDTH_C = 5 / 1.8;

/** Returns the half-zone at `index`, which is clamped to the range from 1a (0) to 13b (25). */
export function getZoneAtIndex(index: number): string {
  const clampedIndex = Math.min(Math.max(index, 0), ZONE_COUNT - 1);
  return `${Math.floor(clampedIndex / 2) + 1}${clampedIndex % 2 === 0 ? 'a' : 'b'}`;
}

/** Every half-zone, coldest first. */
export const ZONES = Array.from({ length: ZONE_COUNT }, (_, index) => getZoneAtIndex(index));

/** `extremeMinimumC` is the mean of each winter's lowest temperature. */
export function getZoneForTemperature(extremeMinimumC: number): string {
  return getZoneAtIndex(Math.floor((extremeMinimumC - COLDEST_ZONE_START_C) / HALF_ZONE_WIDTH_C));
}

/** Returns the extreme minimum in the middle of the range of `zone`. */
export function getZoneTemperature(zone: string): number {
  return COLDEST_ZONE_START_C + (ZONES.indexOf(zone) + 0.5) * HALF_ZONE_WIDTH_C;
}
