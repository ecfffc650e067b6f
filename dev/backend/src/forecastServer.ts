import type { Clock } from '@plotling/backend/time/clock';

export interface ForecastServer {
  url: string;
  stopServer: () => Promise<void>;
}

// SCAFFOLD
export async function startForecastServer(_clock: Clock): Promise<ForecastServer> {
  return { url: 'http://forecast.invalid', stopServer: async () => {} };
}
