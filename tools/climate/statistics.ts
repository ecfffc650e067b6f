export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: number[]): number {
  return calculateSum(values) / values.length;
}

/** Returns the nearest-rank quantile. `fraction` is above 0 and at most 1. */
export function calculateQuantile(values: number[], fraction: number): number {
  return values.toSorted((first, second) => first - second)[Math.ceil(values.length * fraction) - 1] ?? NaN;
}
