import type { ForecastDay } from '@plotling/core/contracts/forecast';
import type { ReactElement } from 'react';

interface ForecastStripProps {
  days: ForecastDay[];
}

// SCAFFOLD: weekday, icon and temperatures per day.
export function ForecastStrip(_props: ForecastStripProps): ReactElement | null {
  return null;
}
