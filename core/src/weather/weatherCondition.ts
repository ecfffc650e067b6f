/** Each condition with the last WMO weather interpretation code of its range. */
const CONDITION_RANGES = [
  [1, 'clear'],
  [2, 'partlyCloudy'],
  [3, 'cloudy'],
  [48, 'fog'],
  [67, 'rain'],
  [77, 'snow'],
  [82, 'rain'],
  [86, 'snow'],
  [99, 'thunder'],
] as const;

export type WeatherCondition = (typeof CONDITION_RANGES)[number][1] | 'unknown';

export function getWeatherCondition(weatherCode: number | null): WeatherCondition {
  if (weatherCode === null) return 'unknown';
  return CONDITION_RANGES.find(([lastCode]) => weatherCode <= lastCode)?.[1] ?? 'unknown';
}
