import type { ReactElement } from 'react';

// SCAFFOLD: one piece of advice, the 7-day strip and the credit, or "Weather data unavailable".
export function WeatherCard(): ReactElement | null {
  return null;
}
