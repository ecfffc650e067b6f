export const FROST_THRESHOLD_C = 2;
export const HOT_DAY_C = 30;

/** This much rain in one day counts as a watering. */
export const EFFECTIVE_RAIN_MM = 5;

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
