export const FROST_THRESHOLD_C = 2;
const RAIN_THRESHOLD_MM = 2;

export function isFrostTemperature(temperatureC: number | null): boolean {
  return temperatureC !== null && temperatureC <= FROST_THRESHOLD_C;
}

/** A day with unknown rainfall is neither dry nor rainy. */
export function isDryDay({ rainMm }: { rainMm: number | null }): boolean {
  return rainMm !== null && rainMm < RAIN_THRESHOLD_MM;
}

export function isRainyDay({ rainMm }: { rainMm: number | null }): boolean {
  return rainMm !== null && rainMm >= RAIN_THRESHOLD_MM;
}
