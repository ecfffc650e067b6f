export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const CELL_SIZE_CM = 30;
export const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 } as const;
export type WeightUnit = keyof typeof GRAMS_PER_UNIT;

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const LITRES_PER_GALLON = 3.785;
const FRACTION_BY_EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(decimalCount)) + 0;
}

export function convertExactTemperature(temperatureC: number, units: UnitSystem): number {
  return units === 'us' ? temperatureC * 1.8 + 32 : temperatureC;
}

/** Returns whole degrees Celsius or Fahrenheit. */
export function convertTemperature(temperatureC: number, units: UnitSystem): number {
  return roundToDecimals(convertExactTemperature(temperatureC, units), 0);
}

export function formatTemperature(temperatureC: number, units: UnitSystem): string {
  return `${convertTemperature(temperatureC, units)} ${units === 'us' ? '°F' : '°C'}`;
}

function formatInches(inches: number): string {
  if (inches >= 3 * INCHES_PER_FOOT - 1) return `${Math.round((inches / INCHES_PER_FOOT) * 2) / 2} ft`;
  const fraction = FRACTION_BY_EIGHTHS[Math.round(inches * 8)];
  return `${fraction || Math.round(inches)} in`;
}

export function formatLength(lengthCm: number, units: UnitSystem): string {
  if (units === 'us') return formatInches(lengthCm / CM_PER_INCH);
  return lengthCm >= 100 ? `${roundToDecimals(lengthCm / 100, 1)} m` : `${roundToDecimals(lengthCm, 1)} cm`;
}

/** In US units, one cell counts as one foot. */
export function formatBedSize(size: { widthCells: number; lengthCells: number }, units: UnitSystem): string {
  if (units === 'us') return `${size.widthCells} × ${size.lengthCells} ft`;
  return `${(size.widthCells * CELL_SIZE_CM) / 100} × ${(size.lengthCells * CELL_SIZE_CM) / 100} m`;
}

/** Returns the larger unit of the system once `weightG` reaches one of it. */
export function chooseWeightUnit(weightG: number, units: UnitSystem): WeightUnit {
  if (units === 'us') return weightG >= GRAMS_PER_UNIT.lb ? 'lb' : 'oz';
  return weightG >= GRAMS_PER_UNIT.kg ? 'kg' : 'g';
}

export function formatWeight(weightG: number, units: UnitSystem): string {
  const unit = chooseWeightUnit(weightG, units);
  return `${roundToDecimals(weightG / GRAMS_PER_UNIT[unit], 1)} ${unit}`;
}

export function formatRainfall(rainMm: number, units: UnitSystem): string {
  return units === 'us'
    ? `${roundToDecimals(rainMm / 10 / CM_PER_INCH, 2)} in`
    : `${roundToDecimals(rainMm, 1)} mm`;
}

export function formatWaterVolume(volumeLitres: number, units: UnitSystem): string {
  return units === 'us'
    ? `${roundToDecimals(volumeLitres / LITRES_PER_GALLON, 1)} gal`
    : `${Math.round(volumeLitres)} L`;
}
