import type { Coordinates } from '@plotling/core/contracts/climate';
import { parseOpenMeteoResponse, type LocationForecast } from './openMeteoResponse';

const DEFAULT_TIMEOUT_MS = 10_000;
const UNAVAILABLE_STATUSES = [429, 502, 503, 504];
const MAXIMUM_LOGGED_BODY_LENGTH = 200;

const FIXED_PARAMETERS = {
  daily: 'temperature_2m_min,temperature_2m_max,precipitation_sum,weather_code',
  hourly: 'temperature_2m',
  temperature_unit: 'celsius',
  precipitation_unit: 'mm',
  timezone: 'auto',
  timeformat: 'unixtime',
  past_days: '7',
  forecast_days: '10',
};

export interface ForecastClient {
  /** Resolves to one forecast for each of `locations`, in their order. */
  fetchForecasts: (locations: Coordinates[]) => Promise<LocationForecast[]>;
}

/** The server is unreachable or overloaded, whichever locations a request names. */
export class ForecastUnavailableError extends Error {}

/** Returns a client of a server that speaks the API of Open-Meteo. */
export function createForecastClient(forecastUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): ForecastClient {
  return {
    async fetchForecasts(locations) {
      const query = new URLSearchParams({
        latitude: locations.map(({ lat }) => lat).join(),
        longitude: locations.map(({ lon }) => lon).join(),
        ...FIXED_PARAMETERS,
      });
      const response = await fetch(`${forecastUrl}/v1/forecast?${query}`, {
        signal: AbortSignal.timeout(timeoutMs),
      }).catch((cause: unknown) => {
        throw new ForecastUnavailableError(`FORECAST_URL gave no response within ${timeoutMs} ms`, { cause });
      });
      const body = await response.text();
      if (response.ok) return parseOpenMeteoResponse(body, locations.length);

      const message = `FORECAST_URL responded with status ${response.status}: ${body.slice(0, MAXIMUM_LOGGED_BODY_LENGTH)}`;
      throw UNAVAILABLE_STATUSES.includes(response.status)
        ? new ForecastUnavailableError(message)
        : new Error(message);
    },
  };
}
