// SCAFFOLD
export type ForecastClient = object;
export function createForecastClient(_forecastUrl: string): ForecastClient {
  return {};
}
